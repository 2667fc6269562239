import { describe, expect, test } from 'vitest';
import { findReceiptMismatch } from '../../src/domain/fuel-receipt';
import { MS_PER_DAY } from '../../src/domain/units';
import { startApp, type TestApp } from '../support/app';
import {
  addExpense,
  driveMinutes,
  START_DATE,
  startCapturingApp,
  startPlannedApp,
  takeOffer,
} from '../support/driver';

function findMismatchAfterReceipt(app: TestApp, pesos: number, overrides = {}) {
  addExpense(app, 'fuel', pesos, { date: START_DATE, ...overrides });
  return findReceiptMismatch(app.days.getDay(START_DATE), app.days.getCurrentDate());
}

// Fuel costs 2 pesos a km, so the 8 planned hours at 25 km/h are expected to burn 400 pesos.
describe('before the first trip', () => {
  test.each([
    [50, 'smallTopUp'],
    [200, null],
    [799, null],
    [800, 'severalDayTank'],
  ])('a receipt of %d pesos gives %s', (pesos, expected) => {
    expect(findMismatchAfterReceipt(startPlannedApp(), pesos)).toBe(expected);
  });
});

test('hours already driven count by their distance', async () => {
  const app = await startCapturingApp();
  takeOffer(app);
  driveMinutes(app, 7 * 60);

  // 12 km driven and 25 km to go: 74 pesos.
  expect(findMismatchAfterReceipt(app, 200)).toBe('severalDayTank');
});

test('a closed day is compared with its real distance alone', () => {
  const app = startPlannedApp();
  app.session.closeDay(START_DATE, { actualPayout: null, actualDistanceMetres: 30_000 });

  expect(findMismatchAfterReceipt(app, 50)).toBeNull();
});

test("a top-up that follows the day's own receipt is not a mismatch", () => {
  const app = startPlannedApp();
  addExpense(app, 'fuel', 350);

  expect(findMismatchAfterReceipt(app, 50)).toBeNull();
});

test('a receipt that is only recorded is not a mismatch', () => {
  expect(findMismatchAfterReceipt(startPlannedApp(), 1200, { receiptUse: 'recordOnly' })).toBeNull();
});

test('a day without a plan has no driving to charge', () => {
  expect(findMismatchAfterReceipt(startApp(), 400)).toBe('noDriving');
});

test('a past day that was planned but not driven has no driving to charge', () => {
  const app = startPlannedApp();
  app.ports.clock.advanceTime(MS_PER_DAY);

  expect(findMismatchAfterReceipt(app, 400)).toBe('noDriving');
});
