import { describe, expect, vi } from 'vitest';
import { BACKUP_LIMITS } from '../../../contract/backups';
import { fromPesos } from '../../../src/domain/money';
import {
  addTrip,
  dumpRecords,
  enterForeground,
  flushPromises,
  holdNextReply,
  recordDays,
  signIn,
  startBackedUpApp,
  startRestoredApp,
} from '../../support/account';
import { test } from '../../support/account-test';
import { startApp, type TestApp } from '../../support/app';
import {
  addExpense,
  completeOnboarding,
  getNetPesos,
  planDay,
  receiveOffer,
  START_DATE,
  startCapturingApp,
} from '../../support/driver';

function recordProgress({ changes, backup }: TestApp): Set<string> {
  const steps = new Set<string>();
  changes.subscribe(() => {
    const progress = backup.getStatus()?.progress;
    if (progress) steps.add(`${progress.direction} ${progress.doneUnitCount}/${progress.totalUnitCount}`);
  });
  return steps;
}

describe('upload', () => {
  test('only the day that changed goes up, in under 100 kB', async ({ server }) => {
    const app = await startBackedUpApp(server, 60);
    planDay(app);
    await app.backup.syncBackup();
    const pushUnits = vi.spyOn(server.ports.backups, 'pushUnits');
    for (let index = 0; index < 40; index += 1) addTrip(app);
    await app.backup.syncBackup();

    const pushes = pushUnits.mock.calls.map(([, push]) => push);
    expect(pushes.flatMap(({ units }) => units.map(({ key }) => key))).toEqual([app.days.getCurrentDate()]);
    expect(JSON.stringify(pushes).length).toBeLessThan(100_000);
  });

  test('the status gives the date of the backup', async ({ server }) => {
    const { backup } = await startBackedUpApp(server, 1);

    expect(backup.getStatus()).toMatchObject({ savedAt: server.ports.clock.getEpochMs(), hasChanges: false });
  });

  test('a change made during the upload goes up afterwards', async ({ server }) => {
    const app = await startBackedUpApp(server, 1);
    addExpense(app, 'toll', 30);
    const releaseReply = holdNextReply(server.ports.backups, 'pushUnits');
    await enterForeground(app);
    addExpense(app, 'toll', 40);
    await releaseReply();
    await app.backup.syncBackup();

    expect(dumpRecords(await startRestoredApp(server))).toEqual(dumpRecords(app));
  });

  test('a sync requested during an upload succeeds only once the later changes are up', async ({
    server,
  }) => {
    const app = await startBackedUpApp(server, 1);
    addExpense(app, 'toll', 30);
    const releaseReply = holdNextReply(server.ports.backups, 'pushUnits');
    await enterForeground(app);
    addExpense(app, 'toll', 40);
    const result = app.backup.syncBackup();
    await flushPromises();
    await releaseReply();

    expect(await result).toEqual({ ok: true, value: null });
    expect(app.backup.getStatus().hasChanges).toBe(false);
  });

  test('another account receives every day', async ({ server }) => {
    const app = await startBackedUpApp(server, 30);
    await app.account.signOut();
    await signIn(app, server, 'other@example.com');

    expect(server.findAccount('other@example.com').backup.units).toHaveLength(31);
  });

  test('signing in again uploads only the day that changed meanwhile', async ({ server }) => {
    const app = await startBackedUpApp(server, 30);
    await app.account.signOut();
    addExpense(app, 'toll', 30, { date: START_DATE });
    const pushUnits = vi.spyOn(server.ports.backups, 'pushUnits');
    await signIn(app, server);

    expect(pushUnits.mock.calls.flatMap(([, push]) => push.units)).toMatchObject([{ key: START_DATE }]);
  });

  test('a server that lost the backup receives every day again', async ({ server }) => {
    const app = await startBackedUpApp(server, 3);
    server.findAccount().backup = { country: null, savedAt: null, revision: 0, units: [] };
    server.findAccount().sessions[0].sentRevision = 0;
    await app.backup.syncBackup();

    expect(dumpRecords(await startRestoredApp(server))).toEqual(dumpRecords(app));
  });

  test('a server restored from a dump receives the lost days, also after another phone has pushed', async ({
    server,
  }) => {
    const app = await startBackedUpApp(server, 1);
    const otherPhone = await startRestoredApp(server);
    const accountDump = structuredClone(server.findAccount());
    recordDays(app, 2);
    await app.backup.syncBackup();
    Object.assign(server.findAccount(), accountDump);
    recordDays(otherPhone, 5);
    await otherPhone.backup.syncBackup();
    await app.backup.syncBackup();

    const newPhone = await startRestoredApp(server);
    expect(newPhone.days.listRecordedDates()).toHaveLength(1 + 2 + 5);
    expect(dumpRecords(newPhone)).toEqual(dumpRecords(app));
  });

  test('the country can still change before the first record', async ({ server }) => {
    const app = await startBackedUpApp(server, 0);
    app.settings.saveCountry('AR');
    addExpense(app, 'toll', 3000);
    await app.backup.syncBackup();

    expect(server.findAccount().backup.country).toBe('AR');
  });

  test('a day over the size limit is refused with that reason, and stays on the phone', async ({
    server,
  }) => {
    const app = await startBackedUpApp(server, 1);
    const note = 'ñ'.repeat(200);
    const expenseCount = BACKUP_LIMITS.maxUnitBytes / Buffer.byteLength(note);
    for (let index = 0; index < expenseCount; index += 1) addExpense(app, 'other', 1, { note });
    await app.backup.syncBackup();

    expect(app.backup.getStatus()).toMatchObject({ lastFailure: 'backupTooLarge', hasChanges: true });
    expect(app.days.getCurrentDay().expenses).toHaveLength(expenseCount);
  });

  test('progress is reported for each batch', async ({ server }) => {
    const app = await startBackedUpApp(server, 0);
    recordDays(app, 59);
    const steps = recordProgress(app);
    await app.backup.syncBackup();

    expect([...steps]).toEqual(['push 0/60', 'push 25/60', 'push 50/60']);
  });
});

