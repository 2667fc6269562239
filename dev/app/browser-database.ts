import { get } from 'idb-keyval';
import initSqlJs from 'sql.js';
import sqlJsWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';
import type { Database } from '../../src/ports/database';
import { createSqlJsDatabase } from '../../test/stand-ins/sql-js-database';
import { DATABASE_LOCATION, openFileStore } from '../phone/phone-storage';

const MAX_SAVE_DELAY_MS = 1000;

/** SQLite in memory, copied to IndexedDB after each commit. */
export async function openBrowserDatabase(): Promise<Database> {
  const { key } = DATABASE_LOCATION;
  const fileStore = openFileStore();
  const [sqlJs, savedFile] = await Promise.all([
    initSqlJs({ locateFile: () => sqlJsWasmUrl }),
    get<Uint8Array>(key, fileStore),
  ]);
  const database = createSqlJsDatabase(sqlJs, savedFile);

  let hasUnsavedChanges = false;

  // Copying the whole file costs far more than a commit on a phone, so it waits until the screen is drawn.
  function scheduleSave(): void {
    hasUnsavedChanges = true;
    requestIdleCallback(saveFile, { timeout: MAX_SAVE_DELAY_MS });
  }

  function saveFile(): void {
    if (!hasUnsavedChanges) return;
    hasUnsavedChanges = false;
    void fileStore('readwrite', (files) => {
      files.put(database.exportFile(), key);
      // A reload aborts a transaction that is still waiting to commit by itself.
      files.transaction.commit();
    });
  }

  addEventListener('beforeunload', saveFile);

  return {
    execute(sql, parameters) {
      if (sql === 'COMMIT') scheduleSave();
      return database.execute(sql, parameters);
    },
    deleteFile() {
      database.deleteFile();
      scheduleSave();
    },
  };
}
