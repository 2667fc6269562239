import { pullUnits } from './pull';
import { pushUnits } from './push';
import type { BackupResult, SyncContext } from './sync-context';
import { INITIAL_POSITION } from './sync-cursor';

const MAX_ATTEMPT_COUNT = 3;

/** Pulls, merges and pushes. Rejects if the database refuses a write. */
export async function syncUnits(context: SyncContext): Promise<BackupResult> {
  if (context.cursor.getPosition().userId !== context.account.getUserId()) resetPosition(context);

  for (let attemptCount = 1; ; attemptCount += 1) {
    const pulled = await pullUnits(context);
    const result = pulled.ok ? await pushUnits(context) : pulled;
    if (result.ok || attemptCount === MAX_ATTEMPT_COUNT) return result;

    if (result.error === 'backupRevisionUnknown') resetPosition(context);
    else if (result.error !== 'backupStale') return result;
  }
}

/** For a backup that may lack any of this phone's records: another account's, or one restored from a dump. */
function resetPosition({ store, backupStore, account, cursor }: SyncContext): void {
  store.runTransaction(() => {
    for (const unit of backupStore.listUnits()) backupStore.markUnitChanged(unit);
    cursor.updatePosition({ ...INITIAL_POSITION, userId: account.getUserId() });
  });
}
