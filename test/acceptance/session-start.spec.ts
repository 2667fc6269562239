import { startPlannedApp } from '../support/driver';
import { expect, test } from './support/fixture';
import { startSession, tapButton } from './support/flows';
import type { DriveOptions } from './support/open-test-drive';
import { queryDatabase } from './support/query-database';

function createOptions(permissions: DriveOptions['permissions']): DriveOptions {
  return { seed: startPlannedApp(), language: 'en', permissions };
}

test('acceptance check 9: without draw-over, the app explains it and creates no session', async ({
  openDrive,
}) => {
  const drive = await openDrive(createOptions({ overlay: 'denied' }));

  await tapButton(drive, 'Start session');

  await expect(drive.app.getByText('Rinde needs permission to draw over other apps')).toBeVisible();
  await expect(drive.app.getByRole('button', { name: 'Open settings' })).toBeVisible();
  expect(await queryDatabase(drive, 'SELECT * FROM sessions')).toEqual([]);
});

test('granting draw-over in the settings leads on to the disclosure', async ({ openDrive }) => {
  const drive = await openDrive(createOptions({ overlay: 'denied' }));
  await tapButton(drive, 'Start session');
  await tapButton(drive, 'Open settings');

  await drive.setPermission('overlay', 'granted');
  await drive.returnToApp();

  await expect(drive.app.getByRole('heading', { name: 'Rinde will read your screen' })).toBeVisible();
});

test('returning without draw-over shows the help for restricted settings', async ({ openDrive }) => {
  const drive = await openDrive(createOptions({ overlay: 'denied' }));
  await tapButton(drive, 'Start session');
  await tapButton(drive, 'Open settings');

  await drive.returnToApp();

  await expect(drive.app.getByText('Allow restricted settings')).toBeVisible();
});

test('a phone that cannot grant draw-over is not sent to the settings', async ({ openDrive }) => {
  const drive = await openDrive(createOptions({ overlay: 'unsupported' }));

  await tapButton(drive, 'Start session');

  await expect(drive.app.getByText("This phone can't show the bubble")).toBeVisible();
  await expect(drive.app.getByRole('button', { name: 'Open settings' })).toBeHidden();
});

test('refused capture leaves the session idle, with a message', async ({ openDrive }) => {
  const drive = await openDrive(createOptions({ capture: 'ask' }));
  await tapButton(drive, 'Start session');
  await tapButton(drive, 'Agree and continue');

  await drive.answerPrompt('deny');

  await expect(drive.app.getByText("Without screen capture, Rinde can't read offers")).toBeVisible();
  expect(await queryDatabase(drive, 'SELECT * FROM sessions')).toEqual([]);
});

test('without notifications the session runs, with a warning', async ({ openDrive }) => {
  const drive = await openDrive(createOptions({ notifications: 'denied' }));

  await startSession(drive);

  await expect(drive.app.getByRole('alert')).toContainText('Notifications are off');
});
