import type { StoredSession } from '../accounts/sessions';
import type { Queryable } from '../database/database';
import { ApiError } from '../http/api-error';

/**
 * After the database is restored from a dump, one phone's pushes reuse the lost revision numbers.
 * The backup's own revision therefore cannot show that a second phone holds lost records.
 */
export function assertRevisionSent(session: StoredSession, revision: number): void {
  if (revision > session.sentRevision) {
    throw new ApiError('backupRevisionUnknown', `Revision ${revision} was not sent to this session.`);
  }
}

export async function saveSentRevision(
  database: Queryable,
  session: StoredSession,
  revision: number,
): Promise<void> {
  if (revision <= session.sentRevision) return;
  await database.query(
    'UPDATE sessions SET sent_revision = greatest(sent_revision, $2) WHERE token_hash = $1',
    [session.tokenHash, revision],
  );
}
