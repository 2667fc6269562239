import type { FastifyInstance, FastifyRequest } from 'fastify';
import { PRODUCT_ID, SUBSCRIPTION_ENDPOINTS } from '../../contract/subscriptions';
import { authenticateRequest, getTokenHash } from '../accounts/sessions';
import { addEndpoint } from '../http/endpoints';
import type { Services } from '../services';
import { getPlan } from './plans';

export function registerSubscriptionRoutes(app: FastifyInstance, services: Services): void {
  const { database, plans, rateLimiter, subscriptions } = services;

  /** For calls that always reach the provider, whose own rate limit all accounts share. */
  async function authorizePaymentCall(request: FastifyRequest): Promise<string> {
    const accountId = await authenticateRequest(database, request);
    await rateLimiter.consumeQuota('paymentCallsPerAccount', accountId);
    return accountId;
  }

  addEndpoint(app, SUBSCRIPTION_ENDPOINTS.getPlan, async ({ country }) => ({
    productId: PRODUCT_ID,
    country,
    priceCentavos: getPlan(plans, country).price,
  }));
  addEndpoint(app, SUBSCRIPTION_ENDPOINTS.getStatus, (_input, request) =>
    subscriptions.getStatus(getTokenHash(request)),
  );
  addEndpoint(app, SUBSCRIPTION_ENDPOINTS.start, async ({ country, payerEmail }, request) => ({
    checkoutUrl: await subscriptions.startCheckout(await authorizePaymentCall(request), country, payerEmail),
  }));
  addEndpoint(app, SUBSCRIPTION_ENDPOINTS.confirm, async (_input, request) =>
    subscriptions.confirmPurchase(await authorizePaymentCall(request)),
  );
  addEndpoint(app, SUBSCRIPTION_ENDPOINTS.restore, async (_input, request) =>
    subscriptions.restorePurchases(await authorizePaymentCall(request)),
  );
  addEndpoint(app, SUBSCRIPTION_ENDPOINTS.cancel, async (_input, request) =>
    subscriptions.cancelRenewal(await authorizePaymentCall(request)),
  );

  for (const { country } of plans) {
    app.post(`/v1/webhooks/payments/${country}`, async (request) => {
      await subscriptions.handleWebhook(country, request);
      return {};
    });
  }
}
