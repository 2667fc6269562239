import { DRIVER_EMAIL } from '../support/account';
import { startPlannedApp } from '../support/driver';
import { completeSignIn, expectText, requestCode, submitCode, tapSettingsRow } from './support/account-flows';
import { getRow } from './support/books-flows';
import { expect, test } from './support/fixture';
import { fillField, tapButton } from './support/flows';
import type { Drive, DriveOptions } from './support/open-test-drive';

async function openSignIn(openDrive: (options: DriveOptions) => Promise<Drive>) {
  const drive = await openDrive({ seed: startPlannedApp() });
  await tapSettingsRow(drive, drive.messages.account.signIn.title);
  return { drive, ...drive.messages.account };
}

test('an incomplete address gets a message by the field', async ({ openDrive }) => {
  const { drive, signIn } = await openSignIn(openDrive);
  await fillField(drive, signIn.email, 'driver@');
  await tapButton(drive, signIn.sendCode);

  await expectText(drive, signIn.invalidEmail);
});

test('capitals and spaces in the address and the code do not matter', async ({ openDrive }) => {
  const { drive, accountAndBackup } = await openSignIn(openDrive);
  await requestCode(drive, 'Driver@Example. com');
  await submitCode(drive, (await drive.readSignInCode()).replace(/^.../, '$& '));

  await getRow(drive, accountAndBackup).click();
  await expect(drive.app.getByText(DRIVER_EMAIL, { exact: true })).toBeVisible();
});

test('a wrong code gets a message by the field', async ({ openDrive }) => {
  const { drive, failures } = await openSignIn(openDrive);
  await requestCode(drive);
  await submitCode(drive, (await drive.readSignInCode()) === '000000' ? '111111' : '000000');

  await expectText(drive, failures.codeIncorrect);
});

test('offline, signing in says so and keeps the address', async ({ openDrive }) => {
  const { drive, signIn, failures } = await openSignIn(openDrive);
  await drive.setOffline(true);
  await fillField(drive, signIn.email, DRIVER_EMAIL);
  await tapButton(drive, signIn.sendCode);

  await expectText(drive, failures.unreachable);
  await expect(drive.app.getByRole('textbox')).toHaveValue(DRIVER_EMAIL);
});

test('signing out returns to Settings, which offers to sign in again', async ({ openDrive }) => {
  const { drive, signIn, signOut, accountAndBackup } = await openSignIn(openDrive);
  await completeSignIn(drive);
  await getRow(drive, accountAndBackup).click();
  await getRow(drive, signOut.title).click();
  await drive.app.getByRole('dialog').getByRole('button', { name: signOut.title }).click();

  await expect(getRow(drive, signIn.title)).toBeVisible();
});

test('a new phone is told that its account has no backup', async ({ openDrive }) => {
  const drive = await openDrive();
  await tapButton(drive, drive.messages.onboarding.welcome.signIn);
  await completeSignIn(drive);

  await expectText(drive, drive.messages.account.signIn.noBackup);
});
