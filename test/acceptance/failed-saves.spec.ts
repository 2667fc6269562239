import { startPlannedApp } from '../support/driver';
import { fillNewExpense, openTab, selectOption } from './support/books-flows';
import { expect, test } from './support/fixture';
import { tapButton } from './support/flows';

function startAppWithFailingTable(tableName: string) {
  const app = startPlannedApp();
  app.ports.database.execute(
    `CREATE TRIGGER failInsert BEFORE INSERT ON ${tableName} BEGIN SELECT RAISE(ABORT, 'disk full'); END`,
  );
  return app;
}

test('a form that cannot be saved stays open with its input', async ({ openDrive }) => {
  const drive = await openDrive({ seed: startAppWithFailingTable('expenses'), language: 'en' });
  await fillNewExpense(drive, 'Wash', '80');

  await tapButton(drive, 'Save');

  await expect(drive.app.getByRole('status')).toContainText('Nothing was saved');
  await expect(drive.app.getByRole('textbox', { name: 'Amount' })).toHaveValue('80');
});

test('a switch that cannot be saved keeps its stored position', async ({ openDrive }) => {
  const drive = await openDrive({ seed: startAppWithFailingTable('preferences'), language: 'en' });
  await openTab(drive, 'Settings');
  const voiceSwitch = drive.app.getByRole('switch', { name: 'Voice in the car' });
  await expect(voiceSwitch).not.toBeChecked();

  await voiceSwitch.click();

  await expect(drive.app.getByRole('status')).toContainText('Nothing was saved');
  await expect(voiceSwitch).not.toBeChecked();
});

test('a choice that cannot be saved keeps its stored option', async ({ openDrive }) => {
  const drive = await openDrive({ seed: startAppWithFailingTable('preferences'), language: 'en' });
  await openTab(drive, 'Settings');

  await selectOption(drive, 'Español');

  await expect(drive.app.getByRole('status')).toContainText('Nothing was saved');
  await expect(drive.app.getByRole('radio', { name: 'English' })).toBeChecked();
});
