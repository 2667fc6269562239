import { COUNTRIES, type CountryCode } from '../../src/domain/countries';
import {
  COORDINATE_UNITS_PER_DEGREE,
  type FuelSnapshot,
  type PriceColumns,
} from '../../src/domain/stations/snapshot';
import type { FuelType } from '../../src/domain/vehicle';
import { readArgentineFeed } from './argentina';
import { dropOutOfBoundsStations, keepPlausiblePrices } from './clean-stations';
import { type FeedFile, FeedRefusedError } from './feed-file';
import type { FeedStation } from './feed-station';
import { readMexicanFeed } from './mexico';

export type Feed =
  | { country: 'MX'; files: [places: FeedFile, prices: FeedFile] }
  | { country: 'AR'; files: [prices: FeedFile] };

export interface ImportedFeed {
  snapshot: FuelSnapshot;
  /** How many stations the feed lists, including those dropped for their position or prices. */
  listedCount: number;
}

/** Throws a `FeedRefusedError` that names the file and the cause. */
export async function importFeed(feed: Feed, nowMs: number): Promise<ImportedFeed> {
  const { country, files } = feed;
  const listed =
    country === 'MX' ? await readMexicanFeed(...files) : await readArgentineFeed(...files, nowMs);
  const located = dropOutOfBoundsStations(listed, country);
  const priced = keepPlausiblePrices(located, country);

  if (listed.length === 0) throw new FeedRefusedError(files, 'the feed lists no station with a price');
  if (located.length < listed.length / 2) {
    const reason = `only ${located.length} of ${listed.length} stations have coordinates inside ${country}`;
    throw new FeedRefusedError(files, reason);
  }
  if (priced.length === 0) throw new FeedRefusedError(files, 'no station has a current, plausible price');
  return { snapshot: buildSnapshot(priced, country, nowMs), listedCount: listed.length };
}

function buildSnapshot(unsorted: FeedStation[], country: CountryCode, fetchedAt: number): FuelSnapshot {
  // A chain's stations share a name, a region and prices, so this order compresses best.
  const stations = unsorted.toSorted(
    (first, second) => first.name.localeCompare(second.name) || first.id - second.id,
  );
  const toUnits = (degrees: number) => Math.round(degrees * COORDINATE_UNITS_PER_DEGREE);
  return {
    country,
    fetchedAt,
    ids: stations.map((station) => station.id),
    names: stations.map((station) => station.name),
    latitudes: stations.map((station) => toUnits(station.position.latitude)),
    longitudes: stations.map((station) => toUnits(station.position.longitude)),
    prices: Object.fromEntries(
      COUNTRIES[country].fuelTypes.map((fuelType) => [fuelType, buildPriceColumns(stations, fuelType)]),
    ),
  };
}

function buildPriceColumns(stations: FeedStation[], fuelType: FuelType): PriceColumns {
  const prices = stations.map((station) => station.prices.find((price) => price.fuelType === fuelType));
  const centavos = prices.map((price) => price?.pricePerLitre ?? null);
  const dates = prices.map((price) => price?.date ?? null);
  return dates.some(Boolean) ? { centavos, dates } : { centavos };
}
