import { describe, expect, test } from 'vitest';
import { type CachedSubscription, deriveEntitlement, NO_SUBSCRIPTION } from '../../src/domain/entitlement';
import { MS_PER_DAY } from '../../src/domain/units';

const USED_TRIAL = ['2027-03-01', '2027-03-02'];
const PAID_UNTIL_DAY = 30;

function deriveOnDay(day: number, overrides: Partial<CachedSubscription> = {}) {
  const paid = { paymentState: 'active', paidUntil: PAID_UNTIL_DAY * MS_PER_DAY, willRenew: true } as const;
  return deriveEntitlement(
    { ...NO_SUBSCRIPTION, ...paid, ...overrides },
    USED_TRIAL,
    '2027-03-09',
    day * MS_PER_DAY,
  );
}

describe('without a subscription', () => {
  test.each([
    [[], '2027-03-01', 'none'],
    [['2027-03-01'], '2027-09-15', 'trial'],
    [USED_TRIAL, '2027-03-02', 'trial'],
    [USED_TRIAL, '2027-03-03', 'expired'],
  ])('trial dates %j on %s give the state %s', (trialDates, date, expected) => {
    expect(deriveEntitlement(NO_SUBSCRIPTION, trialDates, date, 0).subscriptionState).toBe(expected);
  });

  test('no more than two trial days count as used', () => {
    expect(
      deriveEntitlement(NO_SUBSCRIPTION, [...USED_TRIAL, '2027-03-05'], '2027-03-06', 0).trialDaysUsed,
    ).toBe(2);
  });
});

describe('with a subscription', () => {
  test('it is active until the paid date', () => {
    expect(deriveOnDay(29.9)).toMatchObject({ subscriptionState: 'active', expiresAt: 30 * MS_PER_DAY });
  });

  test('grace lasts three days from the first failed check', () => {
    const failed = { firstFailedCheckAt: 10 * MS_PER_DAY };
    expect(deriveOnDay(12.9, failed)).toMatchObject({
      subscriptionState: 'grace',
      expiresAt: 13 * MS_PER_DAY,
    });
    expect(deriveOnDay(13, failed).subscriptionState).toBe('expired');
  });

  test('grace never passes the paid date by more than three days', () => {
    const failed = { firstFailedCheckAt: 32 * MS_PER_DAY };
    expect(deriveOnDay(32.9, failed).subscriptionState).toBe('grace');
    expect(deriveOnDay(33, failed).subscriptionState).toBe('expired');
  });

  test('grace covers a renewal that is being collected', () => {
    expect(deriveOnDay(31, { paymentState: 'paymentInProcess' }).subscriptionState).toBe('grace');
  });

  test('the first day of grace gives no warning', () => {
    const failed = { firstFailedCheckAt: 10 * MS_PER_DAY };
    expect([10.9, 11].map((day) => deriveOnDay(day, failed).isGraceEnding)).toEqual([false, true]);
  });

  test('a cancelled subscription ends on the paid date', () => {
    const states = [29.9, 30].map((day) => deriveOnDay(day, { willRenew: false }).subscriptionState);
    expect(states).toEqual(['active', 'expired']);
  });

  test('a rejected renewal gets no grace', () => {
    expect(deriveOnDay(31, { paymentState: 'paymentRejected' }).subscriptionState).toBe('expired');
  });

  test('a first payment in process grants nothing', () => {
    expect(deriveOnDay(1, { paymentState: 'paymentInProcess', paidUntil: null }).subscriptionState).toBe(
      'expired',
    );
  });
});
