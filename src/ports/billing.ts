import type { SubscriptionPlan, SubscriptionStatus } from '../../contract/subscriptions';
import type { CountryCode } from '../domain/countries';
import type { ServerResult } from './server-result';

export interface Billing {
  getPlan(country: CountryCode): ServerResult<SubscriptionPlan>;
  /** Returns the page on which the driver pays. */
  startCheckout(
    token: string,
    country: CountryCode,
    payerEmail: string,
  ): ServerResult<{ checkoutUrl: string }>;
  getStatus(token: string): ServerResult<SubscriptionStatus>;
  confirmPayment(token: string): ServerResult<SubscriptionStatus>;
  restorePurchase(token: string): ServerResult<SubscriptionStatus>;
  cancelRenewal(token: string): ServerResult<SubscriptionStatus>;
}
