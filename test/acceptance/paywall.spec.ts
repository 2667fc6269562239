import { MS_PER_DAY } from '../../src/domain/units';
import type { PaymentOutcome } from '../stand-ins/local-server/local-billing';
import { startAppAfterTrial } from '../support/account';
import { startPlannedApp } from '../support/driver';
import { completeSignIn, expectText } from './support/account-flows';
import { getRow, openTab } from './support/books-flows';
import { expectFigure } from './support/figures';
import { expect, test } from './support/fixture';
import { planDay, startSession, tapButton } from './support/flows';
import type { Drive } from './support/open-test-drive';
import { queryDatabase } from './support/query-database';

async function signInAtPaywall(drive: Drive): Promise<void> {
  await tapButton(drive, drive.messages.session.start);
  await tapButton(drive, drive.messages.account.paywall.signIn);
  await completeSignIn(drive);
}

async function submitPayment(drive: Drive, outcome: PaymentOutcome): Promise<void> {
  await tapButton(drive, drive.messages.account.paywall.subscribe);
  await drive.settlePayment(outcome);
}

test('acceptance check 7: a session on a third date opens the Paywall', async ({ openDrive }) => {
  const drive = await openDrive({ seed: await startAppAfterTrial(), language: 'en' });
  await tapButton(drive, drive.messages.session.start);

  await expectText(drive, 'Trial days used: 2 of 2');
  await expectFigure(drive, 'Monthly price', '$99');
  expect(await queryDatabase(drive, 'SELECT id FROM sessions')).toHaveLength(2);
});

test('acceptance check 8: a second session on the same day leaves one trial day used', async ({
  openDrive,
}) => {
  const seed = startPlannedApp();
  await seed.session.startSession();
  seed.session.stopSession();
  const drive = await openDrive({ seed, language: 'en' });
  await startSession(drive);

  await openTab(drive, 'Settings');
  await expectText(drive, 'Free trial: 1 of 2 days used');
});

test('a payment in process unlocks the session only once it is approved', async ({ openDrive }) => {
  const drive = await openDrive({ seed: await startAppAfterTrial() });
  const { paywall, subscription } = drive.messages.account;
  await signInAtPaywall(drive);
  await submitPayment(drive, 'pending');
  await expectText(drive, subscription.paymentInProcess);
  await expect(getRow(drive, paywall.subscribe)).toBeHidden();

  await drive.openLocalCheckout();
  await drive.settlePayment('approved');
  await startSession(drive);
});

test('a rejected payment can be made again', async ({ openDrive }) => {
  const drive = await openDrive({ seed: await startAppAfterTrial() });
  const { subscription } = drive.messages.account;
  await signInAtPaywall(drive);
  await submitPayment(drive, 'rejected');
  await expectText(drive, subscription.paymentRejected);

  await submitPayment(drive, 'approved');
  await startSession(drive);
});

test('a subscriber whose grace has run out is asked to connect, not to pay', async ({ openDrive }) => {
  const drive = await openDrive({ seed: await startAppAfterTrial() });
  const { paywall, subscription } = drive.messages.account;
  await signInAtPaywall(drive);
  await submitPayment(drive, 'approved');
  await expectText(drive, subscription.activated);
  await drive.setOffline(true);
  await drive.advanceClock(3 * MS_PER_DAY);
  await planDay(drive);
  await tapButton(drive, drive.messages.session.start);
  await expectText(drive, subscription.unconfirmed);
  await expect(getRow(drive, paywall.subscribe)).toBeHidden();

  await drive.setOffline(false);
  await startSession(drive);
});

test('the driver cannot subscribe before he has seen the price', async ({ openDrive }) => {
  const drive = await openDrive({ seed: await startAppAfterTrial() });
  const { account, common, session } = drive.messages;
  await signInAtPaywall(drive);
  await expectText(drive, account.paywall.payerEmail);
  await drive.setOffline(true);
  await drive.reloadPage();
  await tapButton(drive, session.start);
  await expectText(drive, account.paywall.priceFailed);
  await expect(getRow(drive, account.paywall.subscribe)).toBeDisabled();

  await drive.setOffline(false);
  await tapButton(drive, common.retry);
  await expect(getRow(drive, account.paywall.subscribe)).toBeEnabled();
});
