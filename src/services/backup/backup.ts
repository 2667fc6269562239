import { fail } from '../../domain/result';
import { createBackupStore } from '../../store/backup-store';
import { listPushableChanges } from './push';
import { syncUnits } from './sync';
import type { BackupFailure, BackupResult, SyncContext, SyncProgress } from './sync-context';
import { createSyncCursor, INITIAL_POSITION } from './sync-cursor';

type Dependencies = Pick<SyncContext, 'backups' | 'store' | 'settings' | 'plans' | 'session' | 'account'>;

interface SyncState {
  runningSync: Promise<BackupResult> | null;
  progress: SyncProgress | null;
  lastFailure: BackupFailure | null;
  /** Consecutive failures. */
  failureCount: number;
}

const createSyncState = (): SyncState => ({
  runningSync: null,
  progress: null,
  lastFailure: null,
  failureCount: 0,
});

export function createBackupService(dependencies: Dependencies) {
  const { store, settings, account } = dependencies;
  const backupStore = createBackupStore(store.connection);
  const cursor = createSyncCursor(store);
  let currentState = createSyncState();

  // A sync of the previous session may still await its reply. It keeps the state that it started with.
  account.addListener('signedIn', () => {
    currentState = createSyncState();
  });

  async function runSync(state: SyncState): Promise<BackupResult> {
    function reportProgress(progress: SyncProgress | null): void {
      state.progress = progress;
      store.changes.notifyListeners();
    }

    const context = { ...dependencies, backupStore, cursor, reportProgress };
    const result = await syncUnits(context).catch(() => fail('storageFailed'));
    state.runningSync = null;
    state.lastFailure = result.ok ? null : result.error;
    state.failureCount = result.ok ? 0 : state.failureCount + 1;
    reportProgress(null);
    return result;
  }

  /** A running sync has already listed its changes, so calls made during it share the next one. */
  async function syncBackup(): Promise<BackupResult> {
    const previousResult = await currentState.runningSync;
    if (previousResult && !previousResult.ok) return previousResult;
    if (!(await account.isSignedIn())) return fail('unauthorized');
    currentState.runningSync ??= runSync(currentState);
    store.changes.notifyListeners();
    return currentState.runningSync;
  }

  /** Gives up the corrupt units of the backup, and uploads this phone's copy of those that it has. */
  function replaceCorruptUnits(): Promise<BackupResult> {
    const { corruptUnits } = cursor.getPosition();
    store.runTransaction(() => {
      for (const unit of backupStore.listUnits()) {
        if (corruptUnits.includes(unit)) backupStore.markUnitChanged(unit);
      }
      cursor.updatePosition({ corruptUnits: [] });
    });
    return syncBackup();
  }

  /** Reads only memory. */
  function getSyncState() {
    const { runningSync, ...state } = currentState;
    return { ...state, isSyncing: runningSync !== null };
  }

  const hasChanges = () => listPushableChanges({ backupStore, settings, cursor }, 1).length > 0;

  /** Null when signed out. */
  function getStatus() {
    const userId = account.getUserId();
    if (userId === null) return null;
    const storedPosition = cursor.getPosition();
    const position = storedPosition.userId === userId ? storedPosition : INITIAL_POSITION;
    return { ...position, ...getSyncState(), hasChanges: hasChanges() };
  }

  return { syncBackup, replaceCorruptUnits, getSyncState, hasChanges, getStatus };
}

export type BackupService = ReturnType<typeof createBackupService>;
export type BackupStatus = NonNullable<ReturnType<BackupService['getStatus']>>;
