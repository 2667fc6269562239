import type { Result } from '../../domain/result';
import type { Backups } from '../../ports/backups';
import type { BackupStore } from '../../store/backup-store';
import type { Store } from '../../store/store';
import type { AccountFailure, AccountService } from '../account/account';
import type { PlanService } from '../ledger/plans';
import type { SessionRunner } from '../session/session-runner';
import type { SettingsService } from '../settings';
import type { SyncCursor } from './sync-cursor';

/** Failures that a retry does not resolve. */
const BACKUP_REFUSALS = [
  'backupFormatNewer',
  'backupCountryMismatch',
  'backupTooLarge',
  'requestTooLarge',
] as const;
type BackupRefusal = (typeof BACKUP_REFUSALS)[number];

export type BackupFailure = AccountFailure | BackupRefusal | 'storageFailed';
export type BackupResult = Result<null, BackupFailure>;

export function isBackupRefusal(failure: BackupFailure): boolean {
  return BACKUP_REFUSALS.some((refusal) => refusal === failure);
}

export interface SyncProgress {
  direction: 'pull' | 'push';
  doneUnitCount: number;
  totalUnitCount: number;
}

/** What a pull and a push work with. */
export interface SyncContext {
  backups: Backups;
  store: Store;
  backupStore: BackupStore;
  settings: SettingsService;
  plans: PlanService;
  session: SessionRunner;
  account: AccountService;
  cursor: SyncCursor;
  reportProgress(progress: SyncProgress): void;
}
