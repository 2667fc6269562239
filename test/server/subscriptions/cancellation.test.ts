import { expect, test, vi } from 'vitest';
import { SUBSCRIPTION_ENDPOINTS } from '../../../contract/subscriptions';
import { MS_PER_DAY } from '../../../src/domain/units';
import { advanceClock, startDeployment } from '../support/deployment';
import { createPurchaseSteps, FIRST_RENEWAL_MS, SECOND_RENEWAL_MS } from '../support/purchases';

const { cancel, confirm, getStatus } = SUBSCRIPTION_ENDPOINTS;
const deployment = await startDeployment();
const { mercadoPago } = deployment;
const { createDriverAtCheckout, createSubscriber, startCheckout } = createPurchaseSteps(deployment);

const PAID_WITHOUT_RENEWAL = { state: 'active', paidUntil: FIRST_RENEWAL_MS, willRenew: false };

test('cancelling stops renewal and keeps the paid time', async () => {
  const { driver, preapproval } = await createSubscriber();
  expect(await driver.callEndpoint(cancel)).toMatchObject(PAID_WITHOUT_RENEWAL);
  expect(preapproval.status).toBe('cancelled');
});

test('a cancelled subscription expires on its paid date', async () => {
  const { driver } = await createSubscriber();
  await driver.callEndpoint(cancel);
  vi.setSystemTime(FIRST_RENEWAL_MS);
  expect(await driver.callEndpoint(getStatus)).toMatchObject({ state: 'expired' });
});

test('cancelling twice succeeds', async () => {
  const { driver } = await createSubscriber();
  await driver.callEndpoint(cancel);
  expect(await driver.callEndpoint(cancel)).toMatchObject(PAID_WITHOUT_RENEWAL);
});

test('cancelling succeeds when the payer already did it in Mercado Pago', async () => {
  const { driver, preapproval } = await createSubscriber();
  preapproval.status = 'cancelled';
  expect(await driver.callEndpoint(cancel)).toMatchObject(PAID_WITHOUT_RENEWAL);
});

test('a payment made just before cancelling still counts', async () => {
  const { driver, preapproval } = await createDriverAtCheckout();
  mercadoPago.ledger.chargePayer(preapproval, 'approved');
  expect(await driver.callEndpoint(cancel)).toMatchObject(PAID_WITHOUT_RENEWAL);
});

test('status 200 without effect is not reported as a cancellation', async () => {
  const { driver } = await createSubscriber();
  mercadoPago.replaceNextReply('PUT /preapproval/:id', 200, { status: 'cancelled' });
  expect(await driver.getOutcome(cancel)).toBe('paymentsUnavailable');
  expect(await driver.callEndpoint(getStatus)).toMatchObject({ willRenew: true });
});

test('subscribing again early loses no paid day', async () => {
  const { driver } = await createSubscriber();
  await driver.callEndpoint(cancel);
  advanceClock(MS_PER_DAY);
  mercadoPago.ledger.chargePayer(await startCheckout(driver), 'approved');
  expect(await driver.callEndpoint(confirm)).toMatchObject({ paidUntil: SECOND_RENEWAL_MS, willRenew: true });
});
