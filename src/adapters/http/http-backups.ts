import { BACKUP_ENDPOINTS } from '../../../contract/backups';
import type { Backups } from '../../ports/backups';
import type { HttpClient } from './http-client';

/** Enough for 250 kB at 32 kbit/s. */
const TRANSFER_TIMEOUT_MS = 90_000;

export function createHttpBackups({ callEndpoint }: HttpClient): Backups {
  return {
    pullPage(token, afterRevision, country) {
      const query = country ? { afterRevision, country } : { afterRevision };
      return callEndpoint(BACKUP_ENDPOINTS.pull, query, { token, timeoutMs: TRANSFER_TIMEOUT_MS });
    },
    pushUnits: (token, push) =>
      callEndpoint(BACKUP_ENDPOINTS.push, push, { token, timeoutMs: TRANSFER_TIMEOUT_MS }),
  };
}
