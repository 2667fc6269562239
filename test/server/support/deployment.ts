import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeEach, onTestFinished, vi } from 'vitest';
import { ACCOUNT_ENDPOINTS } from '../../../contract/accounts';
import { createLogger } from '../../../server/logger';
import { createServer, type Server } from '../../../server/server';
import { parseSettings } from '../../../server/settings';
import { MercadoPagoStandIn } from '../../stand-ins/mercado-pago/stand-in';
import { createServerEnvironment } from '../../stand-ins/server-environment';
import { SmtpMailbox } from '../../stand-ins/smtp-mailbox';
import { createTestDatabase } from '../../support/test-database';
import { ApiClient } from './api-client';

export const START_MS = Date.parse('2027-03-10T18:00:00Z');

export type Driver = ApiClient & { email: string; userId: string };
export type Deployment = Awaited<ReturnType<typeof startDeployment>>;

export function createEmail(): string {
  return `driver-${randomUUID()}@mail.example`;
}

export function advanceClock(durationMs: number): void {
  vi.setSystemTime(Date.now() + durationMs);
}

export function runInParallel<Value>(
  count: number,
  operation: (index: number) => Promise<Value>,
): Promise<Value[]> {
  return Promise.all(Array.from({ length: count }, (_, index) => operation(index)));
}

async function startServer(environment: Record<string, string>, logLines: string[]): Promise<Server> {
  const settings = parseSettings(environment);
  if (!settings.ok) throw new Error(settings.error);
  const server = await createServer(settings.value, createLogger({ write: (line) => logLines.push(line) }));
  await server.app.listen({ host: '127.0.0.1', port: 0 });
  return server;
}

/** The real server on its own database, with stand-ins, for one test file. Each test starts at `START_MS`. */
export async function startDeployment() {
  const [testDatabase, mailbox, mercadoPago] = await Promise.all([
    createTestDatabase(),
    SmtpMailbox.start(),
    MercadoPagoStandIn.start(),
  ]);
  const environment = createServerEnvironment({
    databaseUrl: testDatabase.url,
    publicUrl: 'https://rinde.example',
    smtpUrl: mailbox.url,
    mercadoPagoUrl: mercadoPago.url,
  });
  // A reply that a test holds back must not time out on a loaded machine.
  environment.MERCADO_PAGO_TIMEOUT_MS = '60000';
  const logLines: string[] = [];
  const { app, services } = await startServer(environment, logLines).catch(async (error) => {
    await testDatabase.drop();
    throw error;
  });
  const url = app.listeningOrigin;

  beforeEach(() => {
    vi.setSystemTime(START_MS);
  });
  afterEach(() => {
    vi.useRealTimers();
    mailbox.isAvailable = true;
    mailbox.isAcceptingMail = true;
    mercadoPago.isAvailable = true;
  });
  afterAll(async () => {
    await app.close();
    await Promise.all([testDatabase.drop(), mailbox.close(), mercadoPago.close()]);
  });

  async function requestCode(email: string): Promise<string> {
    await new ApiClient(url).callEndpoint(ACCOUNT_ENDPOINTS.requestCode, { email, language: 'es' });
    return mailbox.findLatestMessage(email)?.code ?? '';
  }

  async function signIn(email = createEmail()): Promise<Driver> {
    const code = await requestCode(email);
    const { token, userId } = await new ApiClient(url).callEndpoint(ACCOUNT_ENDPOINTS.verifyCode, {
      email,
      code,
    });
    return Object.assign(new ApiClient(url, token), { email, userId });
  }

  /** Starts another copy on the same database, until the test ends, and returns its URL. */
  async function startCopy(overrides: Record<string, string> = {}): Promise<string> {
    const copy = await startServer({ ...environment, ...overrides }, logLines);
    onTestFinished(() => copy.app.close());
    return copy.app.listeningOrigin;
  }

  async function runJobs(): Promise<void> {
    for (const job of services.jobs) await job.run(new AbortController().signal);
  }

  /** Every row of every table, as text. */
  async function dumpDatabase(): Promise<string> {
    return JSON.stringify(await services.database.query("SELECT schema_to_xml('public', true, false, '')"));
  }

  /** Resolves once `queryCount` queries are waiting for a lock. */
  async function waitForBlockedQueries(queryCount: number): Promise<void> {
    const sql =
      "SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
    await vi.waitUntil(async () => (await services.database.query(sql)).length >= queryCount, {
      timeout: 15_000,
    });
  }

  const resources = {
    url,
    environment,
    testDatabase,
    database: services.database,
    mailbox,
    mercadoPago,
    logLines,
  };
  return { ...resources, requestCode, signIn, startCopy, runJobs, dumpDatabase, waitForBlockedQueries };
}
