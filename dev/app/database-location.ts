/** Where IndexedDB holds the SQLite file. */
export const DATABASE_LOCATION = { databaseName: 'rinde', storeName: 'files', key: 'rinde.db' };
