import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';
import type { FuelSnapshot } from '../../src/domain/stations/snapshot';

export interface EncodedSnapshot {
  etag: string;
  gzipBody: Buffer;
}

/** The ETag covers `fetchedAt`, so a 304 also tells the phone that the server has no later good fetch. */
export async function encodeSnapshot(snapshot: FuelSnapshot): Promise<EncodedSnapshot> {
  const json = JSON.stringify(snapshot);
  return {
    etag: `W/"${createHash('sha256').update(json).digest('base64url')}"`,
    gzipBody: await promisify(gzip)(json, { level: constants.Z_BEST_COMPRESSION }),
  };
}