describe('restore', () => {
  test('a new phone gets every record and skips onboarding', async ({ server }) => {
    const oldPhone = await startBackedUpApp(server, 35);
    const newPhone = await startRestoredApp(server);

    expect(dumpRecords(newPhone)).toEqual(dumpRecords(oldPhone));
    expect(newPhone.settings.isOnboarded()).toBe(true);
  });

  test('an empty phone leaves the backup unchanged', async ({ server }) => {
    await startBackedUpApp(server, 3);
    const expected = structuredClone(server.findAccount().backup);
    await startRestoredApp(server);

    expect(server.findAccount().backup).toEqual(expected);
  });

  test('progress is reported for each page', async ({ server }) => {
    await startBackedUpApp(server, 24);
    const newPhone = startApp(server.ports);
    const steps = recordProgress(newPhone);
    await signIn(newPhone, server);

    expect([...steps]).toEqual(['pull 10/25', 'pull 20/25']);
  });

  test('a phone with records of the same day merges them under one plan', async ({ server }) => {
    const secondPhone = startApp(server.ports);
    completeOnboarding(secondPhone);
    planDay(secondPhone);
    addTrip(secondPhone);
    await startBackedUpApp(server, 1);
    await signIn(secondPhone, server);

    expect(dumpRecords(secondPhone).plans).toHaveLength(1);
    expect(getNetPesos(secondPhone)).toBe(3 * 76 - 50);
  });

  test("a day planned before signing in is judged with the backup's fixed cost", async ({ server }) => {
    const oldPhone = await startBackedUpApp(server, 1);
    oldPhone.plans.saveDrivingCosts({ fixedCost: fromPesos(400), withheldPercent: 0 });
    await oldPhone.backup.syncBackup();
    const newPhone = await startCapturingApp(server.ports);
    await signIn(newPhone, server);

    // The offer's 182.40 an hour meets the goal's 150, but not the 200 that includes the fixed cost.
    expect(receiveOffer(newPhone).verdict).toBe('red');
  });

  test("a country corrected on a new phone keeps the backup's money settings", async ({ server }) => {
    const oldPhone = await startBackedUpApp(server, 1);
    oldPhone.plans.saveDrivingCosts({ fixedCost: fromPesos(400), withheldPercent: 0 });
    await oldPhone.backup.syncBackup();
    server.ports.clock.advanceTime(1000);
    const newPhone = startApp(server.ports);
    newPhone.settings.saveCountry('AR');
    newPhone.settings.saveManualFuelPrice('regular', fromPesos(2000));
    newPhone.settings.saveCountry('MX');
    await signIn(newPhone, server);

    expect(newPhone.settings.getPreferences().fixedCost).toBe(fromPesos(400));
    expect(newPhone.settings.findFuelPrice('regular').pricePerLitre).toBe(fromPesos(24));
  });

  test('a backup of another country is refused, and both sides stay unchanged', async ({ server }) => {
    await startBackedUpApp(server, 1);
    const app = startApp(server.ports);
    app.settings.saveCountry('AR');
    addExpense(app, 'toll', 3000);
    const getBothSides = () => structuredClone([dumpRecords(app), server.findAccount().backup]);
    const expected = getBothSides();
    await signIn(app, server);

    expect(app.backup.getStatus().lastFailure).toBe('backupCountryMismatch');
    expect(getBothSides()).toEqual(expected);
  });

  test('another country confirmed during the request refuses the backup too', async ({ server }) => {
    await startBackedUpApp(server, 1);
    const releaseReply = holdNextReply(server.ports.backups, 'pullPage');
    const app = await startRestoredApp(server);
    app.settings.saveCountry('AR');
    await releaseReply();

    expect(app.backup.getStatus().lastFailure).toBe('backupCountryMismatch');
    expect(app.days.listRecordedDates()).toEqual([]);
  });
});
