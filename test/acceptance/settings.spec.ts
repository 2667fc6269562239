import { startApp } from '../support/app';
import { completeOnboarding, startPlannedApp } from '../support/driver';
import { fillNewTrip, getRow, openTab, selectOption } from './support/books-flows';
import { expectFigure } from './support/figures';
import { expect, test } from './support/fixture';
import { fillField, tapButton } from './support/flows';

const STANDARD_TRIP = { fare: 100, km: 12, minutes: 25 };

function startAppWithoutRecords() {
  const app = startApp();
  completeOnboarding(app);
  return app;
}

test('a minimum per km turns an offer below it red', async ({ openDrive }) => {
  const drive = await openDrive({ seed: startPlannedApp(), language: 'en' });
  await openTab(drive, 'Settings');
  await getRow(drive, 'Minimums for green').click();

  await fillField(drive, 'Minimum net per km', '6,5');
  await tapButton(drive, 'Save');

  await openTab(drive, 'Today');
  await fillNewTrip(drive, STANDARD_TRIP);
  await expect(drive.app.getByText(drive.messages.bubble.reasons.belowMinPerKm('$6.50'))).toBeVisible();
});

test('the fixed cost applies to the open day, and withholding to the next trip', async ({ openDrive }) => {
  const drive = await openDrive({ seed: startPlannedApp(), language: 'en' });
  await openTab(drive, 'Settings');
  await getRow(drive, 'Fixed cost and withholding').click();

  await fillField(drive, 'Fixed cost per working day', 250);
  await fillField(drive, 'Withheld by the platforms', '10%');
  await tapButton(drive, 'Save');

  await openTab(drive, 'Today');
  await expectFigure(drive, 'Net so far', '-$250');
  await fillNewTrip(drive, STANDARD_TRIP);
  await expectFigure(drive, 'Net after fuel', '$66');
});

test('the language and the voice switch survive a restart', async ({ openDrive }) => {
  const drive = await openDrive({ seed: startPlannedApp() });
  await openTab(drive, 'Ajustes');
  await drive.app.getByRole('switch', { name: 'Voz en el auto' }).click();
  await selectOption(drive, 'English');
  await expect(drive.app.getByRole('heading', { name: 'Settings' })).toBeVisible();

  await drive.reloadPage();

  await openTab(drive, 'Settings');
  await expect(drive.app.getByRole('switch', { name: 'Voice in the car' })).toBeChecked();
});

test('without records, the country changes after a confirmation', async ({ openDrive }) => {
  const drive = await openDrive({ seed: startAppWithoutRecords() });
  await openTab(drive, 'Ajustes');

  await selectOption(drive, 'Argentina');
  await tapButton(drive, 'Cambiar de país');

  await expect(drive.app.getByRole('radio', { name: 'Nafta súper' })).toBeVisible();
});

test('with records, the country is fixed', async ({ openDrive }) => {
  const drive = await openDrive({ seed: startPlannedApp(), language: 'en' });

  await openTab(drive, 'Settings');

  await expect(drive.app.getByText('You have records in its currency')).toBeVisible();
  await expect(drive.app.getByRole('radio', { name: 'Argentina' })).toHaveCount(0);
});

test('an export without records says so', async ({ openDrive }) => {
  const drive = await openDrive({ seed: startAppWithoutRecords(), language: 'en' });
  await openTab(drive, 'Settings');

  await getRow(drive, 'Export data as CSV').click();

  await expect(drive.app.getByRole('status')).toContainText('no trips or expenses to export');
});
