import type { Day } from './day';
import { type Expense, isExpenseCharged } from './expense';
import type { LocalDate } from './local-date';
import { type Centavos, subtractMoney, ZERO_CENTAVOS } from './money';
import { type CostKind, sumBy } from './totals';
import { getTripOutcome, type Trip } from './trip';
import type { Verdict } from './verdict';

export type CsvEntryKind =
  | CostKind
  | 'trip'
  | 'cancelledTrip'
  | 'tip'
  | 'unchargedFuel'
  | 'estimatedFuel'
  | 'actualDistanceFuel'
  | 'payoutAdjustment'
  | 'distanceAdjustment';

/** One row of the exported file. */
export interface CsvEntry {
  date: LocalDate;
  kind: CsvEntryKind;
  /** The signed effect on the day's net. */
  amount: Centavos;
  /** Epoch ms. Absent from entries that apply to the whole day. */
  createdAt?: number;
  offeredFare?: Centavos;
  unchargedAmount?: Centavos;
  distanceMetres?: number;
  durationMin?: number;
  litres?: number | null;
  verdict?: Verdict;
  note?: string | null;
}

/** Their amounts add up to the day's net, and their distances to the day's distance. */
export function listCsvEntries(day: Day): CsvEntry[] {
  const recordEntries = [...day.trips, ...day.expenses]
    .sort((first, second) => first.createdAt - second.createdAt)
    .flatMap((record) => ('fare' in record ? listTripEntries(record) : createExpenseEntry(record)));
  return [...recordEntries, ...listWholeDayEntries(day)];
}

function listTripEntries(trip: Trip): CsvEntry[] {
  const { date, createdAt, verdict } = trip;
  const { paidFare, tip, distanceMetres, durationMin } = getTripOutcome(trip);
  const fareEntry: CsvEntry = {
    date,
    createdAt,
    kind: trip.cancelledAt === null ? 'trip' : 'cancelledTrip',
    amount: paidFare,
    offeredFare: trip.fare,
    distanceMetres,
    durationMin,
    verdict,
  };
  return tip > 0 ? [fareEntry, { date, createdAt, kind: 'tip', amount: tip }] : [fareEntry];
}

function createExpenseEntry(expense: Expense): CsvEntry {
  const { date, createdAt, category, amount, litres, note } = expense;
  const details = { date, createdAt, litres, note };
  return isExpenseCharged(expense)
    ? { ...details, kind: category, amount: negateMoney(amount) }
    : { ...details, kind: 'unchargedFuel', amount: ZERO_CENTAVOS, unchargedAmount: amount };
}

function listWholeDayEntries({ date, trips, totals, fuelMethod }: Day): CsvEntry[] {
  const tripMetres = sumBy(trips, (trip) => getTripOutcome(trip).distanceMetres);
  const entries: CsvEntry[] = [];
  if (totals.payoutAdjustment !== 0) {
    entries.push({ date, kind: 'payoutAdjustment', amount: totals.payoutAdjustment });
  }
  if (totals.distanceMetres !== tripMetres) {
    const distanceMetres = totals.distanceMetres - tripMetres;
    entries.push({ date, kind: 'distanceAdjustment', amount: ZERO_CENTAVOS, distanceMetres });
  }
  // Charged receipts already have an entry each.
  if (fuelMethod !== 'receipts' && totals.costs.fuel > 0) {
    const kind = fuelMethod === 'actualDistance' ? 'actualDistanceFuel' : 'estimatedFuel';
    entries.push({ date, kind, amount: negateMoney(totals.costs.fuel) });
  }
  if (totals.costs.fixed > 0) {
    entries.push({ date, kind: 'fixed', amount: negateMoney(totals.costs.fixed) });
  }
  return entries;
}

function negateMoney(amount: Centavos): Centavos {
  return subtractMoney(ZERO_CENTAVOS, amount);
}
