import { SETTINGS_UNIT_KEY } from '../../contract/backups';
import type { DayPlan } from '../domain/day-plan';
import type { Expense } from '../domain/expense';
import type { FuelPrice } from '../domain/fuel';
import type { LocalDate } from '../domain/local-date';
import type { Session } from '../domain/session';
import type { Trip } from '../domain/trip';
import type { Vehicle } from '../domain/vehicle';

/** A table whose records are backed up. Each also has a `changedAt` column. */
export interface TableDefinition<Row> {
  name: string;
  keyColumn: keyof Row & string;
  columns: readonly (keyof Row & string)[];
  /** The backup unit that holds the record: its date, or `SETTINGS_UNIT_KEY`. */
  getUnit(row: Row): string;
  /** In a merge, the version with the higher precedence wins, whatever the stamps. */
  getPrecedence?(row: Row): number;
}

export interface PreferenceRow {
  name: string;
  json: string;
}

const getSettingsUnit = () => SETTINGS_UNIT_KEY;
const getDateUnit = (row: { date: LocalDate }) => row.date;

export const PREFERENCES_TABLE: TableDefinition<PreferenceRow> = {
  name: 'preferences',
  keyColumn: 'name',
  columns: ['name', 'json'],
  getUnit: getSettingsUnit,
};

export const VEHICLES_TABLE: TableDefinition<Vehicle> = {
  name: 'vehicles',
  keyColumn: 'type',
  columns: ['type', 'kmPerLitre', 'fuelType'],
  getUnit: getSettingsUnit,
};

export const FUEL_PRICES_TABLE: TableDefinition<FuelPrice> = {
  name: 'fuelPrices',
  keyColumn: 'fuelType',
  columns: ['fuelType', 'pricePerLitre', 'source', 'stationId', 'stationName', 'priceDate', 'fetchedAt'],
  getUnit: getSettingsUnit,
};

export const PLANS_TABLE: TableDefinition<DayPlan> = {
  name: 'plans',
  keyColumn: 'date',
  columns: [
    'date',
    'goalNet',
    'plannedHours',
    'vehicleType',
    'kmPerLitre',
    'pricePerLitre',
    'fixedCost',
    'actualPayout',
    'actualDistanceMetres',
    'closedAt',
    'actualsEntryCount',
  ],
  getUnit: getDateUnit,
  getPrecedence: (plan) => plan.actualsEntryCount,
};

export const SESSIONS_TABLE: TableDefinition<Session> = {
  name: 'sessions',
  keyColumn: 'id',
  columns: ['id', 'date', 'startedAt', 'lastCapturedAt', 'endedAt', 'capturedMs'],
  getUnit: getDateUnit,
};

export const TRIPS_TABLE: TableDefinition<Trip> = {
  name: 'trips',
  keyColumn: 'id',
  columns: [
    'id',
    'date',
    'fare',
    'withheld',
    'finalFare',
    'tip',
    'distanceMetres',
    'durationMin',
    'fuelCost',
    'remainingAfter',
    'verdict',
    'createdAt',
    'cancelledAt',
  ],
  getUnit: getDateUnit,
};

export const EXPENSES_TABLE: TableDefinition<Expense> = {
  name: 'expenses',
  keyColumn: 'id',
  columns: ['id', 'date', 'category', 'amount', 'litres', 'receiptUse', 'note', 'createdAt'],
  getUnit: getDateUnit,
};
