import type { CountryCode } from '../../src/domain/countries';
import type { Charge, ChargeSummary } from './charges';
import type { CheckoutRequest, Mandate } from './payment-provider';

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
  chargeSummary: ChargeSummary;
  /** When the mandate last changed, or the checkout was last handed out. */
  changedAt: Date;
  /** Null once no change is expected. */
  nextCheckAt: Date | null;
}
