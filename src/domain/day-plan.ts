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
  /** Tells a reopened day from one that another phone planned without knowing that it was closed. */
  closeCount: number;
}

export function getPlannedMs(plan: Pick<DayPlan, 'plannedHours'>): number {
  return Math.round(plan.plannedHours * MS_PER_HOUR);
}

/** The rate required before the first trip. The fixed cost has to be earned on top of the goal. */
export function getPlannedRate(plan: Pick<DayPlan, 'goalNet' | 'plannedHours' | 'fixedCost'>): Rate {
  return { amount: sumMoney([plan.goalNet, plan.fixedCost]), quantity: getPlannedMs(plan) };
}
