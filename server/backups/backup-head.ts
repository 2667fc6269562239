import type { CountryCode } from '../../src/domain/countries';
import type { Queryable } from '../database/database';
import { ApiError } from '../http/api-error';

/** The state of an account's backup, without its units. */
export interface BackupHead {
  country: CountryCode | null;
  revision: number;
  savedAt: Date | null;
  unitCount: number;
  byteCount: number;
}

const EMPTY_HEAD: BackupHead = { country: null, revision: 0, savedAt: null, unitCount: 0, byteCount: 0 };

export async function readBackupHead(transaction: Queryable, accountId: string): Promise<BackupHead> {
  const [head] = await transaction.query<BackupHead>(
    `SELECT country, revision, saved_at AS "savedAt", unit_count AS "unitCount", byte_count AS "byteCount"
     FROM backups WHERE account_id = $1`,
    [accountId],
  );
  return head ?? EMPTY_HEAD;
}

export function assertSameCountry(head: BackupHead, country: CountryCode | undefined): void {
  if (country && head.country && country !== head.country) {
    throw new ApiError('backupCountryMismatch', `The backup's country is ${head.country}, not ${country}.`);
  }
}
