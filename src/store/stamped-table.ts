import type { SqlValue } from '../ports/database';
import type { Connection } from './connection';
import type { TableDefinition } from './table-definitions';

export type SqlRecord<Row> = Record<keyof Row, SqlValue>;

/** Reads and writes rows with the change stamp that the caller supplies. */
export function createStampedTable<Row extends SqlRecord<Row>>(
  { execute }: Connection,
  definition: TableDefinition<Row>,
) {
  const { name, keyColumn, columns } = definition;
  const selectSql = `SELECT ${columns.join(', ')} FROM ${name}`;
  const upsertSql = `INSERT OR REPLACE INTO ${name} (${columns.join(', ')}, changedAt) VALUES (${'?, '.repeat(columns.length)}?)`;

  return {
    selectRows: (clause: string, parameters: SqlValue[] = []) =>
      execute<Row>(`${selectSql} ${clause}`, parameters),

    /** The stamp of the record or of its tombstone; 0 if neither exists. */
    getChangedAt(key: string): number {
      const [row] = execute<{ changedAt: number }>(
        `SELECT changedAt FROM ${name} WHERE ${keyColumn} = ?
         UNION ALL SELECT changedAt FROM tombstones WHERE tableName = ? AND recordKey = ?`,
        [key, name, key],
      );
      return row?.changedAt ?? 0;
    },

    writeRow(row: Row, changedAt: number): void {
      execute(upsertSql, [...columns.map((column) => row[column]), changedAt]);
      execute('DELETE FROM tombstones WHERE tableName = ? AND recordKey = ?', [name, row[keyColumn]]);
    },

    writeTombstone(key: string, unit: string, changedAt: number): void {
      execute(`DELETE FROM ${name} WHERE ${keyColumn} = ?`, [key]);
      execute('INSERT OR REPLACE INTO tombstones VALUES (?, ?, ?, ?)', [name, key, unit, changedAt]);
    },
  };
}
