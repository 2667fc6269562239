import type { CountryCode } from '../../src/domain/countries';
import type { Queryable } from '../database/database';
import { type EncodedSnapshot, encodeSnapshot } from './encode-snapshot';
import type { ImportedFeed } from './import-feed';

export class SnapshotStore {
  constructor(private readonly database: Queryable) {}

  async findSnapshot(country: CountryCode): Promise<EncodedSnapshot | null> {
    const [row] = await this.database.query<EncodedSnapshot>(
      'SELECT etag, gzip_body AS "gzipBody" FROM fuel_snapshots WHERE country = $1',
      [country],
    );
    return row ?? null;
  }

  /** The `listedCount` of the snapshot, if it was fetched after `sinceMs`. */
  async findListedCount(country: CountryCode, sinceMs: number): Promise<number | null> {
    const [row] = await this.database.query<{ count: number }>(
      'SELECT listed_count AS count FROM fuel_snapshots WHERE country = $1 AND fetched_at > $2',
      [country, new Date(sinceMs)],
    );
    return row?.count ?? null;
  }

  async saveSnapshot({ snapshot, listedCount }: ImportedFeed): Promise<void> {
    const { etag, gzipBody } = await encodeSnapshot(snapshot);
    await this.database.query(
      `INSERT INTO fuel_snapshots (country, fetched_at, listed_count, etag, gzip_body)
       VALUES ($1, $2, $3, $4, $5)
       ON CONFLICT (country) DO UPDATE SET fetched_at = $2, listed_count = $3, etag = $4, gzip_body = $5`,
      [snapshot.country, new Date(snapshot.fetchedAt), listedCount, etag, gzipBody],
    );
  }

  /** True for exactly one caller once a refresh is due. It is due again at `retryAtMs` unless rescheduled. */
  async claimRefresh(country: CountryCode, nowMs: number, retryAtMs: number): Promise<boolean> {
    const rows = await this.database.query(
      `INSERT INTO fuel_refreshes (country, due_at) VALUES ($1, $3)
       ON CONFLICT (country) DO UPDATE SET due_at = $3 WHERE fuel_refreshes.due_at <= $2
       RETURNING country`,
      [country, new Date(nowMs), new Date(retryAtMs)],
    );
    return rows.length > 0;
  }

  async scheduleRefresh(country: CountryCode, dueAtMs: number): Promise<void> {
    await this.database.query('UPDATE fuel_refreshes SET due_at = $2 WHERE country = $1', [
      country,
      new Date(dueAtMs),
    ]);
  }
}
