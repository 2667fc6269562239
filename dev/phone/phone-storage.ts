import { clear, createStore } from 'idb-keyval';

/** Where IndexedDB holds the SQLite file. The journal's entries share its store, under numeric keys. */
export const DATABASE_LOCATION = {
  databaseName: 'rinde',
  storeName: 'files',
  fileKey: 'rinde.db',
  journalKeyBounds: [0, Infinity],
} as const;

export const openFileStore = () => createStore(DATABASE_LOCATION.databaseName, DATABASE_LOCATION.storeName);

/** Erases the app's data, the local server's accounts and the phone's settings. */
export async function resetPhone(): Promise<void> {
  await clear(openFileStore());
  localStorage.clear();
  location.reload();
}
