import { describe, expect, vi } from 'vitest';
import { MS_PER_MINUTE } from '../../../src/domain/units';
import {
  DRIVER_EMAIL,
  enterForeground,
  flushPromises,
  holdNextReply,
  paySubscription,
  type SharedServer,
  signIn,
  startBackedUpApp,
} from '../../support/account';
import { test } from '../../support/account-test';
import { restartApp, type TestApp } from '../../support/app';
import { addExpense, receiveOffer, startCapturingApp, startPlannedApp } from '../../support/driver';
import { listStoredData } from '../../support/stored-data';

async function deleteAllData({ deletion }: TestApp): Promise<void> {
  await deletion.deleteAllData();
  await flushPromises();
}

test('nothing stays on the phone or on the server', async ({ server }) => {
  const app = await startBackedUpApp(server, 2);
  await paySubscription(app, server);
  await app.ports.fileExporter.shareCsv('rinde.csv', 'net');
  await deleteAllData(app);

  expect(listStoredData(app)).toEqual([]);
  expect(server.findAccount()).toBeUndefined();
});

test('capture stops and waiting offers are dropped', async ({ server }) => {
  const app = await startCapturingApp(server.ports);
  await signIn(app, server);
  receiveOffer(app);
  receiveOffer(app, { fare: 120 });
  await deleteAllData(app);
  app.ports.offerReader.emitSignal({ code: 'tick' });

  expect(app.session.getState()).toBe('idle');
  expect(app.offers.listWaitingOffers()).toEqual([]);
  expect(listStoredData(app)).toEqual([]);
});

describe('a reply that arrives afterwards writes nothing', () => {
  test.for([
    ['backups', 'pullPage'],
    ['backups', 'pushUnits'],
    ['billing', 'getStatus'],
    ['accounts', 'mergeTrialDates'],
  ])('%s.%s', async ([portName, methodName], { server }) => {
    await startBackedUpApp(server, 2);
    const app = startPlannedApp(server.ports);
    const releaseReply = holdNextReply(server.ports[portName], methodName);
    await signIn(app, server);
    await deleteAllData(app);
    await releaseReply();

    expect(listStoredData(app)).toEqual([]);
  });

  test('accounts.verifyCode', async ({ server }) => {
    const app = startPlannedApp(server.ports);
    await app.account.requestCode(DRIVER_EMAIL);
    const releaseReply = holdNextReply(server.ports.accounts, 'verifyCode');
    void app.account.signIn(DRIVER_EMAIL, server.state.codesByEmail[DRIVER_EMAIL].code);
    await deleteAllData(app);
    await releaseReply();

    expect(listStoredData(app)).toEqual([]);
  });
});

describe('offline', () => {
  async function deleteOffline(server: SharedServer): Promise<TestApp> {
    const app = await startBackedUpApp(server, 2);
    server.setOffline(true);
    await deleteAllData(app);
    server.setOffline(false);
    return app;
  }

  test('the phone is wiped at once, except for the token', async ({ server }) => {
    const app = await deleteOffline(server);

    expect(listStoredData(app)).toEqual(['pendingDeletionToken']);
    const tokens = server.findAccount().sessions.map(({ token }) => token);
    expect([...app.ports.secretStore.secrets.values()]).toEqual(tokens);
    expect(app.account.isDeletionPending()).toBe(true);
  });

  test('the account is deleted at the next launch', async ({ server }) => {
    const app = restartApp(await deleteOffline(server));
    await flushPromises();

    expect(server.findAccount()).toBeUndefined();
    expect(listStoredData(app)).toEqual([]);
  });

  test('the account is deleted when the connection returns with the app open', async ({ server }) => {
    await deleteOffline(server);
    await vi.advanceTimersByTimeAsync(MS_PER_MINUTE);

    expect(server.findAccount()).toBeUndefined();
  });

  test('an account that is already gone ends the retries', async ({ server }) => {
    const app = await deleteOffline(server);
    delete server.state.accountsByEmail[DRIVER_EMAIL];
    await enterForeground(app);

    expect(listStoredData(app)).toEqual([]);
    expect(app.account.isDeletionPending()).toBe(false);
  });

  test('signing in again gives a fresh account, which the old request never deletes', async ({ server }) => {
    const app = await deleteOffline(server);
    await signIn(app, server);
    const { date } = addExpense(app, 'toll', 10);
    await enterForeground(app);

    expect(server.findAccount().backup.units.map(({ key }) => key)).toEqual([date]);
  });
});
