import { expect, test } from 'vitest';
import { SUBSCRIPTION_ENDPOINTS } from '../../../contract/subscriptions';
import { ApiClient } from '../support/api-client';
import { createEmail, type Driver, startDeployment } from '../support/deployment';
import { createPurchaseSteps } from '../support/purchases';

const { getPlan, start, getStatus } = SUBSCRIPTION_ENDPOINTS;
const deployment = await startDeployment();
const { url, mercadoPago, signIn, startCopy } = deployment;
const { listPreapprovals, startCheckout, createDriverAtCheckout } = createPurchaseSteps(deployment);

function tryStart({ token, email }: Driver, serverUrl = url) {
  return new ApiClient(serverUrl, token).getOutcome(start, { country: 'MX', payerEmail: email });
}

test.each([
  ['MX', 9_900],
  ['AR', 599_950],
] as const)('the plan for %s needs no session and costs %d centavos', async (country, priceCentavos) => {
  const plan = await new ApiClient(url).callEndpoint(getPlan, { country });
  expect(plan).toEqual({ productId: 'rinde.monthly', country, priceCentavos });
});

test('a country without settings has no plan', async () => {
  const mexicoOnlyUrl = await startCopy({
    AR_PRICE_PESOS: '',
    AR_MERCADO_PAGO_ACCESS_TOKEN: '',
    AR_MERCADO_PAGO_WEBHOOK_SECRET: '',
  });
  expect(await new ApiClient(mexicoOnlyUrl).getOutcome(getPlan, { country: 'AR' })).toBe('planUnavailable');
});

test("a checkout asks for the country's price in decimal pesos, monthly", async () => {
  expect(await startCheckout(await signIn(), 'AR')).toMatchObject({
    back_url: 'https://rinde.example/checkout-return',
    auto_recurring: {
      frequency: 1,
      frequency_type: 'months',
      transaction_amount: 5999.5,
      currency_id: 'ARS',
    },
  });
});

test('a double tap that reaches two copies makes one subscription', async () => {
  const driver = await signIn();
  const clients = [driver, new ApiClient(await startCopy(), driver.token)];
  const heldReply = mercadoPago.holdNextReply('POST /preapproval');
  const taps = clients.map((client) =>
    client.callEndpoint(start, { country: 'MX', payerEmail: driver.email }),
  );
  const releaseReply = await heldReply;
  await deployment.waitForBlockedQueries(1);
  releaseReply();

  const [firstReply, secondReply] = await Promise.all(taps);
  expect(secondReply).toEqual(firstReply);
  expect(listPreapprovals(driver)).toHaveLength(1);
});

test("a change of the payer's e-mail cancels the open checkout", async () => {
  const { driver, preapproval } = await createDriverAtCheckout();
  const { checkoutUrl } = await driver.callEndpoint(start, { country: 'MX', payerEmail: createEmail() });
  expect(checkoutUrl).not.toBe(preapproval.init_point);
  expect(preapproval.status).toBe('cancelled');
});

test('a change of price cancels the open checkout', async () => {
  const { driver } = await createDriverAtCheckout();
  await tryStart(driver, await startCopy({ MX_PRICE_PESOS: '129' }));
  expect(listPreapprovals(driver)).toMatchObject([
    { status: 'cancelled' },
    { status: 'pending', auto_recurring: { transaction_amount: 129 } },
  ]);
});

test.each(['approved', 'in_process'])(
  'no second checkout opens after an unseen %s payment',
  async (status) => {
    const { driver, preapproval } = await createDriverAtCheckout();
    mercadoPago.ledger.chargePayer(preapproval, status);
    expect(await tryStart(driver)).toBe('alreadySubscribed');
    expect(listPreapprovals(driver)).toMatchObject([{ status: 'authorized' }]);
  },
);

test('a new checkout replaces a subscription whose payment was rejected', async () => {
  const { driver, preapproval } = await createDriverAtCheckout();
  mercadoPago.ledger.chargePayer(preapproval, 'rejected');
  await startCheckout(driver);
  expect(listPreapprovals(driver)).toMatchObject([{ status: 'cancelled' }, { status: 'pending' }]);
});

test('a checkout whose creation timed out is found again, not created twice', async () => {
  const driver = await signIn();
  const shortTimeoutUrl = await startCopy({ MERCADO_PAGO_TIMEOUT_MS: '2000' });
  const heldReply = mercadoPago.holdNextReply('POST /preapproval');
  expect(await tryStart(driver, shortTimeoutUrl)).toBe('paymentsUnavailable');
  await heldReply;

  const preapproval = await startCheckout(driver);
  expect(listPreapprovals(driver)).toEqual([preapproval]);
});

test.each([
  [400, { message: 'Invalid payer_email' }, 'checkoutRefused'],
  [500, { message: 'Internal server error' }, 'paymentsUnavailable'],
  [201, '<html>', 'paymentsUnavailable'],
  [201, { id: 'a1', init_point: 'not a URL' }, 'paymentsUnavailable'],
])('the reply %d %j gives %s, and a retry succeeds', async (status, body, expectedOutcome) => {
  const driver = await signIn();
  mercadoPago.replaceNextReply('POST /preapproval', status, body);
  expect(await tryStart(driver)).toBe(expectedOutcome);
  expect(await driver.callEndpoint(getStatus)).toMatchObject({ state: 'none' });
  expect(await tryStart(driver)).toBe('ok');
  expect(listPreapprovals(driver)).toHaveLength(1);
});
