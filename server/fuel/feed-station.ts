import type { LocalDate } from '../../src/domain/local-date';
import type { Centavos } from '../../src/domain/money';
import type { Position } from '../../src/domain/stations/position';
import type { FuelType } from '../../src/domain/vehicle';

export interface FeedPrice {
  fuelType: FuelType;
  pricePerLitre: Centavos;
  /** Null if the feed does not date its prices. */
  date: LocalDate | null;
}

/** A station in the form that both importers produce. */
export interface FeedStation {
  id: number;
  name: string;
  position: Position;
  prices: FeedPrice[];
}
