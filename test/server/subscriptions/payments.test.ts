import { expect, test, vi } from 'vitest';
import { SUBSCRIPTION_ENDPOINTS } from '../../../contract/subscriptions';
import { MS_PER_DAY } from '../../../src/domain/units';
import { ApiClient } from '../support/api-client';
import { advanceClock, startDeployment } from '../support/deployment';
import { createPurchaseSteps, FIRST_RENEWAL_MS, SECOND_RENEWAL_MS } from '../support/purchases';

const { confirm, restore, getStatus } = SUBSCRIPTION_ENDPOINTS;
const deployment = await startDeployment();
const { mercadoPago, signIn, startCopy } = deployment;
const { ledger } = mercadoPago;
const { createDriverAtCheckout, createSubscriber } = createPurchaseSteps(deployment);

test('a new account has no subscription', async () => {
  const driver = await signIn();
  expect(await driver.callEndpoint(getStatus)).toEqual({
    productId: 'rinde.monthly',
    purchaseToken: null,
    state: 'none',
    paidUntil: null,
    willRenew: false,
  });
});

test('an approved payment buys one calendar month', async () => {
  const { driver, preapproval } = await createSubscriber();
  expect(await driver.callEndpoint(getStatus)).toMatchObject({
    purchaseToken: preapproval.external_reference,
    state: 'active',
    paidUntil: FIRST_RENEWAL_MS,
    willRenew: true,
  });
});

test('nothing that the app sends activates a subscription', async () => {
  const { preapproval } = await createSubscriber();
  const { driver } = await createDriverAtCheckout();
  const claim = {
    state: 'active',
    paidUntil: FIRST_RENEWAL_MS,
    purchaseToken: preapproval.external_reference,
  };
  expect(await driver.callEndpoint(confirm, claim)).toMatchObject({ state: 'checkoutOpen', paidUntil: null });
});

test('an authorised subscription with no payment is only in process', async () => {
  const { driver, preapproval } = await createDriverAtCheckout();
  preapproval.status = 'authorized';
  ledger.scheduleInvoice(preapproval);
  expect(await driver.callEndpoint(confirm)).toMatchObject({ state: 'paymentInProcess', paidUntil: null });
});

test.each([
  ['pending', 'paymentInProcess'],
  ['in_process', 'paymentInProcess'],
  ['authorized', 'paymentInProcess'],
  ['rejected', 'paymentRejected'],
  ['cancelled', 'paymentRejected'],
  ['undocumented', 'paymentRejected'],
])('a processed invoice whose payment is %s gives %s', async (paymentStatus, state) => {
  const { driver, preapproval } = await createDriverAtCheckout();
  ledger.chargePayer(preapproval, paymentStatus);
  expect(await driver.callEndpoint(confirm)).toMatchObject({ state, paidUntil: null });
});

test.each([{ transaction_amount: 98.99 }, { currency_id: 'ARS' }])(
  'an approved payment with %j does not activate',
  async (difference) => {
    const { driver, preapproval } = await createDriverAtCheckout();
    Object.assign(ledger.chargePayer(preapproval, 'approved').payment, difference);
    expect(await driver.callEndpoint(confirm)).toMatchObject({ state: 'paymentRejected', paidUntil: null });
  },
);

test.each(['refunded', 'charged_back'])('a %s payment loses its month', async (paymentStatus) => {
  const { driver, payment } = await createSubscriber();
  payment.status = paymentStatus;
  expect(await driver.callEndpoint(restore)).toMatchObject({ state: 'expired', paidUntil: null });
});

test('a renewal is in process until it is charged', async () => {
  const { driver } = await createSubscriber();
  vi.setSystemTime(FIRST_RENEWAL_MS);
  const status = await driver.callEndpoint(getStatus);
  expect(status).toMatchObject({ state: 'paymentInProcess', paidUntil: FIRST_RENEWAL_MS });
});

test.each([
  ['approved', { state: 'active', paidUntil: SECOND_RENEWAL_MS }],
  ['rejected', { state: 'paymentRejected', paidUntil: FIRST_RENEWAL_MS }],
])('a renewal that is %s gives %j', async (paymentStatus, expectedStatus) => {
  const { driver, preapproval } = await createSubscriber();
  vi.setSystemTime(FIRST_RENEWAL_MS);
  ledger.chargePayer(preapproval, paymentStatus);
  expect(await driver.callEndpoint(getStatus)).toMatchObject(expectedStatus);
});

test('a retried charge pays for the month from its first due date', async () => {
  const { driver, preapproval } = await createDriverAtCheckout();
  const { invoice } = ledger.chargePayer(preapproval, 'rejected');
  await driver.callEndpoint(confirm);
  advanceClock(4 * MS_PER_DAY);
  ledger.chargePayer(preapproval, 'approved', invoice);
  expect(await driver.callEndpoint(confirm)).toMatchObject({ state: 'active', paidUntil: FIRST_RENEWAL_MS });
});

test('invoices beyond the first page of the search count', async () => {
  const { driver, preapproval } = await createDriverAtCheckout();
  for (let monthIndex = 0; monthIndex < 24; monthIndex++) {
    vi.setSystemTime(Date.UTC(2028, monthIndex, 1));
    ledger.chargePayer(preapproval, 'approved');
  }
  expect(await driver.callEndpoint(confirm)).toMatchObject({ paidUntil: Date.UTC(2030, 0, 1) });
});

test('a paid invoice that the search omits keeps its month', async () => {
  const { driver } = await createSubscriber();
  mercadoPago.replaceNextReply('GET /authorized_payments/search', 200, { paging: { total: 0 }, results: [] });
  expect(await driver.callEndpoint(confirm)).toMatchObject({ state: 'active' });
});

test('a subscriber keeps the agreed price when the plan changes', async () => {
  const { driver } = await createSubscriber();
  const client = new ApiClient(await startCopy({ MX_PRICE_PESOS: '129' }), driver.token);
  expect(await client.callEndpoint(confirm)).toMatchObject({ state: 'active' });
});

test('a new phone restores a payment that the old one never confirmed', async () => {
  const { driver, preapproval } = await createDriverAtCheckout();
  ledger.chargePayer(preapproval, 'approved');
  const newPhone = await signIn(driver.email);
  expect(await newPhone.callEndpoint(restore)).toMatchObject({
    state: 'active',
    paidUntil: FIRST_RENEWAL_MS,
  });
});

test('the status falls back on the stored record while Mercado Pago is down', async () => {
  const { driver } = await createSubscriber();
  advanceClock(10 * MS_PER_DAY);
  mercadoPago.isAvailable = false;
  expect(await driver.getOutcome(confirm)).toBe('paymentsUnavailable');
  expect(await driver.callEndpoint(getStatus)).toMatchObject({ state: 'active' });
});
