import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { pino } from 'pino';
import { onTestFinished } from 'vitest';
import { Database } from '../../../server/database/database';
import { migrateDatabase } from '../../../server/database/migrate';
import { SnapshotStore } from '../../../server/fuel/snapshot-store';
import { createTestDatabase } from '../../support/test-database';

export const silentLogger = pino({ enabled: false });

/** Creates a database for this test. Each call of the result connects to it as another copy of the server. */
export async function createStoreFactory(): Promise<() => SnapshotStore> {
  const testDatabase = await createTestDatabase();
  onTestFinished(testDatabase.drop);
  await migrateDatabase(testDatabase.url, silentLogger);
  return () => {
    const database = new Database(testDatabase.url, silentLogger);
    onTestFinished(() => database.close());
    return new SnapshotStore(database);
  };
}

/** Returns the URL of a loopback server that lives as long as the test. */
export async function startLoopbackServer(listener: RequestListener): Promise<string> {
  const server = createServer(listener).listen(0, '127.0.0.1');
  onTestFinished(() => server.close().closeAllConnections());
  await once(server, 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}
