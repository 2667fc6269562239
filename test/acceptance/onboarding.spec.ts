import { startApp } from '../support/app';
import { expectText } from './support/account-flows';
import { expectFigure } from './support/figures';
import { expect, test } from './support/fixture';
import { advanceToFuelPrice, fillField, planDay, tapButton } from './support/flows';

test('choosing Argentina on a Mexican phone offers GNC and formats Argentine pesos', async ({
  openDrive,
}) => {
  const drive = await openDrive({ country: 'MX', language: 'en' });
  await tapButton(drive, 'Get started');
  await tapButton(drive, 'Continue');
  await expect(drive.app.getByRole('heading', { name: 'Permissions' })).toBeVisible();
  await tapButton(drive, 'Continue');

  await drive.app.getByRole('radio', { name: 'Argentina' }).click();
  await tapButton(drive, 'Continue');
  await drive.app.getByRole('radio', { name: 'GNC' }).click();
  await fillField(drive, 'Km per m³', '13,5');
  await tapButton(drive, 'Continue');
  await fillField(drive, 'Manual price per m³', '650');
  await tapButton(drive, 'Save');
  await planDay(drive, 100_000, 8);

  await expectFigure(drive, 'Required per hour', '$ 12.500');
});

test('onboarding that was left before the fuel price resumes at the vehicle', async ({ openDrive }) => {
  const seed = startApp();
  seed.settings.saveCountry('MX');
  seed.settings.saveVehicle({ type: 'motorcycle', kmPerLitre: 35, fuelType: 'regular' });

  const drive = await openDrive({ seed, language: 'en' });

  await expect(drive.app.getByRole('radio', { name: 'Motorcycle' })).toBeChecked();
  await expect(drive.app.getByRole('textbox', { name: 'Km per litre' })).toHaveValue('35');
});

test('going back past the saved vehicle asks no question', async ({ openDrive }) => {
  const drive = await openDrive({ language: 'en' });
  await advanceToFuelPrice(drive);
  await expectText(drive, 'Step 5 of 5');
  await tapButton(drive, 'Back');
  await expectText(drive, 'Step 4 of 5');

  await tapButton(drive, 'Back');

  await expectText(drive, 'Step 3 of 5');
});
