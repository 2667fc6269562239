import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';
import { registerAccountRoutes } from './accounts/routes';
import { registerBackupRoutes } from './backups/routes';
import { migrateDatabase } from './database/migrate';
import { registerFuelRoutes } from './fuel/routes';
import { createApp } from './http/create-app';
import { registerPageRoutes } from './pages/routes';
import { createServices, type Services } from './services';
import type { Settings } from './settings';
import { registerSubscriptionRoutes } from './subscriptions/routes';

export interface Server {
  /** Closing it also closes the database connections. */
  app: FastifyInstance;
  services: Services;
}

/** Migrates the database and builds one copy of the server. The caller listens and starts the jobs. */
export async function createServer(settings: Settings, logger: Logger): Promise<Server> {
  const app = await createApp(settings.TRUSTED_PROXIES, logger);
  await migrateDatabase(settings.DATABASE_URL, logger);
  const services = createServices(settings, logger);
  const { database, locks } = services;
  app.addHook('onClose', () => Promise.all([database.close(), locks.close()]));

  app.get('/health', async () => {
    await database.query('SELECT 1');
    return { status: 'ok' };
  });
  registerAccountRoutes(app, services);
  registerSubscriptionRoutes(app, services);
  registerBackupRoutes(app, database);
  registerFuelRoutes(app, services.fuelSnapshots);
  registerPageRoutes(app, services, settings);
  return { app, services };
}
