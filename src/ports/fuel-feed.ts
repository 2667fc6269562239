import type { CountryCode } from '../domain/countries';
import type { FuelSnapshot } from '../domain/stations/snapshot';

export type SnapshotDownload =
  | { outcome: 'changed'; snapshot: FuelSnapshot; etag: string | null }
  | { outcome: 'unchanged' }
  | { outcome: 'failed' };

/** The whole country is downloaded, so that the driver's position never leaves the phone. */
export interface FuelFeed {
  /** `etag` identifies the snapshot that the phone holds. Never rejects. */
  downloadSnapshot(country: CountryCode, etag: string | null): Promise<SnapshotDownload>;
}
