import { once } from 'node:events';
import { startMetro } from './expo-cli';
import { startDevHost } from './host/start-dev-host';
import { type DevServer, startDevServer } from './server/start-dev-server';

const METRO_PORT = 8081;
const SERVER_PORT = 8082;

async function startServerIfConfigured(): Promise<DevServer | null> {
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) {
    console.log(
      'DATABASE_URL is not set, so the server is off: accounts, payments and backups stay in the browser.',
    );
    return null;
  }
  const server = await startDevServer({ databaseUrl, port: SERVER_PORT });
  console.log(`Server: ${server.serverUrl} (mail at ${server.mailboxUrl})`);
  return server;
}

const server = await startServerIfConfigured();
const devHost = await startDevHost({ backend: server, environment: process.env });
const metro = startMetro(METRO_PORT, devHost.url);
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => metro.kill());
const [exitCode] = await once(metro, 'exit');
await Promise.all([devHost.close(), server?.close()]);
process.exit(exitCode ?? 0);
