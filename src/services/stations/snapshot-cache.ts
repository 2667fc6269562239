import type { CountryCode } from '../../domain/countries';
import type { FuelSnapshot } from '../../domain/stations/snapshot';
import { MS_PER_DAY } from '../../domain/units';
import type { SnapshotDownload } from '../../ports/fuel-feed';
import type { Ports } from '../../ports/ports';
import type { Store } from '../../store/store';
import type { SettingsService } from '../settings';

type Dependencies = Pick<Ports, 'clock' | 'fuelFeed'> & { store: Store; settings: SettingsService };

/** Stored apart from the snapshot, which is large and is parsed only for a search. */
interface CacheStatus {
  country: CountryCode;
  etag: string | null;
  /** The snapshot's `fetchedAt`. */
  fetchedAt: number;
  /** Epoch ms of the server's last answer, by the phone's clock. */
  checkedAt: number;
}

/** `onSnapshot` runs inside the transaction that stores a new snapshot. */
export function createSnapshotCache(
  { store, settings, clock, fuelFeed }: Dependencies,
  onSnapshot: (snapshot: FuelSnapshot) => void,
) {
  const storedStatus = store.createDeviceValue<CacheStatus>('fuelSnapshotStatus');
  const storedSnapshot = store.createDeviceValue<FuelSnapshot>('fuelSnapshot');
  const refreshesByCountry = new Map<CountryCode, Promise<boolean>>();

  function findStatus(): CacheStatus | null {
    const status = storedStatus.getValue();
    return status?.country === settings.getCountry() ? status : null;
  }

  /** Asks the server at most once a day. Resolves to false if the cache could not be brought up to date. */
  async function refreshSnapshot(): Promise<boolean> {
    const status = findStatus();
    // The absolute value keeps a clock that was once set ahead from suspending refreshes.
    if (status && Math.abs(clock.getEpochMs() - status.checkedAt) < MS_PER_DAY) return true;
    const country = settings.getCountry();
    return refreshesByCountry.get(country) ?? startRefresh(country, status?.etag ?? null);
  }

  function startRefresh(country: CountryCode, etag: string | null): Promise<boolean> {
    const refresh: Promise<boolean> = fuelFeed.downloadSnapshot(country, etag).then((download) => {
      const isCancelled = refreshesByCountry.get(country) !== refresh;
      if (isCancelled) return false;
      refreshesByCountry.delete(country);
      if (download.outcome === 'failed' || country !== settings.getCountry()) return false;
      saveDownload(download);
      return true;
    });
    refreshesByCountry.set(country, refresh);
    return refresh;
  }

  function saveDownload(download: SnapshotDownload): void {
    const checkedAt = clock.getEpochMs();
    if (download.outcome !== 'changed') {
      const status = findStatus();
      if (status) storedStatus.setValue({ ...status, checkedAt });
      return;
    }
    const { snapshot, etag } = download;
    store.runTransaction(() => {
      storedSnapshot.setValue(snapshot);
      storedStatus.setValue({ country: snapshot.country, fetchedAt: snapshot.fetchedAt, etag, checkedAt });
      onSnapshot(snapshot);
    });
  }

  return {
    findStatus,
    findSnapshot: () => findStatus() && storedSnapshot.getValue(),
    refreshSnapshot,
    cancelRefresh: () => refreshesByCountry.clear(),
  };
}
