import { expect } from '@playwright/test';
import { DRIVER_EMAIL } from '../../support/account';
import { getRow, openTab } from './books-flows';
import { fillField, tapButton } from './flows';
import type { Drive } from './open-test-drive';

/** Screens below the top one stay in the page, hidden. */
export const expectText = ({ app }: Drive, text: string) =>
  expect(app.getByText(text).filter({ visible: true })).toBeVisible();

export async function tapSettingsRow(drive: Drive, name: string): Promise<void> {
  await openTab(drive, drive.messages.common.tabs.settings);
  await getRow(drive, name).click();
}

/** Starts on the Sign in screen. */
export async function requestCode(drive: Drive, email = DRIVER_EMAIL): Promise<void> {
  const { signIn } = drive.messages.account;
  await fillField(drive, signIn.email, email);
  await tapButton(drive, signIn.sendCode);
  await expectText(drive, signIn.codeSent);
}

export async function submitCode(drive: Drive, code: string): Promise<void> {
  const { signIn } = drive.messages.account;
  await fillField(drive, signIn.code, code);
  await tapButton(drive, signIn.submit);
}

/** Starts on the Sign in screen. */
export async function completeSignIn(drive: Drive, readCode = drive.readSignInCode): Promise<void> {
  await requestCode(drive);
  await submitCode(drive, await readCode());
}

export async function deleteAllData(drive: Drive): Promise<void> {
  const { deletion } = drive.messages.account;
  await tapSettingsRow(drive, deletion.title);
  await tapButton(drive, deletion.confirm);
  await expect(getRow(drive, drive.messages.onboarding.welcome.start)).toBeVisible();
}
