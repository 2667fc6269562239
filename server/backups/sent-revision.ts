import type { Queryable } from '../database/database';
import { ApiError } from '../http/api-error';

/**
 * After the database is restored from a dump, one phone's pushes reuse the lost revision numbers.
 * The backup's own revision therefore cannot show that a second phone holds lost records.
 */
export async function assertRevisionSent(
  database: Queryable,
  tokenHash: Buffer,
  revision: number,
): Promise<void> {
  const outdatedSessions = await database.query(
    'SELECT 1 FROM sessions WHERE token_hash = $1 AND sent_revision < $2',
    [tokenHash, revision],
  );
  if (outdatedSessions.length > 0) {
    throw new ApiError('backupRevisionUnknown', `Revision ${revision} was not sent to this session.`);
  }
}

export async function saveSentRevision(
  database: Queryable,
  tokenHash: Buffer,
  revision: number,
): Promise<void> {
  await database.query(
    'UPDATE sessions SET sent_revision = $2 WHERE token_hash = $1 AND sent_revision < $2',
    [tokenHash, revision],
  );
}
