import { type } from 'arktype';
import { type Endpoint, NoFields } from './endpoint';
import { CountryField, EmailField, EpochMsField } from './fields';

export const PRODUCT_ID = 'rinde.monthly';

export const SubscriptionPlan = type({
  productId: 'string',
  country: CountryField,
  /** Per month, in the country's currency. */
  priceCentavos: 'number.integer > 0',
});
export type SubscriptionPlan = typeof SubscriptionPlan.infer;

export const SubscriptionStatus = type({
  productId: 'string',
  /** Identifies the account's latest subscription, and grants nothing. Null before the first checkout. */
  purchaseToken: 'string | null',
  /**
   * - `none`: nothing is paid or under way.
   * - `checkoutOpen`: the payment page has not been completed.
   * - `paymentInProcess`: the provider has yet to settle a charge. With a `paidUntil`, it is a renewal.
   * - `paymentRejected`: the latest charge failed. `start` replaces the subscription.
   * - `active`: an approved payment covers the present. The only state that proves payment.
   * - `expired`: the paid time is over, or was refunded.
   */
  state: "'none' | 'checkoutOpen' | 'paymentInProcess' | 'paymentRejected' | 'active' | 'expired'",
  /** The end of the paid time, which may be past. Null when no payment stands. */
  paidUntil: EpochMsField.or('null'),
  /** Whether the provider will charge again, which is also whether there is something to cancel. */
  willRenew: 'boolean',
});
export type SubscriptionStatus = typeof SubscriptionStatus.infer;

const STATUS_CALL = { requiresSession: true, request: NoFields, response: SubscriptionStatus } as const;

export const SUBSCRIPTION_ENDPOINTS = {
  getPlan: {
    method: 'GET',
    path: '/v1/plan',
    requiresSession: false,
    request: type({ country: CountryField }),
    response: SubscriptionPlan,
  },
  /** A repeated call returns the same checkout. `payerEmail` is that of the payer's Mercado Pago account. */
  start: {
    method: 'POST',
    path: '/v1/subscription/start',
    requiresSession: true,
    request: type({ country: CountryField, payerEmail: EmailField }),
    response: type({ checkoutUrl: /^https?:\/\// }),
  },
  /** Answers from the stored record, and asks the provider only when that record is due for a check. */
  getStatus: { method: 'GET', path: '/v1/subscription', ...STATUS_CALL },
  /** Asks the provider about the current subscription. For the return from the payment page. */
  confirm: { method: 'POST', path: '/v1/subscription/confirm', ...STATUS_CALL },
  /** Like `confirm`, and also asks about cancelled subscriptions that had a charge. */
  restore: { method: 'POST', path: '/v1/subscription/restore', ...STATUS_CALL },
  /** Stops renewal and keeps the paid time. Succeeds when there is nothing to cancel. */
  cancel: { method: 'POST', path: '/v1/subscription/cancel', ...STATUS_CALL },
} as const satisfies Record<string, Endpoint>;
