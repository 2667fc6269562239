export type SqlValue = string | number | null;

/**
 * One SQLite connection. It is synchronous so that transactions cannot interleave, and so that
 * saving a trip needs no task queue while the app is in the background.
 */
export interface Database {
  /** Runs one statement, opening the file on first use. Throws SQLite's error. */
  execute<Row>(sql: string, parameters?: readonly SqlValue[]): Row[];
  /** Closes the connection and deletes the file with its journal. The next `execute` creates an empty database. */
  deleteFile(): void;
}
