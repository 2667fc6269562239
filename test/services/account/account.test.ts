import { expect } from 'vitest';
import {
  DRIVER_EMAIL,
  enterForeground,
  flushPromises,
  holdNextReply,
  signIn,
  startBackedUpApp,
  startRestoredApp,
} from '../../support/account';
import { test } from '../../support/account-test';
import { restartApp, startApp } from '../../support/app';
import { startPlannedApp } from '../../support/driver';

test('the session survives a restart', async ({ server }) => {
  const app = restartApp(await startBackedUpApp(server, 1));
  await flushPromises();

  expect(app.account.getEmail()).toBe(DRIVER_EMAIL);
});

test('the token is in the secret store and not in the database', async ({ server }) => {
  const { ports } = await startBackedUpApp(server, 1);
  const [{ token }] = server.findAccount().sessions;

  expect([...ports.secretStore.secrets.values()].join()).toContain(token);
  expect(Buffer.from(ports.database.exportFile()).includes(token)).toBe(false);
});

test('a wrong code leaves the driver signed out', async ({ server }) => {
  const { account } = startApp(server.ports);
  await account.requestCode(DRIVER_EMAIL);

  expect(await account.signIn(DRIVER_EMAIL, 'wrong')).toEqual({ ok: false, error: 'codeIncorrect' });
  expect(account.getEmail()).toBeNull();
});

test('an unreachable server leaves the app usable', async ({ server }) => {
  server.setOffline(true);
  const app = startPlannedApp(server.ports);

  expect(await app.account.requestCode(DRIVER_EMAIL)).toEqual({ ok: false, error: 'unreachable' });
  expect(await app.session.startSession()).toBe('started');
});

test('an unreachable server does not sign the driver out', async ({ server }) => {
  const app = await startBackedUpApp(server, 1);
  server.setOffline(true);
  await enterForeground(app);

  expect(app.account.getEmail()).toBe(DRIVER_EMAIL);
});

test('signing out revokes the token and keeps the records', async ({ server }) => {
  const app = await startBackedUpApp(server, 2);
  await app.account.signOut();

  expect(server.findAccount().sessions).toEqual([]);
  expect(app.ports.secretStore.secrets.size).toBe(0);
  expect(app.days.listRecordedDates()).toHaveLength(2);
});

test('signing out works offline', async ({ server }) => {
  const app = await startBackedUpApp(server, 1);
  server.setOffline(true);
  await app.account.signOut();

  expect(app.account.getEmail()).toBeNull();
});

test('a new phone can sign a lost phone out', async ({ server }) => {
  const lostPhone = await startBackedUpApp(server, 1);
  const newPhone = await startRestoredApp(server);
  await newPhone.account.signOutOtherPhones();
  for (const phone of [lostPhone, newPhone]) await enterForeground(phone);

  expect(lostPhone.account.getEmail()).toBeNull();
  expect(newPhone.account.getEmail()).toBe(DRIVER_EMAIL);
});

test('a revoked token signs the driver out and tells him', async ({ server }) => {
  const app = await startBackedUpApp(server, 1);
  server.findAccount().sessions = [];
  await enterForeground(app);

  expect(app.ports.secretStore.secrets.size).toBe(0);
  expect(app.account.wasSessionRevoked()).toBe(true);
});

test('a late refusal of the previous token leaves the new session alone', async ({ server }) => {
  const app = await startBackedUpApp(server, 1);
  server.findAccount().sessions = [];
  const releaseReply = holdNextReply(server.ports.billing, 'getStatus');
  await enterForeground(app);
  await signIn(app, server);
  await releaseReply();

  expect(app.account.getEmail()).toBe(DRIVER_EMAIL);
});

test('an unreadable stored session counts as signed out', async ({ server }) => {
  const app = await startBackedUpApp(server, 1);
  const { secrets } = app.ports.secretStore;
  for (const key of secrets.keys()) secrets.set(key, '{"token":');

  expect(await restartApp(app).account.isSignedIn()).toBe(false);
});

test('a phone without a browser says so', async ({ server }) => {
  const app = startApp(server.ports);
  app.ports.device.openUrl = () => Promise.reject(new Error('No Activity found to handle Intent'));

  expect(await app.account.openPrivacyPage()).toEqual({ ok: false, error: 'browserUnavailable' });
});
