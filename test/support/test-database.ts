import { randomUUID } from 'node:crypto';
import pg from 'pg';

export interface TestDatabase {
  url: string;
  /** False drops every connection and refuses new ones, as an outage does. */
  setAvailable(isAvailable: boolean): Promise<void>;
  drop(): Promise<void>;
}

async function runStatements(databaseUrl: string, statements: string[]): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    for (const statement of statements) await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates an empty database beside the one in `DATABASE_URL`, which stays untouched. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const adminUrl = process.env.DATABASE_URL;
  if (!adminUrl) throw new Error('DATABASE_URL must name a PostgreSQL role that may create databases.');

  const name = `rinde_test_${randomUUID().replaceAll('-', '')}`;
  await runStatements(adminUrl, [`CREATE DATABASE ${name}`]);
  const url = new URL(adminUrl);
  url.pathname = name;

  return {
    url: url.href,
    setAvailable: (isAvailable) =>
      runStatements(adminUrl, [
        `ALTER DATABASE ${name} ALLOW_CONNECTIONS ${isAvailable}`,
        `SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
         WHERE datname = '${name}' AND usename = current_user AND NOT ${isAvailable}`,
      ]),
    drop: () => runStatements(adminUrl, [`DROP DATABASE ${name} WITH (FORCE)`]),
  };
}
