import { expect, test } from 'vitest';
import { fromPesos } from '../../../src/domain/money';
import { addExpense, getNetPesos, startPlannedApp } from '../../support/driver';

test('the choice made for a fuel receipt is remembered', () => {
  const app = startPlannedApp();

  addExpense(app, 'fuel', 900, { receiptUse: 'recordOnly' });

  expect(app.expenses.createDraft().receiptUse).toBe('recordOnly');
});

test('the remembered choice never exempts another category', () => {
  const app = startPlannedApp();
  addExpense(app, 'fuel', 900, { receiptUse: 'recordOnly' });

  addExpense(app, 'oil', 300);

  expect(getNetPesos(app)).toBe(-300);
});

test.each([
  ['fuel', 'chargeDay', 'severalDayTank'],
  ['fuel', 'recordOnly', null],
  ['wash', 'chargeDay', null],
])('after a large receipt, a %s expense marked %s has the mismatch %s', (category, receiptUse, expected) => {
  const app = startPlannedApp();
  addExpense(app, 'fuel', 900);

  const expense = { ...app.expenses.createDraft(), category, receiptUse, amount: fromPesos(80) };

  expect(app.expenses.findMismatch(expense)).toBe(expected);
});

test('previewing an edit counts the expense once and saves nothing', () => {
  const app = startPlannedApp();
  const expense = addExpense(app, 'wash', 80);

  expect(app.expenses.previewDay({ ...expense, amount: 9000 }).totals.net).toBe(-9000);
  expect(getNetPesos(app)).toBe(-80);
});

test('a future date is refused', () => {
  const app = startPlannedApp();

  expect(() => addExpense(app, 'wash', 80, { date: '2027-03-02' })).toThrow('future');
});
