import { setImmediate } from 'node:timers/promises';
import { sumOfferLegs } from '../../src/domain/offer';
import { MS_PER_DAY } from '../../src/domain/units';
import { createLocalServer, type LocalServer } from '../stand-ins/local-server/local-server';
import { createManualClock } from '../stand-ins/manual-clock';
import { startApp, type TestApp, type TestPorts } from './app';
import {
  addExpense,
  completeOnboarding,
  planDay,
  STANDARD_OFFER,
  startPlannedApp,
  takeOffer,
} from './driver';

export const DRIVER_EMAIL = 'driver@example.com';

const BACKED_UP_TABLES = [
  'preferences',
  'vehicles',
  'fuelPrices',
  'plans',
  'sessions',
  'trips',
  'expenses',
  'tombstones',
];

/** Phones started with the result's `ports` share the server and its clock. */
export function createSharedServer() {
  const clock = createManualClock();
  const server = createLocalServer({ clock });
  return {
    ...server,
    ports: { ...server.ports, clock },
    findAccount: (email = DRIVER_EMAIL) => server.state.accountsByEmail[email],
  };
}

export type SharedServer = ReturnType<typeof createSharedServer>;

/** The stand-ins answer in microtasks, so one turn of the event loop completes all background work. */
export const flushPromises = () => setImmediate();

/** Also waits for the status check and the sync that follow. */
export async function signIn({ account }: TestApp, server: LocalServer, email = DRIVER_EMAIL): Promise<void> {
  await account.requestCode(email);
  const result = await account.signIn(email, server.state.codesByEmail[email]?.code ?? '');
  if (!result.ok) throw new Error(`Sign-in as ${email} failed: ${result.error}`);
  await flushPromises();
}

export async function enterForeground({ ports }: TestApp): Promise<void> {
  ports.device.enterForeground();
  await flushPromises();
}

export async function paySubscription(app: TestApp, server: LocalServer): Promise<void> {
  await app.entitlement.openCheckout(DRIVER_EMAIL);
  server.settlePayments('approved');
  await enterForeground(app);
}

/** The next call reaches the server at once, and its reply waits for the returned function. */
export function holdNextReply<Port>(port: Port, methodName: keyof Port): () => Promise<void> {
  const method = port[methodName] as (...args: unknown[]) => Promise<unknown>;
  let resolveRelease = () => {};
  const release = new Promise<void>((resolve) => {
    resolveRelease = resolve;
  });
  Object.assign(port as object, {
    async [methodName](...args: unknown[]) {
      Object.assign(port as object, { [methodName]: method });
      const reply = await method(...args);
      await release;
      return reply;
    },
  });
  return () => {
    resolveRelease();
    return flushPromises();
  };
}

/** Drives a session with one trip and one expense, and moves on to the same time of the next day. */
export async function driveDay(app: TestApp): Promise<void> {
  planDay(app);
  await app.session.startSession();
  takeOffer(app);
  addExpense(app, 'wash', 50);
  app.session.stopSession();
  app.ports.clock.advanceTime(MS_PER_DAY);
}

/** Like `driveDay`, with two trips typed by hand, which needs no subscription. */
export function recordDays(app: TestApp, dayCount: number): void {
  for (let index = 0; index < dayCount; index += 1) {
    planDay(app);
    addTrip(app);
    addTrip(app);
    addExpense(app, 'wash', 50);
    app.ports.clock.advanceTime(MS_PER_DAY);
  }
}

/** Returns the trip's id. */
export function addTrip({ trips, days }: TestApp): string {
  const offer = trips.judgeTrip(days.getCurrentDate(), sumOfferLegs(STANDARD_OFFER));
  trips.recordTrip(offer);
  return offer.id;
}

/** Every backed-up row with its change stamp, read without the backup's own code. */
export function dumpRecords({ ports }: TestApp): Record<string, Record<string, unknown>[]> {
  return Object.fromEntries(
    BACKED_UP_TABLES.map((name) => [name, ports.database.execute(`SELECT * FROM ${name} ORDER BY 1, 2`)]),
  );
}

/** Returns a signed-in phone whose `dayCount` days are on the server. */
export async function startBackedUpApp(
  server: SharedServer,
  dayCount: number,
  ports: Partial<TestPorts> = {},
): Promise<TestApp> {
  const app = startApp({ ...server.ports, ...ports });
  completeOnboarding(app);
  recordDays(app, dayCount);
  await signIn(app, server);
  return app;
}

/** Returns a phone that drove on two dates and has planned a third. */
export async function startAppAfterTrial(ports: Partial<TestPorts> = {}): Promise<TestApp> {
  const app = startPlannedApp(ports);
  await driveDay(app);
  await driveDay(app);
  planDay(app);
  return app;
}

/** Returns a fresh install that has signed in. */
export async function startRestoredApp(server: SharedServer): Promise<TestApp> {
  const app = startApp(server.ports);
  await signIn(app, server);
  return app;
}
