import { SETTINGS_UNIT_KEY } from '../../contract/backups';
import type { Connection } from './connection';
import { createStampedTable, type SqlRecord } from './stamped-table';
import type { TableDefinition } from './table-definitions';

export type Stamped<Row> = Row & { changedAt: number };

/** One state of a record. `row` is null when the record was deleted. */
interface RecordVersion<Row> {
  unit: string;
  changedAt: number;
  row: Row | null;
}

export interface BackupTable<Row> {
  listRows(unit: string): Stamped<Row>[];
  mergeRow(row: Stamped<Row>): void;
  mergeTombstone(key: string, unit: string, changedAt: number): void;
}

/** `onOutdated` receives a unit whose backup holds a superseded version. */
export function createBackupTable<Row extends SqlRecord<Row>>(
  connection: Connection,
  definition: TableDefinition<Row>,
  onOutdated: (unit: string) => void,
): BackupTable<Row> {
  const { execute } = connection;
  const { name, keyColumn, columns, getUnit } = definition;
  const { writeRow, writeTombstone } = createStampedTable(connection, definition);
  const selectSql = `SELECT ${columns.join(', ')}, changedAt FROM ${name}`;

  const toVersion = (row: Stamped<Row>) => ({ unit: getUnit(row), changedAt: row.changedAt, row });

  function findVersion(key: string): RecordVersion<Row> | null {
    const [row] = execute<Stamped<Row>>(`${selectSql} WHERE ${keyColumn} = ?`, [key]);
    if (row) return toVersion(row);
    const [tombstone] = execute<{ unit: string; changedAt: number }>(
      'SELECT unit, changedAt FROM tombstones WHERE tableName = ? AND recordKey = ?',
      [name, key],
    );
    return tombstone ? { ...tombstone, row: null } : null;
  }

  const serializeVersion = ({ unit, row }: RecordVersion<Row>) =>
    JSON.stringify([unit, row && columns.map((column) => row[column])]);

  const getPrecedence = ({ row }: RecordVersion<Row>) => (row && definition.getPrecedence?.(row)) ?? 0;

  /** A total order, so that every phone keeps the same version. */
  function isNewer(first: RecordVersion<Row>, second: RecordVersion<Row>): boolean {
    if (getPrecedence(first) !== getPrecedence(second)) return getPrecedence(first) > getPrecedence(second);
    if (first.changedAt !== second.changedAt) return first.changedAt > second.changedAt;
    if ((first.row === null) !== (second.row === null)) return first.row === null;
    return serializeVersion(first) > serializeVersion(second);
  }

  function mergeVersion(key: string, incoming: RecordVersion<Row>): void {
    const local = findVersion(key);
    if (!local || isNewer(incoming, local)) {
      if (incoming.row) writeRow(incoming.row, incoming.changedAt);
      else writeTombstone(key, incoming.unit, incoming.changedAt);
    } else if (isNewer(local, incoming)) {
      onOutdated(incoming.unit);
    }
  }

  return {
    listRows: (unit) =>
      unit === SETTINGS_UNIT_KEY
        ? execute<Stamped<Row>>(selectSql)
        : execute<Stamped<Row>>(`${selectSql} WHERE date = ?`, [unit]),
    mergeRow: (row) => mergeVersion(String(row[keyColumn]), toVersion(row)),
    mergeTombstone: (key, unit, changedAt) => mergeVersion(key, { unit, changedAt, row: null }),
  };
}
