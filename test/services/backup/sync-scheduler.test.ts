import { expect, vi } from 'vitest';
import { MS_PER_HOUR } from '../../../src/domain/units';
import {
  enterForeground,
  flushPromises,
  type SharedServer,
  signIn,
  startBackedUpApp,
} from '../../support/account';
import { test } from '../../support/account-test';
import { restartApp } from '../../support/app';
import {
  addExpense,
  driveMinutes,
  planDay,
  startCapturingApp,
  startPlannedApp,
  takeOffer,
} from '../../support/driver';

const spyOnSyncs = (server: SharedServer) => vi.spyOn(server.ports.backups, 'pullPage');

test('several edits go up in one sync, three seconds after the first', async ({ server }) => {
  const app = await startBackedUpApp(server, 1);
  const syncs = spyOnSyncs(server);
  addExpense(app, 'toll', 10);
  addExpense(app, 'toll', 20);
  await vi.advanceTimersByTimeAsync(3000);

  expect(syncs).toHaveBeenCalledOnce();
  expect(app.backup.getStatus().hasChanges).toBe(false);
});

test('nothing is scheduled once the backup is up to date', async ({ server }) => {
  await startBackedUpApp(server, 1);

  expect(vi.getTimerCount()).toBe(0);
});

test('nothing is scheduled when signed out', ({ server }) => {
  startPlannedApp(server.ports);

  expect(vi.getTimerCount()).toBe(0);
});

test('trips and ticks wait for the end of the session', async ({ server }) => {
  const app = await startBackedUpApp(server, 1);
  const syncs = spyOnSyncs(server);
  planDay(app);
  await app.session.startSession();
  takeOffer(app);
  driveMinutes(app, 60);
  await vi.advanceTimersByTimeAsync(MS_PER_HOUR);

  expect(syncs).not.toHaveBeenCalled();
});

test('a session that ends in the background is backed up without a timer', async ({ server }) => {
  const app = await startCapturingApp(server.ports);
  await signIn(app, server);
  takeOffer(app);
  app.ports.offerReader.emitSignal({ code: 'stopped' });
  await flushPromises();

  expect(app.backup.getStatus().hasChanges).toBe(false);
});

test('changes left by the previous process go up at launch', async ({ server }) => {
  const app = await startBackedUpApp(server, 1);
  addExpense(app, 'toll', 10);
  const restartedApp = restartApp(app);
  await flushPromises();

  expect(restartedApp.backup.getStatus().hasChanges).toBe(false);
});

test('a sync that failed offline is retried without the driver', async ({ server }) => {
  const app = await startBackedUpApp(server, 1);
  server.setOffline(true);
  addExpense(app, 'toll', 10);
  await vi.advanceTimersByTimeAsync(3000);
  server.setOffline(false);
  await vi.advanceTimersByTimeAsync(30_000);

  expect(app.backup.getStatus()).toMatchObject({ hasChanges: false, lastFailure: null });
});

test('retries slow down to four an hour', async ({ server }) => {
  const app = await startBackedUpApp(server, 1);
  server.setOffline(true);
  await enterForeground(app);
  await vi.advanceTimersByTimeAsync(MS_PER_HOUR);
  const syncs = spyOnSyncs(server);
  await vi.advanceTimersByTimeAsync(MS_PER_HOUR);

  expect(syncs).toHaveBeenCalledTimes(4);
});

test('a refused backup is not retried on a timer', async ({ server }) => {
  const app = await startBackedUpApp(server, 1);
  server.findAccount().backup.country = 'AR';
  await enterForeground(app);
  addExpense(app, 'toll', 10);

  expect(vi.getTimerCount()).toBe(0);
});
