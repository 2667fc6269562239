import { formatFeed, type InventedStation } from '../../dev/fuel/feed-text';
import { createMemoryFeed, toNoonEpochMs } from '../../dev/fuel/local-feeds';
import { importFeed } from '../../server/fuel/import-feed';
import type { CountryCode } from '../../src/domain/countries';
import type { FuelSnapshot } from '../../src/domain/stations/snapshot';
import { CAPITAL_POSITIONS } from '../stand-ins/fixed-locator';

export const FEED_DATE = '2027-03-01';
export const FEED_EPOCH_MS = toNoonEpochMs(FEED_DATE);

type StationOverrides = Partial<InventedStation>;

/** One station for each element, with ids from 1, each about 110 m further north of the capital. */
export function createStations(country: CountryCode, overrides: StationOverrides[]): InventedStation[] {
  const { latitude, longitude } = CAPITAL_POSITIONS[country];
  return overrides.map((override, index) => ({
    id: index + 1,
    name: `CENTRO ${index + 1}`,
    brand: 'YPF',
    latitude: Number((latitude + (index + 1) / 1000).toFixed(3)),
    longitude,
    pesosByFuel: { regular: country === 'MX' ? 24 : 2000 },
    priceDate: FEED_DATE,
    ...override,
  }));
}

export const withRegularPrices = (...prices: number[]): StationOverrides[] =>
  prices.map((regular) => ({ pesosByFuel: { regular } }));

export const createFeedText = (country: CountryCode, overrides: StationOverrides[]) =>
  formatFeed(country, createStations(country, overrides));

export async function importText(
  country: CountryCode,
  contents: (string | Uint8Array)[],
  nowMs = FEED_EPOCH_MS,
): Promise<FuelSnapshot> {
  return (await importFeed(createMemoryFeed(country, contents), nowMs)).snapshot;
}

export const createSnapshot = (country: CountryCode, overrides: StationOverrides[], nowMs?: number) =>
  importText(country, createFeedText(country, overrides), nowMs);
