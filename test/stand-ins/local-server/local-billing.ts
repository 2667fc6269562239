import { addMonths } from 'date-fns/addMonths';
import { PRODUCT_ID, type SubscriptionStatus } from '../../../contract/subscriptions';
import { fail, succeed } from '../../../src/domain/result';
import type { Billing } from '../../../src/ports/billing';
import { createRandomDigits, type LocalContext } from './local-state';

export const LOCAL_CHECKOUT_URL = 'local:checkout';

export type PaymentOutcome = 'approved' | 'pending' | 'rejected';

const SAMPLE_PRICES_CENTAVOS = { MX: 9_900, AR: 699_900 };
const STATES_BY_OUTCOME = {
  approved: 'active',
  pending: 'paymentInProcess',
  rejected: 'paymentRejected',
} as const;

export function createLocalBilling({ clock, handleCall, handleSessionCall }: LocalContext): Billing {
  function getCurrentStatus(subscription: SubscriptionStatus): SubscriptionStatus {
    if ((subscription.paidUntil ?? 0) > clock.getEpochMs()) return { ...subscription, state: 'active' };
    if (subscription.state !== 'active') return { ...subscription };
    return { ...subscription, state: subscription.willRenew ? 'paymentInProcess' : 'expired' };
  }

  const getStatus = (token: string) =>
    handleSessionCall(token, ({ subscription }) => succeed(getCurrentStatus(subscription)));

  return {
    getPlan: (country) =>
      handleCall(() =>
        succeed({ productId: PRODUCT_ID, country, priceCentavos: SAMPLE_PRICES_CENTAVOS[country] }),
      ),

    startCheckout: (token) =>
      handleSessionCall(token, ({ subscription }) => {
        if (subscription.willRenew && subscription.state !== 'paymentRejected')
          return fail('alreadySubscribed');
        subscription.purchaseToken = createRandomDigits(20);
        subscription.state = 'checkoutOpen';
        subscription.willRenew = false;
        return succeed({ checkoutUrl: LOCAL_CHECKOUT_URL });
      }),

    getStatus,
    confirmPayment: getStatus,
    restorePurchase: getStatus,

    cancelRenewal: (token) =>
      handleSessionCall(token, ({ subscription }) => {
        subscription.state = subscription.paidUntil === null ? 'none' : 'active';
        subscription.willRenew = false;
        return succeed(getCurrentStatus(subscription));
      }),
  };
}

/** Settles every open checkout, unsettled payment and due renewal. */
export function settlePayments({ state, clock }: LocalContext, outcome: PaymentOutcome): void {
  const nowMs = clock.getEpochMs();
  for (const { subscription } of Object.values(state.accountsByEmail)) {
    const paidUntil = subscription.paidUntil ?? nowMs;
    const isChargeDue = subscription.willRenew && (subscription.state !== 'active' || paidUntil <= nowMs);
    if (subscription.state !== 'checkoutOpen' && !isChargeDue) continue;

    subscription.state = STATES_BY_OUTCOME[outcome];
    subscription.willRenew = true;
    if (outcome === 'approved') subscription.paidUntil = addMonths(Math.max(paidUntil, nowMs), 1).getTime();
  }
}
