import { type DB, open } from '@op-engineering/op-sqlite';
import type { Database, SqlValue } from '../ports/database';

export function createOpSqliteDatabase(): Database {
  let connection: DB | null = null;

  function getConnection(): DB {
    connection ??= open({ name: 'rinde.sqlite' });
    return connection;
  }

  return {
    execute: <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
      getConnection().executeSync(sql, [...parameters]).rows as Row[],
    deleteFile() {
      const openConnection = getConnection();
      connection = null;
      // Also closes the connection and removes the -wal, -shm and -journal files.
      openConnection.delete();
    },
  };
}
