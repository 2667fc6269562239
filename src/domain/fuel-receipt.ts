import { type Day, summarizeDay } from './day';
import { type DayPlan, getPlannedMs } from './day-plan';
import { estimateFuelCost } from './fuel';
import type { LocalDate } from './local-date';
import { type Centavos, sumMoney } from './money';
import { MS_PER_HOUR, toMetres } from './units';

/** Why a day's charged receipts do not look like the fuel that the day burns. */
export type ReceiptMismatch = 'severalDayTank' | 'smallTopUp' | 'noDriving';

/** An assumed city average that includes waiting. It only decides when to prompt, and enters no total. */
const TYPICAL_KM_PER_HOUR = 25;

/** Wide, because the estimate omits the distance driven empty. */
const MAX_RATIO_TO_ESTIMATE = 2;

/** `day` already includes the receipt being typed. */
export function findReceiptMismatch(day: Day, currentDate: LocalDate): ReceiptMismatch | null {
  if (day.fuelMethod !== 'receipts') return null;
  const expectedCost = day.plan ? estimateWholeDayFuel(day, day.plan, currentDate) : 0;
  if (expectedCost === 0) return 'noDriving';

  const ratio = day.totals.costs.fuel / expectedCost;
  if (ratio >= MAX_RATIO_TO_ESTIMATE) return 'severalDayTank';
  return ratio < 1 / MAX_RATIO_TO_ESTIMATE ? 'smallTopUp' : null;
}

/** Drivers often fill up before the first trip, so a day in progress also counts its remaining hours. */
function estimateWholeDayFuel(day: Day, plan: DayPlan, currentDate: LocalDate): Centavos {
  const drivenCost = summarizeDay({ ...day, expenses: [] }, currentDate).totals.costs.fuel;
  const isInProgress = day.date === currentDate && plan.closedAt === null;
  const remainingMs = isInProgress ? Math.max(0, getPlannedMs(plan) - day.totals.workedMs) : 0;
  const remainingMetres = toMetres((remainingMs / MS_PER_HOUR) * TYPICAL_KM_PER_HOUR);
  return sumMoney([drivenCost, estimateFuelCost(remainingMetres, plan)]);
}
