import type { LocalDate } from './local-date';
import { isCoveredByTrial, TRIAL_DAY_COUNT } from './trial';
import { MS_PER_DAY } from './units';

const GRACE_MS = 3 * MS_PER_DAY;
/** The remaining grace at which the warning appears, so that a brief loss of signal shows none. */
const GRACE_WARNING_MS = 2 * MS_PER_DAY;

/** `none` precedes the first trial day. Only `expired` keeps a session from starting. */
type SubscriptionState = 'none' | 'trial' | 'active' | 'grace' | 'expired';

/** What the phone knows of the subscription. Instants are epoch ms. */
export interface CachedSubscription {
  /** As the server last reported it. */
  paymentState: 'none' | 'checkoutOpen' | 'paymentInProcess' | 'paymentRejected' | 'active' | 'expired';
  paidUntil: number | null;
  willRenew: boolean;
  /** The first status check that failed since the last one that succeeded. */
  firstFailedCheckAt: number | null;
}

export const NO_SUBSCRIPTION: CachedSubscription = {
  paymentState: 'none',
  paidUntil: null,
  willRenew: false,
  firstFailedCheckAt: null,
};

export interface Entitlement extends CachedSubscription {
  subscriptionState: SubscriptionState;
  /** The end of the paid time when `active`, and of the grace when `grace`. Otherwise null. */
  expiresAt: number | null;
  trialDates: LocalDate[];
  trialDaysUsed: number;
  isGraceEnding: boolean;
  /** Last known as paid, with only failed checks since. The driver needs a connection, not another payment. */
  isUnconfirmed: boolean;
}

interface PaidAccess {
  state: 'active' | 'grace';
  expiresAt: number;
}

export function deriveEntitlement(
  subscription: CachedSubscription,
  trialDates: LocalDate[],
  date: LocalDate,
  nowMs: number,
): Entitlement {
  const access = findPaidAccess(subscription, nowMs);
  return {
    ...subscription,
    subscriptionState: access?.state ?? getUnpaidState(trialDates, date),
    expiresAt: access?.expiresAt ?? null,
    trialDates,
    trialDaysUsed: Math.min(trialDates.length, TRIAL_DAY_COUNT),
    isGraceEnding: access?.state === 'grace' && access.expiresAt - nowMs <= GRACE_WARNING_MS,
    isUnconfirmed: subscription.paymentState === 'active' && subscription.firstFailedCheckAt !== null,
  };
}

function getUnpaidState(trialDates: LocalDate[], date: LocalDate): SubscriptionState {
  if (trialDates.length === 0) return 'none';
  return isCoveredByTrial(trialDates, date) ? 'trial' : 'expired';
}

function findPaidAccess(subscription: CachedSubscription, nowMs: number): PaidAccess | null {
  const { paymentState, paidUntil, willRenew, firstFailedCheckAt } = subscription;
  const isPaidOrRenewing = paymentState === 'active' || paymentState === 'paymentInProcess';
  if (paidUntil === null || !isPaidOrRenewing) return null;
  if (firstFailedCheckAt === null && nowMs < paidUntil) {
    return { state: 'active', expiresAt: paidUntil };
  }

  // Only a renewal that the phone has not heard of yet can justify access past the paid date.
  const latestGraceEnd = willRenew ? paidUntil + GRACE_MS : paidUntil;
  const graceEnd = Math.min((firstFailedCheckAt ?? paidUntil) + GRACE_MS, latestGraceEnd);
  return nowMs < graceEnd ? { state: 'grace', expiresAt: graceEnd } : null;
}
