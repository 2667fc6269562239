import type { Logger } from 'pino';
import { Database } from './database';

/**
 * Mutual exclusion across copies of the server. A lock occupies a connection while its holder waits for the
 * payment provider, so locks have a pool of their own and a slow provider cannot starve other requests.
 */
export class AdvisoryLocks {
  private readonly database: Database;

  constructor(databaseUrl: string, logger: Logger) {
    this.database = new Database(databaseUrl, logger);
  }

  /** Not reentrant. */
  runExclusively<Value>(key: string, operation: () => Promise<Value>): Promise<Value> {
    return this.database.runTransaction(async (transaction) => {
      await transaction.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [key]);
      return operation();
    });
  }

  close(): Promise<void> {
    return this.database.close();
  }
}
