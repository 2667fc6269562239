import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BACKUP_ENDPOINTS, BACKUP_LIMITS } from '../../contract/backups';
import { ApiClient } from './support/api-client';
import { createDayUnit, createPush, pullAllPages, pullAllUnits } from './support/backup-units';
import { START_MS, startDeployment } from './support/deployment';

const { pull, push } = BACKUP_ENDPOINTS;
const { database, signIn, startCopy, waitForBlockedQueries } = await startDeployment();

async function createDriverWithBackup(unitCount: number, document?: string) {
  const driver = await signIn();
  const units = Array.from({ length: unitCount }, (_, index) => createDayUnit(index, document));
  const { revision } = await driver.callEndpoint(push, createPush(0, ...units));
  return { driver, units, revision };
}

test('an account without a backup is at revision 0', async () => {
  const pages = await pullAllPages(await signIn());
  expect(pages).toEqual([{ country: null, savedAt: null, units: [], revision: 0, remainingUnitCount: 0 }]);
});

test('a new phone pulls the whole backup in pages', async () => {
  const { driver, units } = await createDriverWithBackup(60);
  const pages = await pullAllPages(await signIn(driver.email));
  expect(pages.flatMap((page) => page.units)).toEqual(units);
  expect(pages.map((page) => page.remainingUnitCount)).toEqual([35, 10, 0]);
  expect(pages.at(-1)).toMatchObject({ country: 'MX', savedAt: START_MS, revision: 60 });
});

test('units of the largest size come one to a page', async () => {
  const { driver } = await createDriverWithBackup(3, 'x'.repeat(BACKUP_LIMITS.maxUnitBytes));
  expect((await pullAllPages(driver)).map((page) => page.units.length)).toEqual([1, 1, 1]);
});

test('a pull returns only the changed unit, exactly as it was pushed', async () => {
  let { driver, revision } = await createDriverWithBackup(3);
  const documents = fc.string({
    unit: fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom(...'\0"\'\\{},')),
  });
  const units = fc.record({
    key: fc.constantFrom('settings', '2020-01-01'),
    formatVersion: fc.integer({ min: 1, max: 32767 }),
    document: documents,
  });
  const property = fc.asyncProperty(units, async (unit) => {
    const receipt = await driver.callEndpoint(push, createPush(revision, unit));
    expect(await pullAllUnits(driver, revision)).toEqual([unit]);
    revision = receipt.revision;
  });
  await fc.assert(property, { numRuns: 30 });
});

test('a unit that changes between two pages arrives in its new version', async () => {
  const { driver, revision } = await createDriverWithBackup(30);
  const firstPage = await driver.callEndpoint(pull, { afterRevision: 0 });
  const changedUnit = createDayUnit(0, 'changed');
  await driver.callEndpoint(push, createPush(revision, changedUnit));
  expect(await pullAllUnits(driver, firstPage.revision)).toContainEqual(changedUnit);
});

test.each([
  ['an empty phone', { baseRevision: 0 }, 'backupStale'],
  ['an older phone', { baseRevision: 2 }, 'backupStale'],
  ['a phone that is ahead of the server', { baseRevision: 4 }, 'backupRevisionUnknown'],
  ['a phone in another country', { country: 'AR' }, 'backupCountryMismatch'],
] as const)('%s does not overwrite the backup', async (_description, difference, expectedOutcome) => {
  const { driver, units, revision } = await createDriverWithBackup(3);
  const input = { ...createPush(revision, createDayUnit(0, '')), ...difference };
  expect(await driver.getOutcome(push, input)).toBe(expectedOutcome);
  expect(await pullAllUnits(driver)).toEqual(units);
});

test.each([
  [{ afterRevision: 0, country: 'AR' }, 'backupCountryMismatch'],
  [{ afterRevision: 2 }, 'backupRevisionUnknown'],
  [{ afterRevision: -1 }, 'invalidRequest'],
  [{ afterRevision: 2 ** 31 }, 'invalidRequest'],
] as const)('the pull %j is refused with %s', async (input, expectedOutcome) => {
  const { driver } = await createDriverWithBackup(1);
  expect(await driver.getOutcome(pull, input)).toBe(expectedOutcome);
});

test('a revision lost with the database stays unknown after another phone reuses its number', async () => {
  const { driver, revision } = await createDriverWithBackup(1);
  await database.query('DELETE FROM backups WHERE account_id = $1', [driver.userId]);
  await database.query('UPDATE sessions SET sent_revision = 0 WHERE account_id = $1', [driver.userId]);
  const otherPhone = await signIn(driver.email);
  await otherPhone.callEndpoint(push, createPush(0, createDayUnit(1), createDayUnit(2)));
  expect(await driver.getOutcome(pull, { afterRevision: revision })).toBe('backupRevisionUnknown');
});

test('of two simultaneous pushes to two copies, one is stored and the other is stale', async () => {
  const driver = await signIn();
  const clients = [driver, new ApiClient(await startCopy(), driver.token)];
  const pushes = await database.runTransaction(async (transaction) => {
    await transaction.query('LOCK TABLE backup_units');
    const blockedPushes = clients.map((client, index) =>
      client.getOutcome(push, createPush(0, createDayUnit(index))),
    );
    await waitForBlockedQueries(2);
    return blockedPushes;
  });

  const outcomes = await Promise.all(pushes);
  expect(outcomes.toSorted()).toEqual(['backupStale', 'ok']);
  expect(await pullAllUnits(driver)).toEqual([createDayUnit(outcomes.indexOf('ok'))]);
});

test('a push with one oversized unit stores none', async () => {
  const driver = await signIn();
  const oversizedUnit = createDayUnit(1, 'ñ'.repeat(BACKUP_LIMITS.maxUnitBytes / 2 + 1));
  expect(await driver.getOutcome(push, createPush(0, createDayUnit(0), oversizedUnit))).toBe(
    'backupTooLarge',
  );
  expect(await pullAllUnits(driver)).toEqual([]);
});

test('a push that repeats a key is refused', async () => {
  const driver = await signIn();
  expect(await driver.getOutcome(push, createPush(0, createDayUnit(0), createDayUnit(0)))).toBe(
    'invalidRequest',
  );
});

test.each([
  ['byte_count', BACKUP_LIMITS.maxTotalBytes],
  ['unit_count', BACKUP_LIMITS.maxUnitCount],
])('a backup whose %s is at the limit accepts a replacement but no new unit', async (column, limit) => {
  const { driver } = await createDriverWithBackup(1, 'old');
  await database.query(`UPDATE backups SET ${column} = $2 WHERE account_id = $1`, [driver.userId, limit]);
  expect(await driver.getOutcome(push, createPush(1, createDayUnit(0, 'new')))).toBe('ok');
  expect(await driver.getOutcome(push, createPush(2, createDayUnit(1, 'x')))).toBe('backupTooLarge');
});

test('a pull is compressed', async () => {
  const { driver } = await createDriverWithBackup(5, '{"fare":10000}'.repeat(100));
  const response = await driver.fetchPath(`${pull.path}?afterRevision=0`, {
    headers: { 'accept-encoding': 'gzip' },
  });
  expect(response.headers.get('content-encoding')).toBe('gzip');
});
