import { once } from 'node:events';
import getPort from 'get-port';
import { startMetro } from './expo-cli';
import { precompileCore } from './host/serve-core';
import { startDevHost } from './host/start-dev-host';
import { type DevServer, startDevServer } from './server/start-dev-server';

const METRO_PORT = 8081;
const SERVER_PORT = 8082;

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

async function startServerIfConfigured(): Promise<DevServer | null> {
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) {
    console.log(
      'DATABASE_URL is not set, so the server is off: accounts, payments and backups stay in the browser.',
    );
    return null;
  }
  try {
    const server = await startDevServer({ databaseUrl, port: await getPort({ port: SERVER_PORT }) });
    console.log(`Server: ${server.serverUrl} (mail at ${server.mailboxUrl})`);
    return server;
  } catch (error) {
    const reason = error instanceof AggregateError ? error.errors.join(', ') : error;
    return exitWithError(`The server did not start. Check DATABASE_URL, or unset it.\n${reason}`);
  }
}

const server = await startServerIfConfigured();
const devHost = await startDevHost({ backend: server, environment: process.env });
const metroPort = await getPort({ port: METRO_PORT });
if (metroPort !== METRO_PORT) console.log(`Port ${METRO_PORT} is in use.`);
console.log(`Test drive: http://localhost:${metroPort} (the first load takes about a minute)`);

const metro = startMetro(metroPort, devHost.url);
void precompileCore();
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => metro.kill());
const [exitCode] = await once(metro, 'exit');
await Promise.all([devHost.close(), server?.close()]);
process.exit(exitCode ?? 0);
