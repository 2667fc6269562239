import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addCalendarMonths, type Charge, summarizeCharges } from '../../../server/subscriptions/charges';
import { MS_PER_DAY } from '../../../src/domain/units';

function createApprovedCharge(dueAt: number): Charge {
  return { invoiceId: `invoice-${dueAt}`, paymentId: `payment-${dueAt}`, dueAt, outcome: 'approved' };
}

test('a month paid on 31 January ends on the last day of February', () => {
  const { paidUntil } = summarizeCharges([createApprovedCharge(Date.parse('2027-01-31T12:00:00Z'))]);
  expect(paidUntil).toBe(Date.parse('2027-02-28T12:00:00Z'));
});

test('years of monthly charges leave one month paid after the last, without drift', () => {
  const firstDueAts = fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2029, 0) });
  const property = fc.property(firstDueAts, fc.integer({ min: 1, max: 120 }), (firstDueAt, monthCount) => {
    const dueAts = Array.from({ length: monthCount }, (_, index) => addCalendarMonths(firstDueAt, index));
    const { paidUntil } = summarizeCharges(dueAts.map(createApprovedCharge));
    expect([28, 29, 30, 31]).toContain((Number(paidUntil) - Math.max(...dueAts)) / MS_PER_DAY);
  });
  fc.assert(property);
});
