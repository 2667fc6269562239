import { get, promisifyRequest } from 'idb-keyval';
import initSqlJs from 'sql.js';
import sqlJsWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';
import type { Database } from '../../src/ports/database';
import { createSqlJsDatabase } from '../../test/stand-ins/sql-js-database';
import { createJournalingExecutor, type JournalEntry, replayJournal } from '../phone/database-journal';
import { DATABASE_LOCATION, openFileStore } from '../phone/phone-storage';

/**
 * SQLite in memory. IndexedDB holds the file as of the launch and a journal of the commits since,
 * so that, as on a phone, a commit's cost does not grow with the file.
 */
export async function openBrowserDatabase(): Promise<Database> {
  const { fileKey, journalKeyBounds } = DATABASE_LOCATION;
  const fileStore = openFileStore();
  const [sqlJs, savedFile, journal] = await Promise.all([
    initSqlJs({ locateFile: () => sqlJsWasmUrl }),
    get<Uint8Array>(fileKey, fileStore),
    fileStore('readonly', (files) =>
      promisifyRequest<JournalEntry[]>(files.getAll(IDBKeyRange.bound(...journalKeyBounds))),
    ),
  ]);
  const database = createSqlJsDatabase(sqlJs, savedFile);
  let entryCount = 0;

  function writeFiles(write: (files: IDBObjectStore) => void): Promise<void> {
    return fileStore('readwrite', (files) => {
      write(files);
      // A reload aborts a transaction that is still waiting to commit by itself.
      files.transaction.commit();
      return promisifyRequest(files.transaction);
    });
  }

  function appendEntry(entry: JournalEntry): void {
    const entryKey = entryCount++;
    void writeFiles((files) => files.put(entry, entryKey));
  }

  if (journal.length > 0) {
    replayJournal(database, journal);
    await writeFiles((files) => {
      files.clear();
      files.put(database.exportFile(), fileKey);
    });
  }

  return {
    execute: createJournalingExecutor(database, appendEntry),
    deleteFile() {
      database.deleteFile();
      void writeFiles((files) => files.clear());
    },
  };
}
