import type { DateRange, LocalDate } from '../domain/local-date';
import type { Clock } from '../ports/clock';
import { createChangedUnits } from './changed-units';
import type { Connection } from './connection';
import { createStampedTable, type SqlRecord } from './stamped-table';
import type { TableDefinition } from './table-definitions';

export interface RecordTable<Row> {
  findRecord(key: string): Row | null;
  saveRecord(row: Row): void;
  deleteRecord(key: string): void;
}

function createRecordTable<Row extends SqlRecord<Row>>(
  connection: Connection,
  clock: Clock,
  definition: TableDefinition<Row>,
) {
  const { keyColumn, getUnit } = definition;
  const { markUnitChanged } = createChangedUnits(connection);
  const { selectRows, getChangedAt, writeRow, writeTombstone } = createStampedTable(connection, definition);

  const findRecord = (key: string) => selectRows(`WHERE ${keyColumn} = ?`, [key])[0] ?? null;

  // An edit must outrank the version that it replaces, even after the wall clock moved back.
  const createStamp = (key: string) => Math.max(clock.getEpochMs(), getChangedAt(key) + 1);

  function saveRecord(row: Row): void {
    connection.runTransaction(() => {
      const key = String(row[keyColumn]);
      const previousRow = findRecord(key);
      writeRow(row, createStamp(key));
      markUnitChanged(getUnit(row));
      if (previousRow && getUnit(previousRow) !== getUnit(row)) markUnitChanged(getUnit(previousRow));
    });
  }

  /** For a change that the app makes by itself. Its stamp loses to the driver's edit on another phone. */
  function saveAutomaticChange(row: Row): void {
    connection.runTransaction(() => {
      writeRow(row, getChangedAt(String(row[keyColumn])) + 1);
      markUnitChanged(getUnit(row));
    });
  }

  function deleteRecord(key: string): void {
    const row = findRecord(key);
    if (!row) return;
    connection.runTransaction(() => {
      writeTombstone(key, getUnit(row), createStamp(key));
      markUnitChanged(getUnit(row));
    });
  }

  return { selectRows, findRecord, saveRecord, saveAutomaticChange, deleteRecord };
}

export function createSettingsTable<Row extends SqlRecord<Row>>(
  connection: Connection,
  clock: Clock,
  definition: TableDefinition<Row>,
) {
  const { selectRows, ...table } = createRecordTable(connection, clock, definition);
  const { name, keyColumn } = definition;
  return {
    ...table,
    listRecords: () => selectRows(`ORDER BY ${keyColumn}`),
    /** Deletes without a tombstone, so that the backup's version of the record survives a merge. */
    discardRecord(key: string): void {
      connection.runTransaction(() =>
        connection.execute(`DELETE FROM ${name} WHERE ${keyColumn} = ?`, [key]),
      );
    },
  };
}

export function createDatedTable<Row extends SqlRecord<Row> & { date: LocalDate }>(
  connection: Connection,
  clock: Clock,
  definition: TableDefinition<Row>,
) {
  const { selectRows, ...table } = createRecordTable(connection, clock, definition);
  return {
    ...table,
    findLatestRecord: () => selectRows('ORDER BY date DESC LIMIT 1')[0] ?? null,
    listRecords: ({ from, to }: DateRange) => selectRows('WHERE date BETWEEN ? AND ?', [from, to]),
  };
}
