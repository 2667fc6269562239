import type { BackupPage } from '../../contract/backups';
import type { CountryCode } from '../../src/domain/countries';
import type { Database, Queryable } from '../database/database';
import { assertSameCountry, readBackupHead } from './backup-head';

/** Pages are small because the phone merges each one in a single synchronous transaction. */
const MAX_PAGE_UNIT_COUNT = 25;
/** A page ends with the unit that reaches this size. */
const TARGET_PAGE_BYTES = 250_000;

interface UnitRow {
  key: string;
  revision: number;
  formatVersion: number;
  document: Buffer;
}

function readUnitPage(transaction: Queryable, accountId: string, afterRevision: number): Promise<UnitRow[]> {
  return transaction.query<UnitRow>(
    `SELECT key, revision, format_version AS "formatVersion", document
     FROM (
       SELECT *, sum(length(document)) OVER (ORDER BY revision) AS running_byte_count
       FROM backup_units WHERE account_id = $1 AND revision > $2 ORDER BY revision LIMIT $3
     ) AS units
     WHERE running_byte_count - length(document) < $4 ORDER BY revision`,
    [accountId, afterRevision, MAX_PAGE_UNIT_COUNT, TARGET_PAGE_BYTES],
  );
}

async function countUnits(transaction: Queryable, accountId: string, afterRevision: number): Promise<number> {
  const [row] = await transaction.query<{ count: number }>(
    'SELECT count(*)::integer FROM backup_units WHERE account_id = $1 AND revision > $2',
    [accountId, afterRevision],
  );
  return row?.count ?? 0;
}

export function pullBackup(
  database: Database,
  accountId: string,
  { afterRevision, country }: { afterRevision: number; country?: CountryCode },
): Promise<BackupPage> {
  return database.runTransaction(async (transaction) => {
    // All three queries must see one snapshot while another phone pushes.
    await transaction.query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ');
    const head = await readBackupHead(transaction, accountId);
    assertSameCountry(head, country);

    const rows = await readUnitPage(transaction, accountId, afterRevision);
    const revision = rows.at(-1)?.revision ?? head.revision;
    return {
      country: head.country,
      savedAt: head.savedAt?.getTime() ?? null,
      units: rows.map(({ key, formatVersion, document }) => ({
        key,
        formatVersion,
        document: document.toString(),
      })),
      revision,
      remainingUnitCount: await countUnits(transaction, accountId, revision),
    };
  });
}
