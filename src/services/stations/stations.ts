import type { FuelPrice } from '../../domain/fuel';
import { findNearestStations, type NearbyStation } from '../../domain/stations/nearby-stations';
import type { Position } from '../../domain/stations/position';
import { isStale } from '../../domain/stations/staleness';
import type { FuelType } from '../../domain/vehicle';
import type { Ports } from '../../ports/ports';
import type { Store } from '../../store/store';
import type { SettingsService } from '../settings';
import { createPublicPrices, type StationSearch } from './public-prices';
import { createSearchArea } from './search-area';
import { createSnapshotCache } from './snapshot-cache';

type Dependencies = Pick<Ports, 'clock' | 'fuelFeed' | 'locator'> & {
  store: Store;
  settings: SettingsService;
};

export interface StationList extends StationSearch {
  /** Nearest first. */
  stations: NearbyStation[];
}

export function createStationService(dependencies: Dependencies) {
  const { clock, store } = dependencies;
  const { updatePublicPrices, ...publicPrices } = createPublicPrices(store);
  const { cancelLocationRequest, ...searchArea } = createSearchArea(dependencies);
  const cache = createSnapshotCache(dependencies, updatePublicPrices);

  /** Parses the whole snapshot, so callers memoize the result. Null if nothing is cached. */
  function findStationList(fuelType: FuelType, origin: Position): StationList | null {
    const snapshot = cache.findSnapshot();
    if (!snapshot) return null;
    const stations = findNearestStations(snapshot, fuelType, origin);
    return { fuelType, origin, fetchedAt: snapshot.fetchedAt, stations };
  }

  return {
    ...searchArea,
    ...publicPrices,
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
