import { startApp } from '../support/app';
import { expectFigure } from './support/figures';
import { expect, test } from './support/fixture';
import { fillField, planDay, tapButton } from './support/flows';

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
