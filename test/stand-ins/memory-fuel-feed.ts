import type { CountryCode } from '../../src/domain/countries';
import type { FuelSnapshot } from '../../src/domain/stations/snapshot';
import type { FuelFeed, SnapshotDownload } from '../../src/ports/fuel-feed';

export class MemoryFuelFeed implements FuelFeed {
  /** Null fails every download. */
  snapshot: FuelSnapshot | null = null;
  requests: { country: CountryCode; etag: string | null }[] = [];

  downloadSnapshot = async (country: CountryCode, etag: string | null): Promise<SnapshotDownload> => {
    this.requests.push({ country, etag });
    if (this.snapshot?.country !== country) return { outcome: 'failed' };
    const currentEtag = String(this.snapshot.fetchedAt);
    if (etag === currentEtag) return { outcome: 'unchanged' };
    return { outcome: 'changed', snapshot: this.snapshot, etag: currentEtag };
  };
}
