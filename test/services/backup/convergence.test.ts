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
  type SharedServer,
  signIn,
  startRestoredApp,
} from '../../support/account';
import { test } from '../../support/account-test';
import type { TestApp } from '../../support/app';
import { addExpense, planDay, START_DATE, startPlannedApp } from '../../support/driver';
import { syncSequentially } from './support';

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
