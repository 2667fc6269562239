import { expect, vi } from 'vitest';
import { fail } from '../../src/domain/result';
import { FaultyDatabase } from '../stand-ins/faulty-database';
import { LOCAL_PAGE_UNIT_COUNT } from '../stand-ins/local-server/local-backups';
import {
  createSharedServer,
  dumpRecords,
  flushPromises,
  holdNextReply,
  recordDays,
  signIn,
  startBackedUpApp,
  startRestoredApp,
} from '../support/account';
import { test } from '../support/account-test';
import { createTestDatabase, restartApp, startApp } from '../support/app';

const DAY_COUNT = LOCAL_PAGE_UNIT_COUNT + 2;

test('a restore killed at any write shows only whole days, and finishes at the next launch', async ({
  server,
}) => {
  const oldPhone = await startBackedUpApp(server, DAY_COUNT);
  const visibleDayCounts = new Set<number>();

  for (let writeCount = 0; !visibleDayCounts.has(DAY_COUNT); writeCount += 1) {
    const database = new FaultyDatabase(createTestDatabase());
    const killedApp = startApp({ ...server.ports, database });
    database.killAfterWrites(writeCount);
    await signIn(killedApp, server);

    const app = restartApp(killedApp);
    const visibleDays = app.days.listRecordedDates().map(app.days.getDay);
    visibleDayCounts.add(visibleDays.length);
    for (const day of visibleDays) expect(day.totals).toEqual(oldPhone.days.getDay(day.date).totals);
    await flushPromises();
    expect(dumpRecords(app)).toEqual(dumpRecords(oldPhone));
  }

  expect([...visibleDayCounts]).toEqual([0, LOCAL_PAGE_UNIT_COUNT - 1, DAY_COUNT]);
});

test('an upload killed at any write finishes at the next launch', async () => {
  const uploadedUnitCounts = new Set<number>();

  for (let writeCount = 0, wasKilled = true; wasKilled; writeCount += 1) {
    const server = createSharedServer();
    const database = new FaultyDatabase(createTestDatabase());
    const killedApp = await startBackedUpApp(server, 0, { database });
    recordDays(killedApp, 30);
    const expected = dumpRecords(killedApp);
    database.killAfterWrites(writeCount);
    await killedApp.backup.syncBackup();
    wasKilled = database.isKilled;
    uploadedUnitCounts.add(server.findAccount().backup.units.length);

    restartApp(killedApp);
    await flushPromises();
    expect(dumpRecords(await startRestoredApp(server))).toEqual(expected);
  }

  // The first batch alone, then the settings and every day.
  expect([...uploadedUnitCounts]).toEqual([25, 31]);
});

test('a restore that loses the network says so, and resumes after its last page', async ({ server }) => {
  await startBackedUpApp(server, DAY_COUNT);
  const releaseReply = holdNextReply(server.ports.backups, 'pullPage');
  const app = await startRestoredApp(server);
  server.setOffline(true);
  await releaseReply();
  expect(app.backup.getStatus()).toMatchObject({ isRestoreIncomplete: true, lastFailure: 'unreachable' });

  server.setOffline(false);
  const pullPage = vi.spyOn(server.ports.backups, 'pullPage');
  await app.backup.syncBackup();
  expect(pullPage.mock.calls.map(([, afterRevision]) => afterRevision)).toEqual([LOCAL_PAGE_UNIT_COUNT]);
  expect(app.days.listRecordedDates()).toHaveLength(DAY_COUNT);
});

test('days restored before the settings fix the country', async ({ server }) => {
  const oldPhone = await startBackedUpApp(server, DAY_COUNT);
  oldPhone.settings.savePreferences({ isVibrationEnabled: false });
  await oldPhone.backup.syncBackup();
  const releaseReply = holdNextReply(server.ports.backups, 'pullPage');
  const app = await startRestoredApp(server);
  server.setOffline(true);
  await releaseReply();

  expect(app.settings.isOnboarded()).toBe(false);
  expect(() => app.settings.saveCountry('AR')).toThrow('records exist');
});

test('a restore onto a full disk says so, and finishes once there is room', async ({ server }) => {
  const oldPhone = await startBackedUpApp(server, 2);
  const database = new FaultyDatabase(createTestDatabase());
  const app = startApp({ ...server.ports, database });
  database.isDiskFull = true;
  await signIn(app, server);
  expect(app.backup.getStatus().lastFailure).toBe('storageFailed');

  database.isDiskFull = false;
  await vi.runOnlyPendingTimersAsync();
  expect(dumpRecords(app)).toEqual(dumpRecords(oldPhone));
});

test('an upload whose reply is lost doubles nothing', async ({ server }) => {
  const app = await startBackedUpApp(server, 1);
  recordDays(app, 2);
  const expected = dumpRecords(app);
  const { pushUnits } = server.ports.backups;
  vi.spyOn(server.ports.backups, 'pushUnits').mockImplementationOnce(async (token, push) => {
    await pushUnits(token, push);
    return fail('unreachable');
  });
  await app.backup.syncBackup();
  await app.backup.syncBackup();

  expect(dumpRecords(app)).toEqual(expected);
  expect(dumpRecords(await startRestoredApp(server))).toEqual(expected);
});
