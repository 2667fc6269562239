import cors from '@fastify/cors';
import getPort from 'get-port';
import type { Database } from '../../server/database/database';
import { startJobs } from '../../server/jobs';
import { createLogger } from '../../server/logger';
import { createServer } from '../../server/server';
import { parseSettings } from '../../server/settings';
import { MercadoPagoStandIn } from '../../test/stand-ins/mercado-pago/stand-in';
import { createServerEnvironment } from '../../test/stand-ins/server-environment';
import { SmtpMailbox } from '../../test/stand-ins/smtp-mailbox';
import { MAILBOX_PATH, registerMailboxPage } from './mailbox-page';

const HOST = '127.0.0.1';

export interface DevServer {
  serverUrl: string;
  /** A page that shows the mail sent. `/messages` below it returns the same as JSON. */
  mailboxUrl: string;
  close(): Promise<void>;
}

/** The payment stand-in keeps its records in memory, so those of an earlier run can no longer be read. */
async function deleteStandInSubscriptions(database: Database): Promise<void> {
  await database.query('DELETE FROM subscriptions WHERE checkout_url LIKE $1', [`http://${HOST}:%`]);
}

/** Starts the real server with a loopback mailbox and payment page. `port` 0 picks a free port. */
export async function startDevServer(options: { databaseUrl: string; port: number }): Promise<DevServer> {
  const [mailbox, mercadoPago] = await Promise.all([SmtpMailbox.start(), MercadoPagoStandIn.start()]);
  // The port is needed before listening, because the payment page returns to `PUBLIC_URL`.
  const port = options.port || (await getPort({ host: HOST }));
  const serverUrl = `http://${HOST}:${port}`;
  const settings = parseSettings(
    createServerEnvironment({
      databaseUrl: options.databaseUrl,
      publicUrl: serverUrl,
      smtpUrl: mailbox.url,
      mercadoPagoUrl: mercadoPago.url,
    }),
  );
  if (!settings.ok) throw new Error(settings.error);

  const logger = createLogger().child({}, { level: 'warn' });
  const { app, services } = await createServer(settings.value, logger);
  await deleteStandInSubscriptions(services.database);
  // The browser preview is served from another origin. The phone needs no CORS.
  await app.register(cors, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
    methods: ['GET', 'POST', 'DELETE'],
    exposedHeaders: '*',
  });
  registerMailboxPage(app, mailbox);
  app.addHook('onClose', startJobs(services.jobs, logger));
  await app.listen({ host: HOST, port });

  return {
    serverUrl,
    mailboxUrl: serverUrl + MAILBOX_PATH,
    async close() {
      await app.close();
      await Promise.all([mailbox.close(), mercadoPago.close()]);
    },
  };
}
