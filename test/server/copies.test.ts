import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { ACCOUNT_ENDPOINTS } from '../../contract/accounts';
import { SUBSCRIPTION_ENDPOINTS } from '../../contract/subscriptions';
import { migrateDatabase } from '../../server/database/migrate';
import { createTestDatabase } from '../support/test-database';
import { ApiClient } from './support/api-client';
import { createEmail, runInParallel, startDeployment } from './support/deployment';
import { createPurchaseSteps } from './support/purchases';

const { getStatus, cancel } = SUBSCRIPTION_ENDPOINTS;
const deployment = await startDeployment();
const { requestCode, signIn, startCopy } = deployment;

test('copies that start together on an empty database all finish migrating', async () => {
  const emptyDatabase = await createTestDatabase();
  onTestFinished(() => emptyDatabase.drop());
  const migrations = runInParallel(3, () => migrateDatabase(emptyDatabase.url, pino({ enabled: false })));
  await expect(migrations).resolves.toHaveLength(3);
});

test('a code from one copy signs in at another', async () => {
  const email = createEmail();
  const client = new ApiClient(await startCopy());
  const code = await requestCode(email);
  expect(await client.getOutcome(ACCOUNT_ENDPOINTS.verifyCode, { email, code })).toBe('ok');
});

test('a token revoked at one copy is refused by another at once', async () => {
  const driver = await signIn();
  const client = new ApiClient(await startCopy(), driver.token);
  await client.callEndpoint(getStatus);
  await driver.callEndpoint(ACCOUNT_ENDPOINTS.signOut);
  expect(await client.getOutcome(getStatus)).toBe('unauthorized');
});

test('a subscription cancelled at one copy stops renewing at another at once', async () => {
  const { driver } = await createPurchaseSteps(deployment).createSubscriber();
  const client = new ApiClient(await startCopy(), driver.token);
  expect(await client.callEndpoint(getStatus)).toMatchObject({ willRenew: true });
  const expectedStatus = await driver.callEndpoint(cancel);
  expect(await client.callEndpoint(getStatus)).toEqual(expectedStatus);
});
