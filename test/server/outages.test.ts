import { afterEach, expect, test } from 'vitest';
import { ACCOUNT_ENDPOINTS } from '../../contract/accounts';
import { BACKUP_ENDPOINTS } from '../../contract/backups';
import { SUBSCRIPTION_ENDPOINTS } from '../../contract/subscriptions';
import { ALL_ENDPOINTS, VALID_INPUT } from './support/all-endpoints';
import { ApiClient, readOutcome } from './support/api-client';
import { createDayUnit, createPush, pullAllUnits } from './support/backup-units';
import { createEmail, startDeployment } from './support/deployment';
import { createPurchaseSteps } from './support/purchases';

const { push } = BACKUP_ENDPOINTS;
const deployment = await startDeployment();
const { url, database, testDatabase, mailbox, mercadoPago, requestCode, signIn } = deployment;
const { listPreapprovals, startCheckout } = createPurchaseSteps(deployment);

afterEach(() => testDatabase.setAvailable(true));

function tryRequestCode(email: string) {
  return new ApiClient(url).getOutcome(ACCOUNT_ENDPOINTS.requestCode, { email, language: 'es' });
}

test('the health route follows the database', async () => {
  await testDatabase.setAvailable(false);
  expect(await readOutcome(await fetch(`${url}/health`))).toBe('databaseUnavailable');
  await testDatabase.setAvailable(true);
  expect(await readOutcome(await fetch(`${url}/health`))).toBe('ok');
});

test('without the database, every call that needs it says so', async () => {
  const driver = await signIn();
  await testDatabase.setAvailable(false);
  for (const endpoint of ALL_ENDPOINTS.filter((candidate) => candidate !== SUBSCRIPTION_ENDPOINTS.getPlan)) {
    expect(await driver.getOutcome(endpoint, VALID_INPUT), endpoint.path).toBe('databaseUnavailable');
  }
});

test('a push that met a database outage succeeds when retried, beside the earlier units', async () => {
  const driver = await signIn();
  await driver.callEndpoint(push, createPush(0, createDayUnit(0)));
  const secondPush = createPush(1, createDayUnit(1));
  await testDatabase.setAvailable(false);
  expect(await driver.getOutcome(push, secondPush)).toBe('databaseUnavailable');

  await testDatabase.setAvailable(true);
  await driver.callEndpoint(push, secondPush);
  expect(await pullAllUnits(driver)).toEqual([createDayUnit(0), createDayUnit(1)]);
});

test('a transaction that loses its connection fails and stores nothing', async () => {
  const email = createEmail();
  const write = database.runTransaction(async (transaction) => {
    await transaction.query('INSERT INTO accounts (email) VALUES ($1)', [email]);
    await testDatabase.setAvailable(false);
  });
  await expect(write).rejects.toMatchObject({ code: 'databaseUnavailable' });
  await testDatabase.setAvailable(true);
  expect(await deployment.dumpDatabase()).not.toContain(email);
});

test('a checkout created while the database went down is recovered, not created twice', async () => {
  const driver = await signIn();
  const heldReply = mercadoPago.holdNextReply('POST /preapproval');
  const outcome = driver.getOutcome(SUBSCRIPTION_ENDPOINTS.start, {
    country: 'MX',
    payerEmail: driver.email,
  });
  const releaseReply = await heldReply;
  await testDatabase.setAvailable(false);
  releaseReply();
  expect(await outcome).toBe('databaseUnavailable');

  await testDatabase.setAvailable(true);
  const preapproval = await startCheckout(driver);
  expect(listPreapprovals(driver)).toEqual([preapproval]);
});

test("an SMTP outage is reported, and does not use up the address's limit", async () => {
  const email = createEmail();
  mailbox.isAvailable = false;
  for (let attemptIndex = 0; attemptIndex < 16; attemptIndex++) {
    expect(await tryRequestCode(email)).toBe('mailUnavailable');
  }
  mailbox.isAvailable = true;
  await expect(signIn(email)).resolves.toMatchObject({ email });
});

test('a code stays valid when the mail with its replacement is refused', async () => {
  const email = createEmail();
  const code = await requestCode(email);
  mailbox.isAcceptingMail = false;
  expect(await tryRequestCode(email)).toBe('mailUnavailable');
  expect(await new ApiClient(url).getOutcome(ACCOUNT_ENDPOINTS.verifyCode, { email, code })).toBe('ok');
});
