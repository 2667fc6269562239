import { expect } from 'vitest';
import { fromPesos } from '../../../src/domain/money';
import { MS_PER_DAY, MS_PER_HOUR } from '../../../src/domain/units';
import { dumpRecords, enterForeground, holdNextReply, startRestoredApp } from '../../support/account';
import { test } from '../../support/account-test';
import { addExpense } from '../../support/driver';
import { chooseStation, publishPrices } from '../stations/support';
import { startTwoPhones, syncSequentially } from './support';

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
