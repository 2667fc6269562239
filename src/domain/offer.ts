import { estimateFuelCost, type FuelRate } from './fuel';
import { type Centavos, fromPesos, roundToCentavos, subtractMoney } from './money';
import type { Rate } from './rate';
import { MS_PER_MINUTE, toMetres } from './units';

/** All that leaves the screen. Platform `a` is Uber and `b` is DiDi; `fare` is in pesos. */
export interface Offer {
  platform: 'a' | 'b';
  fare: number;
  pickupKm: number;
  tripKm: number;
  pickupMin: number;
  tripMin: number;
}

/** An offer with its pickup and trip legs added together. */
export interface OfferTotals {
  fare: Centavos;
  distanceMetres: number;
  durationMin: number;
}

export interface OfferBreakdown extends OfferTotals {
  withheld: Centavos;
  fuelCost: Centavos;
  net: Centavos;
  distanceRate: Rate;
  timeRate: Rate;
}

export function sumOfferLegs(offer: Offer): OfferTotals {
  return {
    fare: fromPesos(offer.fare),
    distanceMetres: toMetres(offer.pickupKm) + toMetres(offer.tripKm),
    durationMin: offer.pickupMin + offer.tripMin,
  };
}

export function calculateOffer(
  totals: OfferTotals,
  fuelRate: FuelRate,
  withheldPercent: number,
): OfferBreakdown {
  const withheld = roundToCentavos((totals.fare * withheldPercent) / 100);
  const fuelCost = estimateFuelCost(totals.distanceMetres, fuelRate);
  const net = subtractMoney(totals.fare, withheld, fuelCost);
  return {
    ...totals,
    withheld,
    fuelCost,
    net,
    distanceRate: { amount: net, quantity: totals.distanceMetres },
    timeRate: { amount: net, quantity: Math.round(totals.durationMin * MS_PER_MINUTE) },
  };
}
