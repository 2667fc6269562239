import { utc } from '@date-fns/utc';
import { addMonths } from 'date-fns/addMonths';
import type { Invoice, PaymentOutcome } from './payment-provider';

export interface Charge extends Invoice {
  outcome: PaymentOutcome;
}

/** What a status check needs of one subscription's charges, so that its cost does not grow with them. */
export interface ChargeSummary {
  /** Epoch ms. */
  paidUntil: number | null;
  paidMonthCount: number;
  hasRefund: boolean;
  lastOutcome: PaymentOutcome | null;
}

export function addCalendarMonths(epochMs: number, monthCount: number): number {
  return addMonths(epochMs, monthCount, { in: utc }).getTime();
}

/** Each approved charge buys a month, from its due date or, if later, from the end of the time already paid. */
export function summarizeCharges(charges: readonly Charge[]): ChargeSummary {
  const approved = charges.filter(({ outcome }) => outcome === 'approved');
  let paidUntil: number | null = null;
  for (const { dueAt } of approved) paidUntil = addCalendarMonths(Math.max(dueAt, paidUntil ?? dueAt), 1);
  return {
    paidUntil,
    paidMonthCount: approved.length,
    hasRefund: charges.some(({ outcome }) => outcome === 'refunded'),
    lastOutcome: charges.at(-1)?.outcome ?? null,
  };
}
