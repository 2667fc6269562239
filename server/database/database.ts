import pg from 'pg';
import type { Logger } from 'pino';
import { ApiError } from '../http/api-error';

export interface Queryable {
  /** `sql` must be a constant: each distinct text becomes a prepared statement. */
  query<Row>(sql: string, values?: unknown[]): Promise<Row[]>;
}

export const CONNECTION_TIMEOUT_MS = 5_000;

const POOL_OPTIONS = {
  max: 10,
  connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  statement_timeout: 20_000,
  // Ends the wait on a dead connection, where PostgreSQL cannot report its own timeout.
  query_timeout: 25_000,
} satisfies pg.PoolConfig;

/** SQLSTATE prefixes: connection, read-only standby, login, missing database, resources, state, shutdown. */
const OUTAGE_SQLSTATE_PATTERN = /^(08|25006|28|3D|53|55|57)/;

/** Rethrows an outage as `databaseUnavailable`, and an error in a statement unchanged. */
export function rethrowDatabaseError(error: unknown): never {
  if (error instanceof pg.DatabaseError && !OUTAGE_SQLSTATE_PATTERN.test(error.code ?? '')) throw error;
  throw new ApiError('databaseUnavailable', 'The database is unavailable.', { cause: error });
}

const statementNames = new Map<string, string>();

function getStatementName(sql: string): string {
  const name = statementNames.get(sql) ?? `statement_${statementNames.size}`;
  statementNames.set(sql, name);
  return name;
}

async function runQuery<Row>(
  client: pg.Pool | pg.PoolClient,
  sql: string,
  values?: unknown[],
): Promise<Row[]> {
  const name = getStatementName(sql);
  const result = await client.query({ name, text: sql, values }).catch(rethrowDatabaseError);
  return result.rows;
}

/** A connection pool that reconnects after an outage. */
export class Database implements Queryable {
  readonly pool: pg.Pool;

  constructor(url: string, logger: Logger) {
    this.pool = new pg.Pool({ connectionString: url, ...POOL_OPTIONS });
    // An `error` event without a listener ends the process. The pool repeats those of idle connections.
    this.pool.on('error', () => undefined);
    this.pool.on('connect', (client) => {
      client.on('error', (error) => logger.warn({ err: error }, 'database connection lost'));
    });
  }

  query<Row>(sql: string, values?: unknown[]): Promise<Row[]> {
    return runQuery(this.pool, sql, values);
  }

  async runTransaction<Value>(operation: (transaction: Queryable) => Promise<Value>): Promise<Value> {
    const client = await this.pool.connect().catch(rethrowDatabaseError);
    let isConnectionBroken = false;
    try {
      await runQuery(client, 'BEGIN');
      const value = await operation({ query: (sql, values) => runQuery(client, sql, values) });
      await runQuery(client, 'COMMIT');
      return value;
    } catch (error) {
      await client.query('ROLLBACK').catch(() => {
        isConnectionBroken = true;
      });
      throw error;
    } finally {
      client.release(isConnectionBroken);
    }
  }

  close(): Promise<void> {
    return this.pool.end();
  }
}
