import { expect, test } from 'vitest';
import { BACKUP_ENDPOINTS } from '../../contract/backups';
import { SUBSCRIPTION_ENDPOINTS } from '../../contract/subscriptions';
import { TRIAL_ENDPOINTS } from '../../contract/trial';
import { ALL_ENDPOINTS, VALID_INPUT } from './support/all-endpoints';
import { ApiClient } from './support/api-client';
import { createDayUnit, createPush, pullAllUnits } from './support/backup-units';
import { startDeployment } from './support/deployment';
import { createPurchaseSteps } from './support/purchases';

const SESSION_ENDPOINTS = ALL_ENDPOINTS.filter((endpoint) => endpoint.requiresSession);
const deployment = await startDeployment();
const { url, signIn } = deployment;
const { createSubscriber } = createPurchaseSteps(deployment);

async function createAccountWithData() {
  const { driver } = await createSubscriber();
  await driver.callEndpoint(BACKUP_ENDPOINTS.push, createPush(0, createDayUnit(0, 'private')));
  await driver.callEndpoint(TRIAL_ENDPOINTS.mergeDates, { dates: ['2027-03-01'] });
  return driver;
}

async function readAccountData(client: ApiClient) {
  return {
    status: await client.callEndpoint(SUBSCRIPTION_ENDPOINTS.restore),
    units: await pullAllUnits(client),
    trial: await client.callEndpoint(TRIAL_ENDPOINTS.mergeDates, { dates: [] }),
  };
}

test.each(SESSION_ENDPOINTS)(
  '$method $path refuses a user id, an e-mail or nothing as bearer',
  async (endpoint) => {
    const { userId, email } = await signIn();
    for (const bearer of [userId, email, '']) {
      expect(await new ApiClient(url, bearer).getOutcome(endpoint, VALID_INPUT)).toBe('unauthorized');
    }
  },
);

test("an account sees nothing of another's, even with the same payer", async () => {
  const owner = await createAccountWithData();
  const other = await signIn();
  await other.callEndpoint(SUBSCRIPTION_ENDPOINTS.start, { country: 'MX', payerEmail: owner.email });
  expect(await readAccountData(other)).toMatchObject({
    status: { state: 'checkoutOpen', paidUntil: null },
    units: [],
    trial: { dates: [] },
  });
});

test.each(SESSION_ENDPOINTS)("$method $path changes nothing of another account's", async (endpoint) => {
  const owner = await createAccountWithData();
  const expectedData = await readAccountData(owner);
  const { userId, email } = owner;
  const input = { ...VALID_INPUT, userId, accountId: userId, email, payerEmail: email };
  await (await signIn()).callEndpoint(endpoint, input);
  expect(await readAccountData(owner)).toEqual(expectedData);
});
