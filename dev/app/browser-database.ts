import { get } from 'idb-keyval';
import initSqlJs from 'sql.js';
import sqlJsWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';
import type { Database } from '../../src/ports/database';
import { createSqlJsDatabase } from '../../test/stand-ins/sql-js-database';
import { DATABASE_LOCATION, openFileStore } from '../phone/phone-storage';

/** SQLite in memory, copied to IndexedDB after each commit. */
export async function openBrowserDatabase(): Promise<Database> {
  const { key } = DATABASE_LOCATION;
  const fileStore = openFileStore();
  const [sqlJs, savedFile] = await Promise.all([
    initSqlJs({ locateFile: () => sqlJsWasmUrl }),
    get<Uint8Array>(key, fileStore),
  ]);
  const database = createSqlJsDatabase(sqlJs, savedFile);

  function saveFile(): void {
    void fileStore('readwrite', (files) => {
      files.put(database.exportFile(), key);
      // A reload aborts a transaction that is still waiting to commit by itself.
      files.transaction.commit();
    });
  }

  return {
    execute(sql, parameters) {
      if (sql === 'COMMIT') queueMicrotask(saveFile);
      return database.execute(sql, parameters);
    },
    deleteFile() {
      database.deleteFile();
      saveFile();
    },
  };
}
