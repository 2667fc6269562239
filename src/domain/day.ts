import { type DayPlan, hasActuals } from './day-plan';
import { type Expense, type ExpenseCategory, isExpenseCharged } from './expense';
import { estimateFuelCost, type FuelRate } from './fuel';
import { type GoalProgress, getGoalProgress } from './goal';
import type { LocalDate } from './local-date';
import { type Centavos, roundToCentavos, subtractMoney, sumMoney, ZERO_CENTAVOS } from './money';
import type { Session } from './session';
import { deriveTotals, mapCostKinds, sumBy, type Totals } from './totals';
import { getTripOutcome, type Trip, type TripOutcome } from './trip';
import { MS_PER_MINUTE } from './units';

export interface DayRecords {
  date: LocalDate;
  /** Null on a day off that has only expenses. */
  plan: DayPlan | null;
  trips: Trip[];
  expenses: Expense[];
  sessions: Session[];
}

export type FuelMethod = 'receipts' | 'actualDistance' | 'tripEstimates';

export interface Day extends DayRecords {
  totals: Totals;
  fuelMethod: FuelMethod;
  /** Null without a plan. */
  progress: GoalProgress | null;
}

export function summarizeDay(records: DayRecords, currentDate: LocalDate): Day {
  const { plan, trips, expenses, sessions } = records;
  const outcomes = trips.map(getTripOutcome);
  const fares = sumMoney(outcomes.map((outcome) => outcome.paidFare));
  const tips = sumMoney(outcomes.map((outcome) => outcome.tip));
  const fuel = calculateDayFuel(records, outcomes);
  const capturedMs = sumBy(sessions, (session) => session.capturedMs);
  const tripMs = sumBy(outcomes, (outcome) => outcome.durationMin) * MS_PER_MINUTE;
  const actualPayout = plan?.actualPayout ?? null;

  const totals = deriveTotals({
    tripCount: trips.filter((trip) => trip.cancelledAt === null).length,
    fares,
    tips,
    payoutAdjustment: actualPayout === null ? ZERO_CENTAVOS : subtractMoney(actualPayout, fares, tips),
    costs: mapCostKinds((kind) => {
      if (kind === 'fuel') return fuel.cost;
      if (kind === 'fixed') return getFixedCost(records, currentDate);
      return sumChargedExpenses(expenses, kind);
    }),
    distanceMetres: plan?.actualDistanceMetres ?? sumBy(outcomes, (outcome) => outcome.distanceMetres),
    // Trips typed by hand can add up to more time than was captured.
    workedMs: Math.max(capturedMs, tripMs),
  });
  const progress = plan && getGoalProgress(plan, totals.net, capturedMs);
  return { ...records, totals, fuelMethod: fuel.method, progress };
}

function calculateDayFuel(
  { plan, expenses }: DayRecords,
  outcomes: readonly TripOutcome[],
): { method: FuelMethod; cost: Centavos } {
  const receipts = sumChargedExpenses(expenses, 'fuel');
  if (receipts > 0) return { method: 'receipts', cost: receipts };
  if (plan && plan.actualDistanceMetres !== null) {
    return {
      method: 'actualDistance',
      cost: estimateDistanceFuel(plan.actualDistanceMetres, plan, outcomes),
    };
  }
  return { method: 'tripEstimates', cost: sumMoney(outcomes.map((outcome) => outcome.fuelCost)) };
}

/** Trips from before a change of vehicle or price keep their own rate. `fuelRate` prices the remaining distance. */
function estimateDistanceFuel(
  dayMetres: number,
  fuelRate: FuelRate,
  outcomes: readonly TripOutcome[],
): Centavos {
  const otherRateTrips = outcomes.filter(
    ({ distanceMetres, fuelCost }) => fuelCost !== estimateFuelCost(distanceMetres, fuelRate),
  );
  const otherRateMetres = sumBy(otherRateTrips, (trip) => trip.distanceMetres);
  const otherRateCost = sumMoney(otherRateTrips.map((trip) => trip.fuelCost));
  if (dayMetres < otherRateMetres) return roundToCentavos((otherRateCost * dayMetres) / otherRateMetres);
  return sumMoney([otherRateCost, estimateFuelCost(dayMetres - otherRateMetres, fuelRate)]);
}

/** A past day that was planned but never driven is not a working day. */
function getFixedCost({ date, plan, trips, sessions }: DayRecords, currentDate: LocalDate): Centavos {
  if (!plan) return ZERO_CENTAVOS;
  const wasDriven = trips.length > 0 || sessions.length > 0 || hasActuals(plan);
  return wasDriven || date >= currentDate ? plan.fixedCost : ZERO_CENTAVOS;
}

function sumChargedExpenses(expenses: readonly Expense[], category: ExpenseCategory): Centavos {
  const charged = expenses.filter((expense) => expense.category === category && isExpenseCharged(expense));
  return sumMoney(charged.map((expense) => expense.amount));
}
