import { type JournalEntry, replayJournal } from '../../../dev/phone/database-journal';
import { DATABASE_LOCATION } from '../../../dev/phone/phone-storage';
import { createTestDatabase } from '../../support/app';
import type { Drive } from './open-test-drive';

/** Runs `sql` on a copy of the database that the phone has saved. */
export async function queryDatabase({ page }: Drive, sql: string): Promise<Record<string, unknown>[]> {
  const { file, journal } = await page.evaluate(
    ({ databaseName, storeName, fileKey, journalKeyBounds }) =>
      new Promise<{ file?: Uint8Array; journal: JournalEntry[] }>((resolve, reject) => {
        const openRequest = indexedDB.open(databaseName);
        openRequest.onerror = () => reject(openRequest.error);
        openRequest.onsuccess = () => {
          const files = openRequest.result.transaction(storeName).objectStore(storeName);
          const fileRequest = files.get(fileKey);
          const journalRequest = files.getAll(IDBKeyRange.bound(...journalKeyBounds));
          files.transaction.onerror = () => reject(files.transaction.error);
          files.transaction.oncomplete = () =>
            resolve({ file: fileRequest.result, journal: journalRequest.result });
        };
      }),
    DATABASE_LOCATION,
  );
  const database = createTestDatabase(file);
  replayJournal(database, journal);
  return database.execute(sql);
}
