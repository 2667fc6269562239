import { expect, test } from 'vitest';
import { TRIAL_ENDPOINTS } from '../../../contract/trial';
import { shiftDate } from '../../../src/domain/local-date';
import { startDeployment } from '../support/deployment';

const { mergeDates } = TRIAL_ENDPOINTS;
const { signIn } = await startDeployment();

test("a new phone receives the account's dates", async () => {
  const oldPhone = await signIn();
  await oldPhone.callEndpoint(mergeDates, { dates: ['2027-03-01'] });
  const newPhone = await signIn(oldPhone.email);
  expect(await newPhone.callEndpoint(mergeDates, { dates: [] })).toEqual({ dates: ['2027-03-01'] });
});

test('parallel merges give the union, in date order', async () => {
  const driver = await signIn();
  await Promise.all([
    driver.callEndpoint(mergeDates, { dates: ['2027-03-03', '2027-03-02'] }),
    driver.callEndpoint(mergeDates, { dates: ['2027-03-02', '2027-03-01'] }),
  ]);
  const { dates } = await driver.callEndpoint(mergeDates, { dates: [] });
  expect(dates).toEqual(['2027-03-01', '2027-03-02', '2027-03-03']);
});

test('only the earliest thirty dates are kept', async () => {
  const driver = await signIn();
  const dates = Array.from({ length: 100 }, (_, index) => shiftDate('2026-01-01', index));
  expect(await driver.callEndpoint(mergeDates, { dates })).toEqual({ dates: dates.slice(0, 30) });
});

test('a date that does not exist is refused', async () => {
  const driver = await signIn();
  expect(await driver.getOutcome(mergeDates, { dates: ['2027-02-30'] })).toBe('invalidRequest');
});
