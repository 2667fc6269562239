import { readFileSync } from 'node:fs';
import { describe, expect } from 'vitest';
import { fromPesos } from '../../src/domain/money';
import { BACKUP_FORMAT_VERSION } from '../../src/services/backup/unit-codec';
import {
  dumpRecords,
  type SharedServer,
  signIn,
  startBackedUpApp,
  startRestoredApp,
} from '../support/account';
import { test } from '../support/account-test';
import { addExpense, getNetPesos, START_DATE, startPlannedApp } from '../support/driver';

const findUnit = (server: SharedServer, key: string) =>
  server.findAccount().backup.units.find((unit) => unit.key === key);

describe('a corrupt document', () => {
  test.for([
    ['is cut short', /.{40}$/, ''],
    ['is not an object', /.*/, 'null'],
    ['has a negative fare', '"fare":10000', '"fare":-10000'],
    ['has a fraction of a centavo', '"amount":5000', '"amount":5000.5'],
    ['has an amount as text', '"amount":5000', '"amount":"5000"'],
    ['has an infinite amount', '"amount":5000', '"amount":1e999'],
    ['has a trip without distance', '"distanceMetres":12000', '"distanceMetres":0'],
    ['has no planned hours', '"plannedHours":8', '"plannedHours":0'],
    ['has an unknown category', '"wash"', '"lunch"'],
    ['has litres in a car wash', '"litres":null', '"litres":5'],
    ['has text in a trip', '"tip":0', '"tip":0,"address":"Reforma 1"'],
    ['lacks a field', '"tip":0,', ''],
    ['has trips without a plan', /"plans":\[.*?\]/, '"plans":[]'],
    ['has a record of another date', `"date":"${START_DATE}"`, '"date":"2027-03-02"'],
  ])(
    'a day that %s is left out, and the other days are restored',
    async ([, pattern, replacement], { server }) => {
      await startBackedUpApp(server, 2);
      const unit = findUnit(server, START_DATE);
      unit.document = unit.document.replace(pattern, replacement);
      const app = await startRestoredApp(server);

      expect(app.backup.getStatus().corruptUnits).toEqual([START_DATE]);
      expect(app.days.listRecordedDates()).toEqual(['2027-03-02']);
      expect(app.days.getDay(START_DATE).trips).toEqual([]);
    },
  );

  test.for([
    ['an unknown preference', '"name":"vehicleType"', '"name":"constructor"'],
    ['a preference of the wrong type', '"\\"car\\""', '"5"'],
    ['a preference that is not JSON', '"\\"car\\""', '"{"'],
    ['another country', 'MX', 'AR'],
    ['a consumption of zero', '"kmPerLitre":12', '"kmPerLitre":0'],
  ])('settings with %s are left out', async ([, pattern, replacement], { server }) => {
    await startBackedUpApp(server, 1);
    const unit = findUnit(server, 'settings');
    unit.document = unit.document.replace(pattern, replacement);
    const app = await startRestoredApp(server);

    expect(app.backup.getStatus().corruptUnits).toEqual(['settings']);
    expect(app.settings.listVehicles()).toEqual([]);
  });

  test("of the settings leaves the current day's fixed cost alone", async ({ server }) => {
    const oldPhone = startPlannedApp(server.ports);
    oldPhone.plans.saveDrivingCosts({ fixedCost: fromPesos(400), withheldPercent: 0 });
    await signIn(oldPhone, server);
    findUnit(server, 'settings').document = '{';

    expect(getNetPesos(await startRestoredApp(server))).toBe(-400);
  });

  async function startAppWithCorruptDay(server: SharedServer) {
    await startBackedUpApp(server, 1);
    findUnit(server, START_DATE).document = '{';
    const app = await startRestoredApp(server);
    addExpense(app, 'toll', 10, { date: START_DATE });
    await app.backup.syncBackup();
    return app;
  }

  test('is not overwritten by a change to its day', async ({ server }) => {
    await startAppWithCorruptDay(server);

    expect(findUnit(server, START_DATE).document).toBe('{');
  });

  test("is replaced with the phone's copy when the driver asks", async ({ server }) => {
    const app = await startAppWithCorruptDay(server);
    await app.backup.replaceCorruptUnits();

    expect(app.backup.getStatus().corruptUnits).toEqual([]);
    expect(dumpRecords(await startRestoredApp(server))).toEqual(dumpRecords(app));
  });
});

test('a backup of a newer version is refused, and both sides stay unchanged', async ({ server }) => {
  const app = startPlannedApp(server.ports);
  await startBackedUpApp(server, 2);
  findUnit(server, START_DATE).formatVersion = BACKUP_FORMAT_VERSION + 1;
  const getBothSides = () => structuredClone([dumpRecords(app), server.findAccount().backup]);
  const expected = getBothSides();
  await signIn(app, server);

  expect(app.backup.getStatus().lastFailure).toBe('backupFormatNewer');
  expect(getBothSides()).toEqual(expected);
});

describe('the backup of release 1.0.0', () => {
  const units = JSON.parse(readFileSync(new URL('fixtures/backup-1.0.0.json', import.meta.url), 'utf8'));

  async function restoreFixture(server: SharedServer) {
    const app = await startRestoredApp(server);
    await server.ports.backups.pushUnits(server.findAccount().sessions[0].token, {
      country: 'MX',
      baseRevision: 0,
      units,
    });
    await app.backup.syncBackup();
    return app;
  }

  test('restores every record of every table', async ({ server }) => {
    const documents = units.map(({ document }) => JSON.parse(document));

    for (const [tableName, rows] of Object.entries(dumpRecords(await restoreFixture(server)))) {
      const expectedRows = documents.flatMap((document) => document[tableName] ?? []);
      expect(expectedRows).not.toEqual([]);
      expect(rows).toHaveLength(expectedRows.length);
      for (const row of expectedRows) expect(rows).toContainEqual(expect.objectContaining(row));
    }
  });

  test('gives the same books', async ({ server }) => {
    const app = await restoreFixture(server);
    // The second day has only rent. The first is its payout, less fuel, a toll and the fixed cost.
    const expectedNets = [-700, 360 - 200 - 35.5 - 100];

    expect(app.days.listRecordedDates().map((date) => getNetPesos(app, date))).toEqual(expectedNets);
  });
});
