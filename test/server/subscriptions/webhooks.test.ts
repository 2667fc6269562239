import { expect, test } from 'vitest';
import { SUBSCRIPTION_ENDPOINTS } from '../../../contract/subscriptions';
import { SELLERS } from '../../stand-ins/mercado-pago/sellers';
import { ApiClient, readOutcome } from '../support/api-client';
import { runInParallel, startDeployment } from '../support/deployment';
import { createPurchaseSteps, FIRST_RENEWAL_MS } from '../support/purchases';

// The clock stands still, so no check falls due and `getStatus` shows only what webhooks have stored.
const { getStatus } = SUBSCRIPTION_ENDPOINTS;
const deployment = await startDeployment();
const { url, mercadoPago, waitForBlockedQueries } = deployment;
const { createDriverAtCheckout, sendWebhook } = createPurchaseSteps(deployment);

async function createUnseenPayment(paymentStatus = 'approved') {
  const { driver, preapproval } = await createDriverAtCheckout();
  return { driver, preapproval, ...mercadoPago.ledger.chargePayer(preapproval, paymentStatus) };
}

test.each([
  ['subscription_preapproval', 'preapproval'],
  ['subscription_authorized_payment', 'invoice'],
  ['payment', 'payment'],
] as const)('the topic %s triggers a read of the subscription', async (topic, resourceName) => {
  const { driver, ...resources } = await createUnseenPayment();
  expect(await driver.callEndpoint(getStatus)).toMatchObject({ state: 'checkoutOpen' });
  expect(await sendWebhook(topic, resources[resourceName].id)).toBe('ok');
  expect(await driver.callEndpoint(getStatus)).toMatchObject({ state: 'active' });
});

test('a signed webhook does not prove payment', async () => {
  const { driver, payment } = await createUnseenPayment('rejected');
  await sendWebhook('payment', payment.id);
  expect(await driver.callEndpoint(getStatus)).toMatchObject({ state: 'paymentRejected' });
});

test('repeated webhooks add no time', async () => {
  const { driver, payment } = await createUnseenPayment();
  const outcomes = await runInParallel(3, () => sendWebhook('payment', payment.id));
  expect(outcomes).toEqual(['ok', 'ok', 'ok']);
  expect(await driver.callEndpoint(getStatus)).toMatchObject({ paidUntil: FIRST_RENEWAL_MS });
});

test("the approval's webhook arriving after the refund's does not reactivate", async () => {
  const { driver, invoice, payment } = await createUnseenPayment();
  payment.status = 'refunded';
  await sendWebhook('payment', payment.id);
  await sendWebhook('subscription_authorized_payment', invoice.id);
  expect(await driver.callEndpoint(getStatus)).toMatchObject({ state: 'expired' });
});

test("a slow read for the approval's webhook does not overwrite the refund", async () => {
  const { driver, payment } = await createUnseenPayment();
  const heldReply = mercadoPago.holdNextReply('GET /v1/payments/:id');
  const approvalWebhook = sendWebhook('payment', payment.id);
  const releaseReply = await heldReply;

  payment.status = 'refunded';
  const refundWebhook = sendWebhook('payment', payment.id);
  await waitForBlockedQueries(1);
  releaseReply();
  await Promise.all([approvalWebhook, refundWebhook]);
  expect(await driver.callEndpoint(getStatus)).toMatchObject({ state: 'expired' });
});

test("a webhook signed with another country's secret is refused before any read", async () => {
  const { payment } = await createUnseenPayment();
  const { requestCount } = mercadoPago;
  expect(await sendWebhook('payment', payment.id, SELLERS.AR.webhookSecret)).toBe('unauthorized');
  expect(mercadoPago.requestCount).toBe(requestCount);
});

test.each([{}, { 'x-signature': 'ts=1,v1=abc' }])(
  'a webhook with the headers %j is refused',
  async (headers) => {
    const path = '/v1/webhooks/payments/MX?data.id=1';
    const response = await new ApiClient(url).postJsonText(path, '{"type":"payment"}', headers);
    expect(await readOutcome(response)).toBe('unauthorized');
  },
);

test.each(['payment', 'subscription_preapproval', 'merchant_order'])(
  'a %s webhook about something else is acknowledged',
  async (topic) => {
    expect(await sendWebhook(topic, 123456)).toBe('ok');
  },
);

test('a webhook fails when the read fails, so that it is sent again', async () => {
  const { preapproval } = await createUnseenPayment();
  mercadoPago.isAvailable = false;
  expect(await sendWebhook('subscription_preapproval', preapproval.id)).toBe('paymentsUnavailable');
});
