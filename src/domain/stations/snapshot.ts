import type { CountryCode } from '../countries';
import type { LocalDate } from '../local-date';
import type { FuelType } from '../vehicle';

/** One unit is about 11 m. */
export const COORDINATE_UNITS_PER_DEGREE = 10_000;

export interface PriceColumns {
  /** Null where the station has no current price. */
  centavos: (number | null)[];
  /** Absent if the feed does not date its prices. */
  dates?: (LocalDate | null)[];
}

/** A country's stations as parallel arrays, which compress better and parse faster than an array of objects. */
export interface FuelSnapshot {
  country: CountryCode;
  /** Epoch ms of the server's last good fetch from the government. */
  fetchedAt: number;
  ids: number[];
  names: string[];
  /** In coordinate units. */
  latitudes: number[];
  longitudes: number[];
  prices: Partial<Record<FuelType, PriceColumns>>;
}
