import type { CountryCode } from '../../src/domain/countries';
import type { Centavos } from '../../src/domain/money';
import { ApiError } from '../http/api-error';
import type { PaymentProvider } from './payment-provider';

export interface Plan {
  country: CountryCode;
  /** Per month, for new subscriptions. Existing ones keep the price that they agreed to. */
  price: Centavos;
  provider: PaymentProvider;
}

export function getPlan(plans: readonly Plan[], country: CountryCode): Plan {
  const plan = plans.find((candidate) => candidate.country === country);
  if (!plan) throw new ApiError('planUnavailable', `No plan is set for the country ${country}.`);
  return plan;
}
