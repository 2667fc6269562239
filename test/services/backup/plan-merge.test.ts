import { expect } from 'vitest';
import { fromPesos } from '../../../src/domain/money';
import { MS_PER_HOUR } from '../../../src/domain/units';
import { addTrip, signIn } from '../../support/account';
import { test } from '../../support/account-test';
import { planDay, startPlannedApp } from '../../support/driver';
import { startTwoPhones, syncSequentially } from './support';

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

function addTripAtNewFuelPrice(phone) {
  phone.settings.saveManualFuelPrice('regular', fromPesos(25));
  addTrip(phone);
}

function saveNewFixedCost(phone) {
  phone.plans.saveDrivingCosts({ fixedCost: fromPesos(400), withheldPercent: 0 });
}

test('a trip at a new fuel price keeps a goal changed on the other phone', async ({ server }) => {
  const { first, second } = await changeGoalOnSecondPhone(server, 2000);
  addTripAtNewFuelPrice(first);
  await syncSequentially(first, second);

  expect(second.days.getCurrentDay().plan.goalNet).toBe(fromPesos(2000));
});

test('a new fixed cost keeps a goal changed on the other phone', async ({ server }) => {
  const { first, second } = await changeGoalOnSecondPhone(server, 2000);
  saveNewFixedCost(first);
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

test.for([
  ['a new goal', (phone) => planDay(phone, 2000)],
  ['a trip at a new fuel price', addTripAtNewFuelPrice],
  ['a new fixed cost', saveNewFixedCost],
])('%s does not reopen a day closed on the other phone', async ([, changePlan], { server }) => {
  const { first, second, actuals } = await closeDayOnSecondPhone(server);
  changePlan(first);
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

test('reopening the day dismisses the notice of its stopped session', async ({ server }) => {
  const { first, second } = await closeDayOnSecondPhone(server);
  await first.session.startSession();
  await syncSequentially(second, first);
  first.session.reopenDay(first.days.getCurrentDate());

  expect(first.notices.listNotices()).toEqual([]);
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
