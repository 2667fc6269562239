import { startAppAfterTrial } from '../support/account';
import { completeSignIn, deleteAllData, expectText, tapSettingsRow } from './support/account-flows';
import { openTab } from './support/books-flows';
import { expect, test } from './support/fixture';
import { completeOnboarding, tapButton } from './support/flows';
import { queryDatabase } from './support/query-database';

test('acceptance check 11: deleting all data returns to onboarding, with an empty history', async ({
  openDrive,
}) => {
  const drive = await openDrive({ seed: await startAppAfterTrial() });
  await deleteAllData(drive);

  await completeOnboarding(drive);
  await openTab(drive, drive.messages.common.tabs.history);
  await expectText(drive, drive.messages.history.empty.title);
});

test('cancelling the confirmation deletes nothing', async ({ openDrive }) => {
  const drive = await openDrive({ seed: await startAppAfterTrial() });
  await tapSettingsRow(drive, drive.messages.account.deletion.title);
  await tapButton(drive, drive.messages.common.cancel);
  await openTab(drive, drive.messages.common.tabs.today);

  expect(await queryDatabase(drive, 'SELECT id FROM trips')).toHaveLength(2);
});

test('offline, the driver is told that the account remains, until it is deleted', async ({ openDrive }) => {
  const drive = await openDrive({ seed: await startAppAfterTrial() });
  const { signIn, deletion, accountAndBackup } = drive.messages.account;
  await tapSettingsRow(drive, signIn.title);
  await completeSignIn(drive);
  await expectText(drive, accountAndBackup);
  await drive.setOffline(true);
  await deleteAllData(drive);
  await expectText(drive, deletion.pending);

  await drive.setOffline(false);
  await expect(drive.app.getByText(deletion.pending)).toBeHidden();
});
