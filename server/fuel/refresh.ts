import type { Logger } from 'pino';
import type { CountryCode } from '../../src/domain/countries';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../../src/domain/units';
import type { Job } from '../jobs';
import { FeedRefusedError } from './feed-file';
import { type Feed, type ImportedFeed, importFeed } from './import-feed';
import { createRemoteFeed } from './remote-feed';
import type { FuelSettings } from './settings';
import type { SnapshotStore } from './snapshot-store';

const POLL_INTERVAL_MS = 5 * MS_PER_MINUTE;
/** Longer than two downloads at the largest `FUEL_TIMEOUT_MS`, so that refreshes never overlap. */
const RETRY_DELAY_MS = 30 * MS_PER_MINUTE;

/** Of stations with a price for regular fuel. */
const MIN_STATION_COUNTS: Record<CountryCode, number> = { MX: 1000, AR: 100 };
const MIN_FRACTION_OF_PREVIOUS_COUNT = 0.8;
/** A feed that stays short for this long has really shrunk, and is accepted before phones mark theirs stale. */
const COMPARISON_WINDOW_MS = 5 * MS_PER_DAY;

export function createFuelJob(
  country: CountryCode,
  store: SnapshotStore,
  settings: FuelSettings,
  logger: Logger,
): Job {
  async function refreshSnapshot(signal: AbortSignal): Promise<void> {
    const nowMs = Date.now();
    if (!(await store.claimRefresh(country, nowMs, nowMs + RETRY_DELAY_MS))) return;

    const feed = createRemoteFeed(country, settings, signal);
    const imported = await importFeed(feed, nowMs);
    checkStationCount(feed, imported, await store.findListedCount(country, nowMs - COMPARISON_WINDOW_MS));

    await store.saveSnapshot(imported);
    await store.scheduleRefresh(country, nowMs + settings.FUEL_REFRESH_HOURS * MS_PER_HOUR);
    logger.info({ country, stationCount: imported.snapshot.ids.length }, 'fuel snapshot refreshed');
  }

  return { name: `${country} fuel refresh`, intervalMs: POLL_INTERVAL_MS, run: refreshSnapshot };
}

function checkStationCount(
  { country, files }: Feed,
  { snapshot, listedCount }: ImportedFeed,
  previousListedCount: number | null,
): void {
  const minCount = MIN_STATION_COUNTS[country];
  const pricedCount = snapshot.prices.regular?.centavos.filter(Boolean).length ?? 0;
  if (pricedCount < minCount) {
    const reason = `the list is too short: ${pricedCount} regular prices, expected at least ${minCount}`;
    throw new FeedRefusedError(files, reason);
  }
  if (previousListedCount !== null && listedCount < previousListedCount * MIN_FRACTION_OF_PREVIOUS_COUNT) {
    const reason = `the list is too short: ${listedCount} stations, down from ${previousListedCount}`;
    throw new FeedRefusedError(files, reason);
  }
}
