import fc from 'fast-check';
import { expect } from 'vitest';
import { shiftDate } from '../../../src/domain/local-date';
import { fromPesos } from '../../../src/domain/money';
import { MS_PER_DAY, MS_PER_HOUR } from '../../../src/domain/units';
import { createManualClock } from '../../stand-ins/manual-clock';
import {
  addTrip,
  createSharedServer,
  dumpRecords,
  enterForeground,
  holdNextReply,
  type SharedServer,
  signIn,
  startBackedUpApp,
  startRestoredApp,
} from '../../support/account';
import { test } from '../../support/account-test';
import type { TestApp } from '../../support/app';
import { addExpense, planDay, START_DATE, startPlannedApp } from '../../support/driver';
import { chooseStation, publishPrices } from '../stations/support';

async function startTwoPhones(server: SharedServer) {
  const first = await startBackedUpApp(server, 1);
  const second = await startRestoredApp(server);
  return { first, second, expense: first.days.getDay(START_DATE).expenses[0] };
}

async function syncSequentially(...phones: TestApp[]): Promise<void> {
  for (const phone of phones) expect(await phone.backup.syncBackup()).toEqual({ ok: true, value: null });
}

test('an older edit does not overwrite a newer one', async ({ server }) => {
  const { first, second, expense } = await startTwoPhones(server);
  second.expenses.saveExpense({ ...expense, amount: fromPesos(60) });
  server.ports.clock.advanceTime(1);
  first.expenses.saveExpense({ ...expense, amount: fromPesos(70) });
  await syncSequentially(first, second);

  expect((await startRestoredApp(server)).expenses.findExpense(expense.id).amount).toBe(fromPesos(70));
});

test('a deletion beats an edit of the same instant', async ({ server }) => {
  const { first, second, expense } = await startTwoPhones(server);
  first.expenses.deleteExpense(expense.id);
  second.expenses.saveExpense({ ...expense, amount: fromPesos(60) });
  await syncSequentially(first, second);

  expect(second.expenses.findExpense(expense.id)).toBeNull();
});

test('an undone deletion reaches the other phone', async ({ server }) => {
  const { first, second, expense } = await startTwoPhones(server);
  const undoDeletion = first.expenses.deleteExpense(expense.id);
  await syncSequentially(first, second);
  undoDeletion();
  await syncSequentially(first, second);

  expect(second.expenses.findExpense(expense.id)).toEqual(expense);
});

test('an expense moved to another day exists once', async ({ server }) => {
  const { first, second, expense } = await startTwoPhones(server);
  first.expenses.saveExpense({ ...expense, date: '2027-02-20' });
  await syncSequentially(first, second);

  expect(dumpRecords(second).expenses).toMatchObject([{ id: expense.id, date: '2027-02-20' }]);
});

test('a push between the pull and the push of another phone is kept', async ({ server }) => {
  const { first, second } = await startTwoPhones(server);
  addExpense(first, 'toll', 10);
  addExpense(second, 'toll', 20);
  const releaseReply = holdNextReply(server.ports.backups, 'pullPage');
  await enterForeground(first);
  await syncSequentially(second);
  await releaseReply();

  expect((await startRestoredApp(server)).days.getCurrentDay().totals.costs.toll).toBe(fromPesos(30));
});

test("a station's refresh does not overwrite a price typed on the other phone", async ({ server }) => {
  const { first, second } = await startTwoPhones(server);
  await publishPrices(first, 23);
  await first.stations.refreshSnapshot();
  chooseStation(first, '1');
  await syncSequentially(first, second);
  server.ports.clock.advanceTime(MS_PER_HOUR);
  second.settings.saveManualFuelPrice('regular', fromPesos(25.5));
  server.ports.clock.advanceTime(MS_PER_DAY);
  await publishPrices(first, 23.1);
  await first.stations.refreshSnapshot();
  await syncSequentially(first, second);

  expect(second.settings.findFuelPrice('regular').pricePerLitre).toBe(fromPesos(25.5));
});

