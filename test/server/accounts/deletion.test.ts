import { expect, test } from 'vitest';
import { ACCOUNT_ENDPOINTS } from '../../../contract/accounts';
import { BACKUP_ENDPOINTS } from '../../../contract/backups';
import { MS_PER_MINUTE } from '../../../src/domain/units';
import { createDayUnit, createPush } from '../support/backup-units';
import { advanceClock, startDeployment } from '../support/deployment';
import { createPurchaseSteps } from '../support/purchases';

const { deleteAccount } = ACCOUNT_ENDPOINTS;
const deployment = await startDeployment();
const { mercadoPago, signIn, runJobs, dumpDatabase } = deployment;
const { createSubscriber, startCheckout } = createPurchaseSteps(deployment);

async function deleteSubscriberDuringOutage() {
  const subscriber = await createSubscriber();
  mercadoPago.isAvailable = false;
  await subscriber.driver.callEndpoint(deleteAccount);
  return subscriber;
}

test('deletion cancels the subscription', async () => {
  const { driver, preapproval } = await createSubscriber();
  await driver.callEndpoint(deleteAccount);
  expect(preapproval.status).toBe('cancelled');
});

test('deletion leaves nothing of the account in any table', async () => {
  const { driver, preapproval } = await createSubscriber();
  await driver.callEndpoint(BACKUP_ENDPOINTS.push, createPush(0, createDayUnit(0, 'private note')));
  const storedValues = [driver.userId, driver.email, preapproval.id, btoa('private note')];
  const dumpBefore = await dumpDatabase();
  await driver.callEndpoint(deleteAccount);
  const dumpAfter = await dumpDatabase();
  expect(storedValues.filter((value) => dumpBefore.includes(value))).toEqual(storedValues);
  expect(storedValues.filter((value) => dumpAfter.includes(value))).toEqual([]);
});

test("another phone cannot upload the deleted account's records again", async () => {
  const driver = await signIn();
  const otherPhone = await signIn(driver.email);
  await driver.callEndpoint(deleteAccount);
  expect(await otherPhone.getOutcome(BACKUP_ENDPOINTS.push, createPush(0, createDayUnit(0)))).toBe(
    'unauthorized',
  );
});

test('a retried deletion spares a new account with the same address', async () => {
  const deleted = await signIn();
  await deleted.callEndpoint(deleteAccount);
  const recreated = await signIn(deleted.email);
  expect(await deleted.getOutcome(deleteAccount)).toBe('unauthorized');
  expect(await dumpDatabase()).toContain(recreated.userId);
});

test('deletion cancels a checkout that is being created at that moment', async () => {
  const driver = await signIn();
  const heldReply = mercadoPago.holdNextReply('POST /preapproval');
  const checkout = startCheckout(driver);
  const releaseReply = await heldReply;
  const deletion = driver.callEndpoint(deleteAccount);
  await deployment.waitForBlockedQueries(1);
  releaseReply();
  await deletion;
  expect((await checkout).status).toBe('cancelled');
});

test('the account is deleted even while Mercado Pago is down', async () => {
  const { driver } = await deleteSubscriberDuringOutage();
  expect(await dumpDatabase()).not.toContain(driver.userId);
});

test('a cancellation that failed at deletion is retried until it succeeds', async () => {
  const { preapproval } = await deleteSubscriberDuringOutage();
  await runJobs();
  expect(preapproval.status).toBe('authorized');

  mercadoPago.isAvailable = true;
  advanceClock(5 * MS_PER_MINUTE);
  await runJobs();
  expect(preapproval.status).toBe('cancelled');
  expect(await dumpDatabase()).not.toContain(preapproval.id);
});
