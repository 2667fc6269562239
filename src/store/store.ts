import type { LocalDate } from '../domain/local-date';
import type { Clock } from '../ports/clock';
import type { Database } from '../ports/database';
import { createChangeNotifier } from './change-notifier';
import { createConnection } from './connection';
import { createDeviceValue } from './device-value';
import { migrateDatabase } from './migrations';
import { createDatedTable, createSettingsTable } from './record-table';
import {
  EXPENSES_TABLE,
  FUEL_PRICES_TABLE,
  PLANS_TABLE,
  PREFERENCES_TABLE,
  SESSIONS_TABLE,
  TRIPS_TABLE,
  VEHICLES_TABLE,
} from './table-definitions';

/** Throws if the database is unreadable or newer than this release, and leaves the file unchanged. */
export function openStore(database: Database, clock: Clock) {
  const changes = createChangeNotifier();
  const connection = createConnection(database, changes.notifyListeners);

  function prepareDatabase(): void {
    database.execute('PRAGMA journal_mode = WAL');
    // FULL makes a confirmed trip survive a battery that dies right after the commit.
    database.execute('PRAGMA synchronous = FULL');
    migrateDatabase(connection);
  }

  prepareDatabase();

  return {
    changes,
    connection,
    runTransaction: connection.runTransaction,
    preferences: createSettingsTable(connection, clock, PREFERENCES_TABLE),
    vehicles: createSettingsTable(connection, clock, VEHICLES_TABLE),
    fuelPrices: createSettingsTable(connection, clock, FUEL_PRICES_TABLE),
    plans: createDatedTable(connection, clock, PLANS_TABLE),
    sessions: createDatedTable(connection, clock, SESSIONS_TABLE),
    trips: createDatedTable(connection, clock, TRIPS_TABLE),
    expenses: createDatedTable(connection, clock, EXPENSES_TABLE),
    createDeviceValue: <Value>(name: string) => createDeviceValue<Value>(connection, name),

    /** Dates that have a plan or an expense, newest first. SQLite reads a negative limit as no limit. */
    listRecordedDates(limit = -1): LocalDate[] {
      const sql = 'SELECT date FROM plans UNION SELECT date FROM expenses ORDER BY date DESC LIMIT ?';
      return connection.execute<{ date: LocalDate }>(sql, [limit]).map((row) => row.date);
    },

    eraseDatabase(): void {
      database.deleteFile();
      prepareDatabase();
    },
  };
}

export type Store = ReturnType<typeof openStore>;