async function startTwoPlannedPhones(server) {
  const { first, second } = await startTwoPhones(server);
  planDay(first);
  await syncSequentially(first, second);
  server.ports.clock.advanceTime(MS_PER_HOUR);
  return { first, second };
}

/** The first phone has not synced since the goal changed. */
async function changeGoalOnSecondPhone(server, goalPesos) {
  const phones = await startTwoPlannedPhones(server);
  planDay(phones.second, goalPesos);
  server.ports.clock.advanceTime(MS_PER_HOUR);
  return phones;
}

test('a trip at a new fuel price keeps a goal changed on the other phone', async ({ server }) => {
  const { first, second } = await changeGoalOnSecondPhone(server, 2000);
  first.settings.saveManualFuelPrice('regular', fromPesos(25));
  addTrip(first);
  await syncSequentially(first, second);

  expect(second.days.getCurrentDay().plan.goalNet).toBe(fromPesos(2000));
});

test('a new fixed cost keeps a goal changed on the other phone', async ({ server }) => {
  const { first, second } = await changeGoalOnSecondPhone(server, 2000);
  first.plans.saveDrivingCosts({ fixedCost: fromPesos(400), withheldPercent: 0 });
  await syncSequentially(first, second);

  expect(second.days.getCurrentDay().plan.goalNet).toBe(fromPesos(2000));
});

/** The first phone has not synced since the day was closed. */
async function closeDayOnSecondPhone(server) {
  const { first, second } = await startTwoPlannedPhones(server);
  const actuals = { actualPayout: fromPesos(900), actualDistanceMetres: null };
  second.session.closeDay(second.days.getCurrentDate(), actuals);
  server.ports.clock.advanceTime(MS_PER_HOUR);
  return { first, second, actuals };
}

test('closing a day with blank fields keeps the payout typed on the other phone', async ({ server }) => {
  const { first, second, actuals } = await closeDayOnSecondPhone(server);
  first.session.closeDay(first.days.getCurrentDate(), { ...actuals, actualPayout: null });
  await syncSequentially(first, second);

  expect(second.days.getCurrentDay().plan).toMatchObject(actuals);
});

test('a new goal does not reopen a day closed on the other phone', async ({ server }) => {
  const { first, second, actuals } = await closeDayOnSecondPhone(server);
  planDay(first, 2000);
  await syncSequentially(first, second);

  expect(second.days.getCurrentDay().plan).toMatchObject(actuals);
});

test('a day planned before signing in keeps the payout typed on the old phone', async ({ server }) => {
  const { second, actuals } = await closeDayOnSecondPhone(server);
  await syncSequentially(second);
  const newPhone = startPlannedApp(server.ports);
  await signIn(newPhone, server);

  expect(newPhone.days.getCurrentDay().plan).toMatchObject(actuals);
});

test('a session stops when its day was closed on the other phone', async ({ server }) => {
  const { first, second } = await closeDayOnSecondPhone(server);
  expect(await first.session.startSession()).toBe('started');
  await syncSequentially(second, first);

  expect(first.session.getState()).toBe('idle');
  expect(first.notices.listNotices()).toEqual(['dayClosedElsewhere']);
});

test('reopening a day reaches the other phone', async ({ server }) => {
  const { first, second } = await closeDayOnSecondPhone(server);
  await syncSequentially(second, first);
  first.session.reopenDay(first.days.getCurrentDate());
  await syncSequentially(first, second);

  expect(second.days.getCurrentDay().plan).toMatchObject({ closedAt: null, actualPayout: null });
});

test('the later payout wins, however often the other phone corrected its own', async ({ server }) => {
  const { first, second, actuals } = await closeDayOnSecondPhone(server);
  const date = first.days.getCurrentDate();
  second.session.closeDay(date, { ...actuals, actualPayout: fromPesos(950) });
  server.ports.clock.advanceTime(MS_PER_HOUR);
  first.session.closeDay(date, { ...actuals, actualPayout: fromPesos(1000) });
  await syncSequentially(first, second);

  expect(second.days.getDay(date).plan.actualPayout).toBe(fromPesos(1000));
});

