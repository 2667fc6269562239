import type { SqlValue } from '../../src/ports/database';
import type { SqlJsDatabase } from './sql-js-database';

const WRITE_STATEMENT = /^\s*(INSERT|UPDATE|DELETE|CREATE|COMMIT|PRAGMA user_version =)/;

/** Wraps real SQLite, to end the process at a chosen write or to refuse writes as a full disk does. */
export class FaultyDatabase implements SqlJsDatabase {
  writeCount = 0;
  isKilled = false;
  isDiskFull = false;

  private killWriteIndex = Number.POSITIVE_INFINITY;

  constructor(private readonly database: SqlJsDatabase) {}

  /** Lets `writeCount` more writes through. Every statement after those throws. */
  killAfterWrites(writeCount: number) {
    this.killWriteIndex = this.writeCount + writeCount;
  }

  execute<Row>(sql: string, parameters?: readonly SqlValue[]): Row[] {
    const isWrite = WRITE_STATEMENT.test(sql);
    if (isWrite && this.isDiskFull) throw new Error('SQLITE_FULL: database or disk is full');
    if (isWrite) this.countWrite();
    // ROLLBACK still runs after the kill: it stands for SQLite discarding the open transaction on recovery.
    if (sql !== 'ROLLBACK') this.assertAlive();
    return this.database.execute(sql, parameters);
  }

  deleteFile() {
    this.countWrite();
    this.assertAlive();
    this.database.deleteFile();
    this.isDiskFull = false;
  }

  exportFile() {
    return this.database.exportFile();
  }

  private countWrite() {
    if (this.writeCount >= this.killWriteIndex) this.isKilled = true;
    this.writeCount += 1;
  }

  private assertAlive() {
    if (this.isKilled) throw new Error(`Process killed at write ${this.killWriteIndex}`);
  }
}
