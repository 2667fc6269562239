import type { FuelPrice } from '../../domain/fuel';
import { findNearestStations, type NearbyStation } from '../../domain/stations/nearby-stations';
import type { Position } from '../../domain/stations/position';
import { isStale } from '../../domain/stations/staleness';
import { MS_PER_HOUR } from '../../domain/units';
import type { FuelType } from '../../domain/vehicle';
import type { Ports } from '../../ports/ports';
import type { Store } from '../../store/store';
import type { SessionLog } from '../session/session-log';
import type { SettingsService } from '../settings';
import { createPublicPrices, type StationSearch } from './public-prices';
import { createSearchArea } from './search-area';
import { createSnapshotCache } from './snapshot-cache';

type Dependencies = Pick<Ports, 'clock' | 'device' | 'fuelFeed' | 'locator'> & {
  store: Store;
  settings: SettingsService;
  sessionLog: SessionLog;
};

export interface StationList extends StationSearch {
  /** Nearest first. */
  stations: NearbyStation[];
}

const BACKGROUND_RETRY_DELAY_MS = MS_PER_HOUR;

export function createStationService(dependencies: Dependencies) {
  const { clock, device, store, sessionLog } = dependencies;
  const { listPublicPrices, updatePublicPrices, ...priceChoices } = createPublicPrices(store);
  const { cancelLocationRequest, ...searchArea } = createSearchArea(dependencies);
  const cache = createSnapshotCache(dependencies, updatePublicPrices);
  let nextBackgroundAttemptMs = Number.NEGATIVE_INFINITY;

  /** Parses the whole snapshot, so callers memoize the result. Null if nothing is cached. */
  function findStationList(fuelType: FuelType, origin: Position): StationList | null {
    const snapshot = cache.findSnapshot();
    if (!snapshot) return null;
    const stations = findNearestStations(snapshot, fuelType, origin);
    return { fuelType, origin, fetchedAt: snapshot.fetchedAt, stations };
  }

  async function refreshInBackground(): Promise<void> {
    // Storing a snapshot blocks the thread that judges offers.
    if (sessionLog.isCapturing()) return;
    if (listPublicPrices().length === 0 || clock.getMonotonicMs() < nextBackgroundAttemptMs) return;
    const isRefreshed = await cache.refreshSnapshot().catch(() => false);
    if (!isRefreshed) nextBackgroundAttemptMs = clock.getMonotonicMs() + BACKGROUND_RETRY_DELAY_MS;
  }

  // Nobody waits for the outcome: a price that misses its refreshes shows the stale badge.
  const startBackgroundRefresh = () => void Promise.allSettled([refreshInBackground()]);
  device.addForegroundListener(startBackgroundRefresh);
  startBackgroundRefresh();

  return {
    ...searchArea,
    ...priceChoices,
    refreshSnapshot: cache.refreshSnapshot,
    findStationList,
    /** Cheap: does not parse the snapshot. */
    findSnapshotAge() {
      const status = cache.findStatus();
      return status && { fetchedAt: status.fetchedAt, isStale: isStale(status, clock.getEpochMs()) };
    },
    isPriceStale: (price: FuelPrice) => price.source === 'public' && isStale(price, clock.getEpochMs()),
    /** Makes a download or location request in flight write nothing. */
    cancelRequests(): void {
      cache.cancelRefresh();
      cancelLocationRequest();
    },
  };
}

export type StationService = ReturnType<typeof createStationService>;
