import type { FuelRate } from './fuel';
import type { LocalDate } from './local-date';
import { type Centavos, sumMoney } from './money';
import type { Rate } from './rate';
import { MS_PER_HOUR } from './units';
import type { VehicleType } from './vehicle';

/** Keeps its own copy of the fuel rate and fixed cost, so that later settings leave the day unchanged. */
export interface DayPlan extends FuelRate {
  date: LocalDate;
  goalNet: Centavos;
  plannedHours: number;
  vehicleType: VehicleType;
  fixedCost: Centavos;
  /** Typed when closing the day. Replaces the fares and tips of its trips. */
  actualPayout: Centavos | null;
  /** Typed when closing the day. Includes the distance driven empty. */
  actualDistanceMetres: number | null;
  /** Epoch ms. */
  closedAt: number | null;
  /** How often actuals were typed into a plan without any. Tells a merge whether null ones were cleared. */
  actualsEntryCount: number;
}

export type DayActuals = Pick<DayPlan, 'actualPayout' | 'actualDistanceMetres'>;

export const NO_ACTUALS: DayActuals = { actualPayout: null, actualDistanceMetres: null };

export function hasActuals({ actualPayout, actualDistanceMetres }: DayActuals): boolean {
  return actualPayout !== null || actualDistanceMetres !== null;
}

export function getPlannedMs(plan: Pick<DayPlan, 'plannedHours'>): number {
  return Math.round(plan.plannedHours * MS_PER_HOUR);
}

/** The rate required before the first trip. The fixed cost has to be earned on top of the goal. */
export function getPlannedRate(plan: Pick<DayPlan, 'goalNet' | 'plannedHours' | 'fixedCost'>): Rate {
  return { amount: sumMoney([plan.goalNet, plan.fixedCost]), quantity: getPlannedMs(plan) };
}
