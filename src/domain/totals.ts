import { EXPENSE_CATEGORIES } from './expense';
import { type Centavos, subtractMoney, sumMoney } from './money';
import { toPerHour, toPerKm } from './rate';

export const COST_KINDS = [...EXPENSE_CATEGORIES, 'fixed'] as const;
export type CostKind = (typeof COST_KINDS)[number];

interface AdditiveTotals {
  tripCount: number;
  /** After withholding. */
  fares: Centavos;
  tips: Centavos;
  /** What the platforms really paid, less the recorded fares and tips. */
  payoutAdjustment: Centavos;
  costs: Record<CostKind, Centavos>;
  distanceMetres: number;
  workedMs: number;
}

/** The books of a day, a week or a month. */
export interface Totals extends AdditiveTotals {
  income: Centavos;
  totalCost: Centavos;
  net: Centavos;
  netPerHour: Centavos | null;
  netPerKm: Centavos | null;
}

export function mapCostKinds(getCost: (kind: CostKind) => Centavos): Record<CostKind, Centavos> {
  return Object.fromEntries(COST_KINDS.map((kind) => [kind, getCost(kind)])) as Record<CostKind, Centavos>;
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

export function deriveTotals(totals: AdditiveTotals): Totals {
  const { workedMs, distanceMetres } = totals;
  const income = sumMoney([totals.fares, totals.tips, totals.payoutAdjustment]);
  const totalCost = sumMoney(Object.values(totals.costs));
  const net = subtractMoney(income, totalCost);
  return {
    ...totals,
    income,
    totalCost,
    net,
    netPerHour: workedMs > 0 ? toPerHour({ amount: net, quantity: workedMs }) : null,
    netPerKm: distanceMetres > 0 ? toPerKm({ amount: net, quantity: distanceMetres }) : null,
  };
}

/** A day whose only record is its payout has no hours or distance, so its income would inflate the rates. */
export function sumPeriodTotals(days: readonly Totals[]): Totals {
  return {
    ...sumTotals(days),
    netPerHour: sumTotals(days.filter((day) => day.workedMs > 0 || day.income === 0)).netPerHour,
    netPerKm: sumTotals(days.filter((day) => day.distanceMetres > 0 || day.income === 0)).netPerKm,
  };
}

function sumTotals(days: readonly Totals[]): Totals {
  return deriveTotals({
    tripCount: sumBy(days, (day) => day.tripCount),
    fares: sumMoney(days.map((day) => day.fares)),
    tips: sumMoney(days.map((day) => day.tips)),
    payoutAdjustment: sumMoney(days.map((day) => day.payoutAdjustment)),
    costs: mapCostKinds((kind) => sumMoney(days.map((day) => day.costs[kind]))),
    distanceMetres: sumBy(days, (day) => day.distanceMetres),
    workedMs: sumBy(days, (day) => day.workedMs),
  });
}
