import { DATABASE_LOCATION } from '../../../dev/phone/phone-storage';
import { createTestDatabase } from '../../support/app';
import type { Drive } from './open-test-drive';

/** Runs `sql` on a copy of the database file that the phone has saved. */
export async function queryDatabase({ app, page }: Drive, sql: string): Promise<Record<string, unknown>[]> {
  // The file is saved in an idle callback, and those run in order.
  await app.locator('body').evaluate(() => new Promise((resolve) => requestIdleCallback(resolve)));
  const file = await page.evaluate(
    ({ databaseName, storeName, key }) =>
      new Promise<Uint8Array>((resolve, reject) => {
        const openRequest = indexedDB.open(databaseName);
        openRequest.onerror = () => reject(openRequest.error);
        openRequest.onsuccess = () => {
          const readRequest = openRequest.result.transaction(storeName).objectStore(storeName).get(key);
          readRequest.onerror = () => reject(readRequest.error);
          readRequest.onsuccess = () => resolve(readRequest.result);
        };
      }),
    DATABASE_LOCATION,
  );
  return createTestDatabase(file).execute(sql);
}
