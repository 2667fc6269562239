import type { LocalDate } from './local-date';
import { type Centavos, roundToCentavos, subtractMoney, sumMoney, ZERO_CENTAVOS } from './money';
import type { Verdict } from './verdict';

/** Holds no platform, address, note or other text. */
export interface Trip {
  id: string;
  /** The date of the trip's plan, which differs from `createdAt` after midnight. */
  date: LocalDate;
  /** As offered, before `withheld`. */
  fare: Centavos;
  withheld: Centavos;
  /** What the driver typed as really paid: the final fare, or the fee of a cancelled trip. */
  finalFare: Centavos | null;
  tip: Centavos;
  distanceMetres: number;
  durationMin: number;
  fuelCost: Centavos;
  remainingAfter: Centavos;
  verdict: Verdict;
  /** Epoch ms. */
  createdAt: number;
  cancelledAt: number | null;
}

/** What a trip contributes to its day. */
export interface TripOutcome {
  paidFare: Centavos;
  tip: Centavos;
  fuelCost: Centavos;
  net: Centavos;
  distanceMetres: number;
  durationMin: number;
}

const NOT_DRIVEN = {
  fare: ZERO_CENTAVOS,
  withheld: ZERO_CENTAVOS,
  fuelCost: ZERO_CENTAVOS,
  distanceMetres: 0,
  durationMin: 0,
};

export function getTripOutcome(trip: Trip): TripOutcome {
  const { fare, withheld, fuelCost, distanceMetres, durationMin } =
    trip.cancelledAt === null ? trip : NOT_DRIVEN;
  const paidFare = trip.finalFare ?? subtractMoney(fare, withheld);
  const net = subtractMoney(sumMoney([paidFare, trip.tip]), fuelCost);
  return { paidFare, tip: trip.tip, fuelCost, net, distanceMetres, durationMin };
}

export type TripCorrection = Partial<
  Pick<Trip, 'fare' | 'finalFare' | 'tip' | 'distanceMetres' | 'durationMin'>
>;

/** Scales fuel and withholding at the trip's own rates, whatever the settings are now. */
export function correctTrip(trip: Trip, correction: TripCorrection): Trip {
  const corrected = { ...trip, ...correction };
  return {
    ...corrected,
    withheld: roundToCentavos((trip.withheld * corrected.fare) / trip.fare),
    fuelCost: roundToCentavos((trip.fuelCost * corrected.distanceMetres) / trip.distanceMetres),
  };
}
