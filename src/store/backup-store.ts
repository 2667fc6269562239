import { SETTINGS_UNIT_KEY } from '../../contract/backups';
import type { DayPlan } from '../domain/day-plan';
import type { Expense } from '../domain/expense';
import type { FuelPrice } from '../domain/fuel';
import type { Session } from '../domain/session';
import type { Trip } from '../domain/trip';
import type { Vehicle } from '../domain/vehicle';
import { type BackupTable, createBackupTable, type Stamped } from './backup-table';
import { createChangedUnits } from './changed-units';
import type { Connection } from './connection';
import {
  EXPENSES_TABLE,
  FUEL_PRICES_TABLE,
  PLANS_TABLE,
  PREFERENCES_TABLE,
  type PreferenceRow,
  SESSIONS_TABLE,
  TRIPS_TABLE,
  VEHICLES_TABLE,
} from './table-definitions';

interface RowsByTable {
  preferences: PreferenceRow;
  vehicles: Vehicle;
  fuelPrices: FuelPrice;
  plans: DayPlan;
  sessions: Session;
  trips: Trip;
  expenses: Expense;
}

type TableName = keyof RowsByTable;
type UnitRecords = { [Name in TableName]?: Stamped<RowsByTable[Name]>[] };

export const SETTINGS_TABLE_NAMES = ['preferences', 'vehicles', 'fuelPrices'] as const;
export const DAY_TABLE_NAMES = ['plans', 'sessions', 'trips', 'expenses'] as const;

interface Tombstone {
  tableName: TableName;
  recordKey: string;
  changedAt: number;
}

/** The records of one backup unit: a day, or the settings. */
export type UnitContent = UnitRecords & { tombstones: Tombstone[] };

export function createBackupStore(connection: Connection) {
  const changedUnits = createChangedUnits(connection);
  const { markUnitChanged } = changedUnits;
  const tables: { [Name in TableName]: BackupTable<RowsByTable[Name]> } = {
    preferences: createBackupTable(connection, PREFERENCES_TABLE, markUnitChanged),
    vehicles: createBackupTable(connection, VEHICLES_TABLE, markUnitChanged),
    fuelPrices: createBackupTable(connection, FUEL_PRICES_TABLE, markUnitChanged),
    plans: createBackupTable(connection, PLANS_TABLE, markUnitChanged),
    sessions: createBackupTable(connection, SESSIONS_TABLE, markUnitChanged),
    trips: createBackupTable(connection, TRIPS_TABLE, markUnitChanged),
    expenses: createBackupTable(connection, EXPENSES_TABLE, markUnitChanged),
  };

  function readUnit(unit: string): UnitContent {
    const tableNames = unit === SETTINGS_UNIT_KEY ? SETTINGS_TABLE_NAMES : DAY_TABLE_NAMES;
    const records = Object.fromEntries(tableNames.map((name) => [name, tables[name].listRows(unit)]));
    const tombstones = connection.execute<Tombstone>(
      'SELECT tableName, recordKey, changedAt FROM tombstones WHERE unit = ?',
      [unit],
    );
    return { ...records, tombstones };
  }

  function mergeRows<Name extends TableName>(name: Name, records: UnitRecords): void {
    for (const row of records[name] ?? []) tables[name].mergeRow(row);
  }

  /** A record that `content` lacks stays: only a tombstone deletes. */
  function mergeUnit(unit: string, content: UnitContent): void {
    connection.runTransaction(() => {
      for (const name of [...SETTINGS_TABLE_NAMES, ...DAY_TABLE_NAMES]) mergeRows(name, content);
      for (const { tableName, recordKey, changedAt } of content.tombstones) {
        tables[tableName].mergeTombstone(recordKey, unit, changedAt);
      }
    });
  }

  /** Every unit that has a record or a tombstone on this phone. */
  function listUnits(): string[] {
    const selects = [
      'SELECT unit FROM tombstones',
      ...SETTINGS_TABLE_NAMES.map((name) => `SELECT '${SETTINGS_UNIT_KEY}' FROM ${name}`),
      ...DAY_TABLE_NAMES.map((name) => `SELECT date FROM ${name}`),
    ];
    return connection.execute<{ unit: string }>(selects.join(' UNION ')).map((row) => row.unit);
  }

  return { ...changedUnits, readUnit, mergeUnit, listUnits };
}

export type BackupStore = ReturnType<typeof createBackupStore>;
