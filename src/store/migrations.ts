import type { Connection } from './connection';

/** A migration's version is its position, from 1. Append only: a released migration never changes. */
const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `CREATE TABLE preferences (
      name TEXT PRIMARY KEY,
      json TEXT NOT NULL,
      changedAt INTEGER NOT NULL
    ) STRICT`,
    `CREATE TABLE vehicles (
      type TEXT PRIMARY KEY,
      kmPerLitre REAL NOT NULL,
      fuelType TEXT NOT NULL,
      changedAt INTEGER NOT NULL
    ) STRICT`,
    `CREATE TABLE fuelPrices (
      fuelType TEXT PRIMARY KEY,
      pricePerLitre INTEGER NOT NULL,
      source TEXT NOT NULL,
      stationId TEXT,
      stationName TEXT,
      priceDate TEXT,
      fetchedAt INTEGER NOT NULL,
      changedAt INTEGER NOT NULL
    ) STRICT`,
    `CREATE TABLE plans (
      date TEXT PRIMARY KEY,
      goalNet INTEGER NOT NULL,
      plannedHours REAL NOT NULL,
      vehicleType TEXT NOT NULL,
      kmPerLitre REAL NOT NULL,
      pricePerLitre INTEGER NOT NULL,
      fixedCost INTEGER NOT NULL,
      actualPayout INTEGER,
      actualDistanceMetres INTEGER,
      closedAt INTEGER,
      actualsEntryCount INTEGER NOT NULL,
      changedAt INTEGER NOT NULL
    ) STRICT`,
    `CREATE TABLE sessions (
      id TEXT PRIMARY KEY,
      date TEXT NOT NULL,
      startedAt INTEGER NOT NULL,
      lastCapturedAt INTEGER NOT NULL,
      endedAt INTEGER,
      capturedMs INTEGER NOT NULL,
      changedAt INTEGER NOT NULL
    ) STRICT`,
    'CREATE INDEX sessionsByDate ON sessions (date)',
    `CREATE TABLE trips (
      id TEXT PRIMARY KEY,
      date TEXT NOT NULL,
      fare INTEGER NOT NULL,
      withheld INTEGER NOT NULL,
      finalFare INTEGER,
      tip INTEGER NOT NULL,
      distanceMetres INTEGER NOT NULL,
      durationMin INTEGER NOT NULL,
      fuelCost INTEGER NOT NULL,
      remainingAfter INTEGER NOT NULL,
      verdict TEXT NOT NULL,
      createdAt INTEGER NOT NULL,
      cancelledAt INTEGER,
      changedAt INTEGER NOT NULL
    ) STRICT`,
    'CREATE INDEX tripsByDate ON trips (date)',
    `CREATE TABLE expenses (
      id TEXT PRIMARY KEY,
      date TEXT NOT NULL,
      category TEXT NOT NULL,
      amount INTEGER NOT NULL,
      litres REAL,
      receiptUse TEXT,
      note TEXT,
      createdAt INTEGER NOT NULL,
      changedAt INTEGER NOT NULL
    ) STRICT`,
    'CREATE INDEX expensesByDate ON expenses (date)',
    `CREATE TABLE tombstones (
      tableName TEXT NOT NULL,
      recordKey TEXT NOT NULL,
      unit TEXT NOT NULL,
      changedAt INTEGER NOT NULL,
      PRIMARY KEY (tableName, recordKey)
    ) STRICT`,
    'CREATE INDEX tombstonesByUnit ON tombstones (unit)',
    'CREATE TABLE changedUnits (unit TEXT PRIMARY KEY, changeCount INTEGER NOT NULL) STRICT',
    'CREATE TABLE deviceValues (name TEXT PRIMARY KEY, json TEXT NOT NULL) STRICT',
  ],
];

export class NewerDatabaseError extends Error {}

export function migrateDatabase(connection: Connection): void {
  const version = connection.execute<{ user_version: number }>('PRAGMA user_version')[0]?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new NewerDatabaseError(
      `Database version ${version} exceeds supported version ${MIGRATIONS.length}`,
    );
  }
  if (version === MIGRATIONS.length) return;

  connection.runTransaction(() => {
    for (const statement of MIGRATIONS.slice(version).flat()) connection.execute(statement);
    connection.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
