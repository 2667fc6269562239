import { beforeEach, expect, test } from 'vitest';
import { SUBSCRIPTION_ENDPOINTS } from '../../../contract/subscriptions';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../../src/domain/units';
import { advanceClock, type Driver, runInParallel, startDeployment } from '../support/deployment';
import { createPurchaseSteps } from '../support/purchases';

const { getStatus } = SUBSCRIPTION_ENDPOINTS;
const deployment = await startDeployment();
const { database, mercadoPago, runJobs } = deployment;
const { createDriverAtCheckout, createSubscriber, startCheckout } = createPurchaseSteps(deployment);

beforeEach(async () => {
  await database.query('DELETE FROM subscriptions');
});

/** Sweeps, and then reads the status with the provider down, so that only the sweep can have stored it. */
async function getStatusAfterSweep(driver: Driver) {
  await runJobs();
  mercadoPago.isAvailable = false;
  return driver.callEndpoint(getStatus);
}

async function countProviderRequests(operation: () => Promise<unknown>): Promise<number> {
  const { requestCount } = mercadoPago;
  await operation();
  return mercadoPago.requestCount - requestCount;
}

test('the sweep finds a payment', async () => {
  const { driver, preapproval } = await createDriverAtCheckout();
  mercadoPago.ledger.chargePayer(preapproval, 'approved');
  advanceClock(MS_PER_MINUTE);
  expect(await getStatusAfterSweep(driver)).toMatchObject({ state: 'active' });
});

test('the sweep finds a refund within three days', async () => {
  const { driver, payment } = await createSubscriber();
  payment.status = 'refunded';
  advanceClock(3 * MS_PER_DAY);
  expect(await getStatusAfterSweep(driver)).toMatchObject({ state: 'expired' });
});

test.each(['cancelled', 'canceled', 'paused'])(
  'the sweep finds that a subscription was %s',
  async (status) => {
    const { driver, preapproval } = await createSubscriber();
    preapproval.status = status;
    advanceClock(3 * MS_PER_DAY);
    expect(await getStatusAfterSweep(driver)).toMatchObject({ state: 'active', willRenew: false });
  },
);

test('the status call finds the payment of a checkout that was reopened after weeks', async () => {
  const { driver } = await createDriverAtCheckout();
  advanceClock(30 * MS_PER_DAY);
  mercadoPago.ledger.chargePayer(await startCheckout(driver), 'approved');
  advanceClock(MS_PER_MINUTE);
  expect(await driver.callEndpoint(getStatus)).toMatchObject({ state: 'active' });
});

test('the status call does not ask the provider when no check is due', async () => {
  const { driver } = await createSubscriber();
  advanceClock(MS_PER_DAY);
  expect(await countProviderRequests(() => driver.callEndpoint(getStatus))).toBe(0);
});

test('parallel sweeps check each subscription once', async () => {
  await runInParallel(10, createDriverAtCheckout);
  advanceClock(MS_PER_MINUTE);
  const requestsPerCheck = 2;
  expect(await countProviderRequests(() => runInParallel(2, runJobs))).toBe(10 * requestsPerCheck);
});

test('the sweep stops checking a checkout that was abandoned over ten days ago', async () => {
  await createDriverAtCheckout();
  advanceClock(11 * MS_PER_DAY);
  await runJobs();
  advanceClock(11 * MS_PER_DAY);
  expect(await countProviderRequests(runJobs)).toBe(0);
});