const stepArbitrary = fc.record({
  phoneIndex: fc.nat(1),
  action: fc.constantFrom(
    'addTrip',
    'addExpense',
    'edit',
    'edit',
    'delete',
    'close',
    'reopen',
    'sync',
    'sync',
    'toggleOffline',
  ),
  choice: fc.nat(20),
  delayMs: fc.constantFrom(0, 0, 1, MS_PER_HOUR, MS_PER_DAY),
});

function listRecords(phone: TestApp) {
  const { trips, expenses } = dumpRecords(phone);
  return [...trips, ...expenses];
}

function editRecord({ trips, expenses }: TestApp, id: string, choice: number): void {
  const trip = trips.findTrip(id);
  if (trip) trips.correctTrip(trip.id, { tip: fromPesos(choice) });
  else expenses.saveExpense({ ...expenses.findExpense(id), date: shiftDate(START_DATE, -(choice % 3)) });
}

async function runStep(server: SharedServer, phone: TestApp, action: string, choice: number): Promise<void> {
  const records = listRecords(phone);
  const id = records[choice % records.length]?.id;
  if (action === 'sync') await phone.backup.syncBackup();
  if (action === 'toggleOffline') server.setOffline(choice % 2 === 0);
  if (action === 'addExpense') addExpense(phone, 'toll', 1 + choice);
  if (action === 'addTrip') {
    planDay(phone, 1000 + choice);
    addTrip(phone);
  }
  if (action === 'close') {
    const actualPayout = choice % 3 === 0 ? null : fromPesos(choice);
    phone.session.closeDay(START_DATE, { actualPayout, actualDistanceMetres: null });
  }
  if (action === 'reopen') phone.session.reopenDay(START_DATE);
  if (action === 'edit' && id) editRecord(phone, id, choice);
  if (action === 'delete' && id) {
    phone.trips.deleteTrip(id);
    phone.expenses.deleteExpense(id);
  }
}

/** Tracks, apart from the merge, which records were saved later than they were ever deleted. */
function createSurvivalModel() {
  const savedAtById = new Map<string, number>();
  const deletedAtById = new Map<string, number>();
  const keepLatest = (stamps, id, stamp) => stamps.set(id, Math.max(stamps.get(id) ?? 0, stamp));
  return {
    observePhone(phone: TestApp) {
      for (const { id, changedAt } of listRecords(phone)) keepLatest(savedAtById, id, changedAt);
      for (const { recordKey, changedAt } of dumpRecords(phone).tombstones)
        keepLatest(deletedAtById, recordKey, changedAt);
    },
    listLiveIds: () =>
      [...savedAtById].filter(([id, savedAt]) => savedAt > (deletedAtById.get(id) ?? 0)).map(([id]) => id),
  };
}

test('two phones with drifting clocks converge, with nothing lost, doubled or revived', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 15, maxLength: 40 }),
    async (steps) => {
      const server = createSharedServer();
      const phones = [0, 1].map(() => startPlannedApp({ ...server.ports, clock: createManualClock() }));
      for (const phone of phones) await signIn(phone, server);
      const model = createSurvivalModel();

      for (const { phoneIndex, action, choice, delayMs } of steps) {
        phones[phoneIndex].ports.clock.advanceTime(delayMs);
        await runStep(server, phones[phoneIndex], action, choice);
        if (action !== 'sync') model.observePhone(phones[phoneIndex]);
      }
      server.setOffline(false);
      await syncSequentially(phones[0], phones[1], phones[0]);

      expect(
        listRecords(phones[0])
          .map(({ id }) => id)
          .sort(),
      ).toEqual(model.listLiveIds().sort());
      expect(dumpRecords(phones[1])).toEqual(dumpRecords(phones[0]));
      expect(dumpRecords(await startRestoredApp(server))).toEqual(dumpRecords(phones[0]));
    },
  );
  await fc.assert(property, { numRuns: 30 });
});
