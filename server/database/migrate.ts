import { join } from 'node:path';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import type { Logger } from 'pino';
import { CONNECTION_TIMEOUT_MS, rethrowDatabaseError } from './database';

/** Applies pending migrations in one transaction. Copies that start together wait on an advisory lock. */
export async function migrateDatabase(url: string, logger: Logger): Promise<void> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  await client.connect().catch(rethrowDatabaseError);
  try {
    await runner({
      dbClient: client,
      dir: join(import.meta.dirname, '../migrations'),
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      logger,
    });
  } finally {
    await client.end();
  }
}
