import { startCapturingApp, startPlannedApp, takeOffer } from '../support/driver';
import { expect, test } from './support/fixture';
import { tapButton } from './support/flows';
import { queryDatabase } from './support/query-database';

function startAppWithNewerDatabase() {
  const app = startPlannedApp();
  app.ports.database.execute('PRAGMA user_version = 999');
  return app;
}

test('a database from a newer version is kept through Retry and a cancelled replacement', async ({
  openDrive,
}) => {
  const drive = await openDrive({ seed: startAppWithNewerDatabase(), language: 'en' });

  await tapButton(drive, 'Retry');
  await tapButton(drive, 'Start over');
  await tapButton(drive, 'Cancel');

  await expect(drive.app.getByRole('alert')).toContainText('Update Rinde');
  expect(await queryDatabase(drive, 'SELECT * FROM plans')).toHaveLength(1);
});

test('a confirmed replacement of the database leads to onboarding', async ({ openDrive }) => {
  const drive = await openDrive({ seed: startAppWithNewerDatabase(), language: 'en' });

  await tapButton(drive, 'Start over');
  await tapButton(drive, 'Delete and start over');

  await expect(drive.app.getByRole('button', { name: 'Get started' })).toBeVisible();
});

test('a record that cannot be rendered shows the error screen', async ({ openDrive }) => {
  const seed = await startCapturingApp();
  takeOffer(seed);
  seed.ports.database.execute('UPDATE trips SET createdAt = ?', [Number.MAX_SAFE_INTEGER]);

  const drive = await openDrive({ seed, language: 'en' });

  await expect(drive.app.getByRole('alert')).toContainText("Couldn't show this screen");
});
