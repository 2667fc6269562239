import type { Page } from '@playwright/test';
import { type PhoneSettings, SETTINGS_STORAGE_KEY } from '../../../dev/phone/phone-settings';
import { DATABASE_LOCATION } from '../../../dev/phone/phone-storage';

/** Fills the origin's storage from a blank page, before the test drive first loads. */
export async function seedStorage(
  page: Page,
  url: string,
  settings: PhoneSettings,
  databaseFile?: Uint8Array,
) {
  const blankPageUrl = new URL('/blank', url).href;
  await page.route(blankPageUrl, (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto(blankPageUrl);
  await page.evaluate(({ key, json }) => localStorage.setItem(key, json), {
    key: SETTINGS_STORAGE_KEY,
    json: JSON.stringify({ state: { settings } }),
  });
  if (databaseFile) await writeDatabaseFile(page, databaseFile);
}

async function writeDatabaseFile(page: Page, file: Uint8Array): Promise<void> {
  await page.evaluate(
    ({ databaseName, storeName, fileKey, file }) =>
      new Promise<void>((resolve, reject) => {
        const request = indexedDB.open(databaseName);
        request.onupgradeneeded = () => request.result.createObjectStore(storeName).put(file, fileKey);
        request.onsuccess = () => resolve();
        request.onerror = () => reject(request.error);
      }),
    { ...DATABASE_LOCATION, file },
  );
}
