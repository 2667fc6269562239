import type { Database as SqlJsConnection, SqlJsStatic } from 'sql.js';
import type { Database, SqlValue } from '../../src/ports/database';

export interface SqlJsDatabase extends Database {
  /** The database file. Must not be called inside a transaction. */
  exportFile(): Uint8Array;
}

/** Real SQLite, compiled to WebAssembly, for Node and the browser. */
export function createSqlJsDatabase(sqlJs: SqlJsStatic, initialFile?: Uint8Array): SqlJsDatabase {
  let connection: SqlJsConnection = new sqlJs.Database(initialFile);

  return {
    execute<Row>(sql: string, parameters: readonly SqlValue[] = []): Row[] {
      const statement = connection.prepare(sql, [...parameters]);
      try {
        const columnNames = statement.getColumnNames();
        const rows: Row[] = [];
        while (statement.step()) {
          const values = statement.get();
          const row: Record<string, unknown> = {};
          for (const [index, name] of columnNames.entries()) row[name] = values[index];
          rows.push(row as Row);
        }
        return rows;
      } finally {
        statement.free();
      }
    },
    deleteFile() {
      connection.close();
      connection = new sqlJs.Database();
    },
    exportFile: () => connection.export(),
  };
}
