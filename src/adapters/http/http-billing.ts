import { SUBSCRIPTION_ENDPOINTS } from '../../../contract/subscriptions';
import type { Billing } from '../../ports/billing';
import type { HttpClient } from './http-client';

export function createHttpBilling({ callEndpoint }: HttpClient): Billing {
  return {
    getPlan: (country) => callEndpoint(SUBSCRIPTION_ENDPOINTS.getPlan, { country }),
    startCheckout: (token, country, payerEmail) =>
      callEndpoint(SUBSCRIPTION_ENDPOINTS.start, { country, payerEmail }, { token }),
    getStatus: (token) => callEndpoint(SUBSCRIPTION_ENDPOINTS.getStatus, {}, { token }),
    confirmPayment: (token) => callEndpoint(SUBSCRIPTION_ENDPOINTS.confirm, {}, { token }),
    restorePurchase: (token) => callEndpoint(SUBSCRIPTION_ENDPOINTS.restore, {}, { token }),
    cancelRenewal: (token) => callEndpoint(SUBSCRIPTION_ENDPOINTS.cancel, {}, { token }),
  };
}
