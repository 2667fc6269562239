import { PRODUCT_ID, type SubscriptionStatus } from '../../contract/subscriptions';
import { addCalendarMonths, type ChargeSummary } from './charges';
import type { Subscription } from './subscription';

export type SubscriptionSummary = Pick<Subscription, 'id' | 'providerId' | 'mandate' | 'chargeSummary'>;

/** A subscription that starts while an earlier one is still paid adds its months to the end of that time. */
function getPaidUntil(summaries: readonly ChargeSummary[]): number | null {
  let accountPaidUntil: number | null = null;
  for (const { paidUntil, paidMonthCount } of summaries) {
    if (paidUntil === null) continue;
    accountPaidUntil =
      accountPaidUntil === null
        ? paidUntil
        : Math.max(paidUntil, addCalendarMonths(accountPaidUntil, paidMonthCount));
  }
  return accountPaidUntil;
}

/** What the subscription is waiting for, if anything. */
function getPendingState({
  mandate,
  chargeSummary,
}: SubscriptionSummary): SubscriptionStatus['state'] | undefined {
  const { lastOutcome } = chargeSummary;
  if (lastOutcome === 'pending') return 'paymentInProcess';
  if (lastOutcome === 'rejected' && mandate !== 'cancelled') return 'paymentRejected';
  if (mandate === 'pending') return 'checkoutOpen';
  if (mandate === 'authorized' && lastOutcome !== 'refunded') return 'paymentInProcess';
  return undefined;
}

/** `subscriptions` are all those of one account, oldest first. */
export function deriveStatus(
  subscriptions: readonly SubscriptionSummary[],
  nowMs: number,
): SubscriptionStatus {
  const latest = subscriptions.findLast(({ providerId }) => providerId !== null);
  const summaries = subscriptions.map(({ chargeSummary }) => chargeSummary);
  const paidUntil = getPaidUntil(summaries);
  const wasEverPaid = paidUntil !== null || summaries.some(({ hasRefund }) => hasRefund);
  const unpaidState = (latest && getPendingState(latest)) ?? (wasEverPaid ? 'expired' : 'none');
  return {
    productId: PRODUCT_ID,
    purchaseToken: latest?.id ?? null,
    state: paidUntil !== null && paidUntil > nowMs ? 'active' : unpaidState,
    paidUntil,
    willRenew: latest?.mandate === 'authorized',
  };
}
