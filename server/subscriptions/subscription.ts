import { utc } from '@date-fns/utc';
import { addMonths } from 'date-fns/addMonths';
import { PRODUCT_ID, type SubscriptionStatus } from '../../contract/subscriptions';
import type { CountryCode } from '../../src/domain/countries';
import type { CheckoutRequest, Invoice, Mandate, PaymentOutcome } from './payment-provider';

export interface Charge extends Invoice {
  outcome: PaymentOutcome;
}

/** An account has at most one that is not cancelled: its open subscription, which is also its latest. */
export interface Subscription extends CheckoutRequest {
  accountId: string;
  country: CountryCode;
  /** Null until the provider's reply to `createCheckout` is stored, as is `checkoutUrl`. */
  providerId: string | null;
  checkoutUrl: string | null;
  mandate: Mandate;
  /** In order of `dueAt`. */
  charges: Charge[];
  /** When the mandate last changed, or the checkout was last handed out. */
  changedAt: Date;
  /** Null once no change is expected. */
  nextCheckAt: Date | null;
}

export type SubscriptionSummary = Pick<Subscription, 'id' | 'mandate' | 'charges'>;

export function addCalendarMonth(epochMs: number): number {
  return addMonths(epochMs, 1, { in: utc }).getTime();
}

/** Each approved charge buys a month, from its due date or, if later, from the end of the time already paid. */
function getPaidUntil(charges: readonly Charge[]): number | null {
  let paidUntil: number | null = null;
  for (const { outcome, dueAt } of charges) {
    if (outcome === 'approved') paidUntil = addCalendarMonth(Math.max(dueAt, paidUntil ?? dueAt));
  }
  return paidUntil;
}

/** The state of an account that no approved payment covers now. */
function getUnpaidState(
  latest: SubscriptionSummary | undefined,
  charges: Charge[],
): SubscriptionStatus['state'] {
  const lastOutcome = latest?.charges.at(-1)?.outcome;
  if (lastOutcome === 'pending') return 'paymentInProcess';
  if (lastOutcome === 'rejected' && latest?.mandate !== 'cancelled') return 'paymentRejected';
  if (latest?.mandate === 'pending') return 'checkoutOpen';
  if (latest?.mandate === 'authorized' && lastOutcome !== 'refunded') return 'paymentInProcess';
  const wasEverPaid = charges.some(({ outcome }) => outcome === 'approved' || outcome === 'refunded');
  return wasEverPaid ? 'expired' : 'none';
}

/** `subscriptions` are all those of one account, oldest first. */
export function deriveStatus(
  subscriptions: readonly SubscriptionSummary[],
  nowMs: number,
): SubscriptionStatus {
  const latest = subscriptions.at(-1);
  const charges = subscriptions.flatMap((subscription) => subscription.charges);
  const paidUntil = getPaidUntil(charges);
  return {
    productId: PRODUCT_ID,
    purchaseToken: latest?.id ?? null,
    state: paidUntil !== null && paidUntil > nowMs ? 'active' : getUnpaidState(latest, charges),
    paidUntil,
    willRenew: latest?.mandate === 'authorized',
  };
}
