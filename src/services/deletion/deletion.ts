import type { Ports } from '../../ports/ports';
import type { Store } from '../../store/store';
import type { AccountService } from '../account/account';
import type { SessionRunner } from '../session/session-runner';
import type { StationService } from '../stations/stations';

type Dependencies = Pick<Ports, 'fileExporter'> & {
  store: Store;
  account: AccountService;
  session: SessionRunner;
  stations: StationService;
};

export function createDeletionService({ fileExporter, store, account, session, stations }: Dependencies) {
  // The marker disappears with the database, which is erased last. It can never apply to later records.
  const isRequested = store.createDeviceValue<boolean>('isDeletionRequested');

  async function clearOutsideDatabase(): Promise<void> {
    isRequested.setValue(true);
    await account.queueDeletion();
    await fileExporter.deleteExportedFiles();
  }

  /** Resolves once the phone is wiped. The server's account is deleted in the background. */
  async function deleteAllData(): Promise<void> {
    session.discardSession();
    try {
      await clearOutsideDatabase();
    } catch {
      // A full disk refuses those writes until erasing the database frees space.
      store.eraseDatabase();
      await clearOutsideDatabase();
    } finally {
      stations.cancelRequests();
      store.eraseDatabase();
      void Promise.allSettled([account.sendPendingDeletion()]);
    }
  }

  return { deleteAllData, wasInterrupted: () => isRequested.getValue() === true };
}

export type DeletionService = ReturnType<typeof createDeletionService>;
