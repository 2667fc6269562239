import closeWithGrace from 'close-with-grace';
import { COUNTRY_CODES } from '../src/domain/countries';
import { createFuelJob } from './fuel/refresh';
import { startJobs } from './jobs';
import { createLogger } from './logger';
import { createServer } from './server';
import { parseSettings, type Settings } from './settings';

const SHUTDOWN_TIMEOUT_MS = 25_000;

const logger = createLogger();

async function runServer(settings: Settings): Promise<void> {
  const { app, services } = await createServer(settings, logger);
  const fuelJobs = COUNTRY_CODES.map((country) =>
    createFuelJob(country, services.fuelSnapshots, settings, logger),
  );
  const stopJobs = startJobs([...services.jobs, ...fuelJobs], logger);
  // Close hooks run in reverse order, so the jobs end before the database closes.
  app.addHook('onClose', stopJobs);

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err, signal }) => {
    if (err) logger.fatal({ err }, 'uncaught error');
    logger.info({ signal }, 'server stopping');
    await app.close();
  });
  await app.listen({ host: settings.HOST, port: settings.PORT });
}

const settings = parseSettings(process.env);
if (!settings.ok) {
  console.error(`The server's settings are missing or invalid (see docs/server.md):\n${settings.error}`);
  process.exit(1);
}

await runServer(settings.value).catch((error) => {
  logger.fatal({ err: error }, 'server failed to start');
  process.exit(1);
});
