import type { LocalDate } from './local-date';
import { type Centavos, roundToCentavos } from './money';
import { METRES_PER_KM } from './units';
import type { FuelType } from './vehicle';

export interface FuelPrice {
  fuelType: FuelType;
  pricePerLitre: Centavos;
  source: 'public' | 'manual';
  /** Null for a manual price, and for the typical price of an area. */
  stationId: string | null;
  stationName: string | null;
  /** The day on which the station reported the price, if the feed says. */
  priceDate: LocalDate | null;
  /** Epoch ms. */
  fetchedAt: number;
}

export interface FuelRate {
  kmPerLitre: number;
  pricePerLitre: Centavos;
}

export function estimateFuelCost(distanceMetres: number, { kmPerLitre, pricePerLitre }: FuelRate): Centavos {
  return roundToCentavos((distanceMetres * pricePerLitre) / (kmPerLitre * METRES_PER_KM));
}
