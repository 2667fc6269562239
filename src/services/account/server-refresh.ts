import type { Ports } from '../../ports/ports';
import type { BackupService } from '../backup/backup';
import type { DeletionService } from '../deletion/deletion';
import type { EntitlementService } from '../entitlement/entitlement';
import type { AccountService } from './account';

type Dependencies = Pick<Ports, 'device'> & {
  account: AccountService;
  backup: BackupService;
  deletion: DeletionService;
  entitlement: EntitlementService;
};

/** Brings the phone and the server up to date at launch, on each return to the foreground and after sign-in. */
export function startServerRefresh(
  { device, account, backup, deletion, entitlement }: Dependencies,
  wasDeletionInterrupted: boolean,
): void {
  // Each service keeps its own failure for the screens, and the next refresh tries again.
  function refreshFromServer(): void {
    void Promise.allSettled([
      account.sendPendingDeletion(),
      entitlement.checkStatus(),
      entitlement.syncTrialDates(),
      backup.syncBackup(),
    ]);
  }

  device.addForegroundListener(refreshFromServer);
  account.addListener('signedIn', refreshFromServer);
  if (wasDeletionInterrupted) void Promise.allSettled([deletion.deleteAllData()]);
  else refreshFromServer();
}
