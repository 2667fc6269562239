import { BACKUP_LIMITS, type BackupPush, type BackupReceipt, type BackupUnit } from '../../contract/backups';
import { createUnauthorizedError } from '../accounts/sessions';
import type { Database, Queryable } from '../database/database';
import { ApiError } from '../http/api-error';
import { assertSameCountry, type BackupHead, readBackupHead } from './backup-head';

type BackupSize = Pick<BackupHead, 'unitCount' | 'byteCount'>;

function assertWithinLimit(name: keyof typeof BACKUP_LIMITS, value: number): void {
  if (value > BACKUP_LIMITS[name]) {
    throw new ApiError('backupTooLarge', `${value} exceeds ${name}, which is ${BACKUP_LIMITS[name]}.`);
  }
}

/** Serializes an account's pushes, including the first, when `backups` has no row to lock. */
async function lockAccount(transaction: Queryable, accountId: string): Promise<void> {
  const rows = await transaction.query('SELECT 1 FROM accounts WHERE id = $1 FOR NO KEY UPDATE', [accountId]);
  if (rows.length === 0) throw createUnauthorizedError();
}

/** By how much the backup grows when `units` replace the stored ones with the same keys. */
async function measureGrowth(
  transaction: Queryable,
  accountId: string,
  units: BackupUnit[],
): Promise<BackupSize> {
  const replaced = await transaction.query<{ byteCount: number }>(
    'SELECT length(document) AS "byteCount" FROM backup_units WHERE account_id = $1 AND key = ANY($2)',
    [accountId, units.map((unit) => unit.key)],
  );
  const addedBytes = units.reduce((total, unit) => total + Buffer.byteLength(unit.document), 0);
  const removedBytes = replaced.reduce((total, unit) => total + unit.byteCount, 0);
  return { unitCount: units.length - replaced.length, byteCount: addedBytes - removedBytes };
}

async function writeHead(transaction: Queryable, accountId: string, head: BackupHead): Promise<void> {
  await transaction.query(
    `INSERT INTO backups (account_id, country, revision, saved_at, unit_count, byte_count)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (account_id) DO UPDATE SET revision = $3, saved_at = $4, unit_count = $5, byte_count = $6`,
    [accountId, head.country, head.revision, head.savedAt, head.unitCount, head.byteCount],
  );
}

/** Each unit takes a revision of its own, which lets a revision serve as the cursor of a pull. */
async function writeUnits(
  transaction: Queryable,
  accountId: string,
  { baseRevision, units }: BackupPush,
): Promise<void> {
  await transaction.query(
    `INSERT INTO backup_units (account_id, key, revision, format_version, document)
     SELECT $1, key, $2 + ordinality, format_version, document
     FROM unnest($3::text[], $4::smallint[], $5::bytea[]) WITH ORDINALITY AS units (key, format_version, document)
     ON CONFLICT (account_id, key) DO UPDATE
     SET revision = excluded.revision, format_version = excluded.format_version, document = excluded.document`,
    [
      accountId,
      baseRevision,
      units.map((unit) => unit.key),
      units.map((unit) => unit.formatVersion),
      units.map((unit) => Buffer.from(unit.document)),
    ],
  );
}

export function pushBackup(database: Database, accountId: string, push: BackupPush): Promise<BackupReceipt> {
  const { country, baseRevision, units } = push;
  for (const unit of units) assertWithinLimit('maxUnitBytes', Buffer.byteLength(unit.document));

  return database.runTransaction(async (transaction) => {
    await lockAccount(transaction, accountId);
    const head = await readBackupHead(transaction, accountId);
    assertSameCountry(head, country);
    if (baseRevision < head.revision) {
      throw new ApiError(
        'backupStale',
        `baseRevision ${baseRevision} is behind the backup's ${head.revision}.`,
      );
    }

    const growth = await measureGrowth(transaction, accountId, units);
    const unitCount = head.unitCount + growth.unitCount;
    const byteCount = head.byteCount + growth.byteCount;
    assertWithinLimit('maxUnitCount', unitCount);
    assertWithinLimit('maxTotalBytes', byteCount);

    const revision = baseRevision + units.length;
    const savedAt = new Date();
    await writeHead(transaction, accountId, { country, revision, savedAt, unitCount, byteCount });
    await writeUnits(transaction, accountId, push);
    return { revision, savedAt: savedAt.getTime() };
  });
}
