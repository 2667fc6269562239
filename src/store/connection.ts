import type { Database } from '../ports/database';

export interface Connection {
  execute: Database['execute'];
  /** Commits, then notifies. `work` must be synchronous; a nested call joins the outer transaction. */
  runTransaction<Value>(work: () => Value): Value;
}

export function createConnection(database: Database, onCommit: () => void): Connection {
  let isInTransaction = false;

  function commitWork<Value>(work: () => Value): Value {
    database.execute('BEGIN IMMEDIATE');
    isInTransaction = true;
    try {
      const value = work();
      database.execute('COMMIT');
      return value;
    } catch (error) {
      rollBackTransaction();
      throw error;
    } finally {
      isInTransaction = false;
    }
  }

  function rollBackTransaction(): void {
    try {
      database.execute('ROLLBACK');
    } catch {
      // After SQLITE_FULL or SQLITE_IOERR, SQLite may already have rolled back.
    }
  }

  return {
    execute: (sql, parameters) => database.execute(sql, parameters),
    runTransaction(work) {
      if (isInTransaction) return work();
      const value = commitWork(work);
      onCommit();
      return value;
    },
  };
}
