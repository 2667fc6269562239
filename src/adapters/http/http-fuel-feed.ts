import { FuelSnapshotBody, getFuelSnapshotPath } from '../../../contract/fuel';
import type { FuelFeed } from '../../ports/fuel-feed';
import type { HttpClient } from './http-client';

/** Enough for Mexico's snapshot on a 2G connection. */
const DOWNLOAD_TIMEOUT_MS = 60_000;

export function createHttpFuelFeed(client: HttpClient): FuelFeed {
  return {
    async downloadSnapshot(country, etag) {
      const url = client.createUrl(getFuelSnapshotPath(country));
      const headers: Record<string, string> = etag ? { 'If-None-Match': etag } : {};
      const reply = await client.fetchReply(url, { headers }, DOWNLOAD_TIMEOUT_MS);

      if (reply?.status === 304 && etag) return { outcome: 'unchanged' };
      if (reply?.status === 200 && FuelSnapshotBody.allows(reply.body) && reply.body.country === country) {
        return { outcome: 'changed', snapshot: reply.body, etag: reply.headers.get('etag') };
      }
      return { outcome: 'failed' };
    },
  };
}
