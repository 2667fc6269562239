import { MS_PER_MINUTE } from '../../domain/units';
import type { Store } from '../../store/store';
import type { SessionLog } from '../session/session-log';
import type { BackupService, BackupStatus } from './backup';
import { isBackupRefusal } from './sync-context';

const EDIT_DELAY_MS = 3_000;
const FIRST_RETRY_DELAY_MS = 30_000;
const MAX_RETRY_DELAY_MS = 15 * MS_PER_MINUTE;

type Dependencies = { store: Store; backup: BackupService; sessionLog: SessionLog };

/** Syncs shortly after a change, and retries a failed sync with exponential backoff. */
export function startSyncScheduler({ store, backup, sessionLog }: Dependencies): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let scheduledDelayMs: number | null = null;

  function runScheduledSync(): void {
    scheduledDelayMs = null;
    void backup.syncBackup();
  }

  store.changes.subscribe(() => {
    // During capture each offer and each tick is a change, and none may wait for the backup.
    const delayMs = sessionLog.isCapturing() ? null : getDelayMs(backup.getStatus());
    if (delayMs === scheduledDelayMs) return;
    clearTimeout(timer);
    scheduledDelayMs = delayMs;
    if (delayMs !== null) timer = setTimeout(runScheduledSync, delayMs);
  });
}

function getDelayMs(status: BackupStatus | null): number | null {
  if (!status || status.isSyncing) return null;
  if (!status.lastFailure) return status.hasChanges ? EDIT_DELAY_MS : null;
  if (isBackupRefusal(status.lastFailure)) return null;
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (status.failureCount - 1), MAX_RETRY_DELAY_MS);
}
