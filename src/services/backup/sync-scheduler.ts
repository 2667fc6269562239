import { MS_PER_MINUTE } from '../../domain/units';
import type { Store } from '../../store/store';
import type { AccountService } from '../account/account';
import type { SessionLog } from '../session/session-log';
import type { BackupService } from './backup';
import { isBackupRefusal } from './sync-context';

const EDIT_DELAY_MS = 3_000;
const FIRST_RETRY_DELAY_MS = 30_000;
const MAX_RETRY_DELAY_MS = 15 * MS_PER_MINUTE;

type Dependencies = { store: Store; account: AccountService; backup: BackupService; sessionLog: SessionLog };

/** Syncs shortly after a change, and retries a failed sync with exponential backoff. */
export function startSyncScheduler({ store, account, backup, sessionLog }: Dependencies): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let scheduledDelayMs: number | null = null;
  let wasCapturing = false;

  // Runs in a change listener, where an error would reach the caller of a write that has committed.
  function needsSync(): boolean {
    try {
      return backup.hasChanges();
    } catch {
      // The sync repeats the query and reports its failure.
      return true;
    }
  }

  function findDelayMs(): number | null {
    const { isSyncing, lastFailure, failureCount } = backup.getSyncState();
    // During capture each offer and each tick is a change, and none may wait for the backup.
    if (sessionLog.isCapturing() || account.getUserId() === null || isSyncing) return null;
    if (!lastFailure) return needsSync() ? EDIT_DELAY_MS : null;
    if (isBackupRefusal(lastFailure)) return null;
    return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  }

  function runScheduledSync(): void {
    scheduledDelayMs = null;
    void backup.syncBackup();
  }

  function updateTimer(): void {
    const delayMs = findDelayMs();
    if (delayMs === scheduledDelayMs) return;
    clearTimeout(timer);
    scheduledDelayMs = delayMs;
    if (delayMs !== null) timer = setTimeout(runScheduledSync, delayMs);
  }

  // Capture often ends with the app in the background, where Android freezes timers.
  function syncAtCaptureEnd(): void {
    if (wasCapturing && !sessionLog.isCapturing()) void backup.syncBackup();
    wasCapturing = sessionLog.isCapturing();
  }

  store.changes.subscribe(updateTimer);
  store.changes.subscribe(syncAtCaptureEnd);
}
