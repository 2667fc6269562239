import { fromPesos } from '../../src/domain/money';
import { MS_PER_DAY } from '../../src/domain/units';
import { startApp } from '../support/app';
import { completeOnboarding, startPlannedApp } from '../support/driver';
import { expectFigure } from './support/figures';
import { expect, test } from './support/fixture';
import * as flows from './support/flows';

const { fillField, tapButton } = flows;

function startOnboardedApp() {
  const app = startApp();
  completeOnboarding(app);
  return app;
}

test('acceptance check 1: a goal of 1,200 in 8 hours requires 150 per hour', async ({ openDrive }) => {
  const drive = await openDrive({ language: 'en' });
  await flows.completeOnboarding(drive);

  await flows.planDay(drive, 1200, 8);

  await expectFigure(drive, 'Goal', '$1,200');
  await expectFigure(drive, 'Required per hour', '$150');
});

test('the required rate follows the typing, and covers the fixed cost', async ({ openDrive }) => {
  const seed = startOnboardedApp();
  seed.settings.savePreferences({ fixedCost: fromPesos(400) });
  const drive = await openDrive({ seed, language: 'en' });

  await tapButton(drive, 'Plan day');
  await fillField(drive, 'Goal', '$ 1 200');
  await fillField(drive, 'Planned hours', '8');

  await expectFigure(drive, 'Required per hour', '$200');
  await expect(drive.app.getByText('fixed cost of $400')).toBeVisible();
});

test('hours past the limit get a message, and the form keeps what was typed', async ({ openDrive }) => {
  const drive = await openDrive({ seed: startOnboardedApp(), language: 'en' });

  await flows.planDay(drive, 1200, 17);

  await expect(drive.app.getByRole('alert')).toHaveText('Must be between 0.5 and 16');
  await expect(drive.app.getByRole('textbox', { name: 'Planned hours' })).toBeFocused();
  await expect(drive.app.getByRole('textbox', { name: 'Goal' })).toHaveValue('1200');
});

test('leaving with typed text asks first', async ({ openDrive }) => {
  const drive = await openDrive({ seed: startOnboardedApp(), language: 'en' });
  await tapButton(drive, 'Plan day');
  await fillField(drive, 'Goal', '900');

  await tapButton(drive, 'Back');
  await tapButton(drive, 'Keep editing');
  await expect(drive.app.getByRole('textbox', { name: 'Goal' })).toHaveValue('900');

  await tapButton(drive, 'Back');
  await tapButton(drive, 'Leave without saving');
  await expect(drive.app.getByRole('heading', { name: 'Plan your day' })).toBeVisible();
});

test('a new day starts from the last plan', async ({ openDrive }) => {
  const seed = startPlannedApp();
  seed.ports.clock.advanceTime(3 * MS_PER_DAY);
  const drive = await openDrive({ seed, language: 'en' });

  await tapButton(drive, 'Plan day');
  await tapButton(drive, 'Save plan');

  await expectFigure(drive, 'Goal', '$1,200');
  await expectFigure(drive, 'Hours left', '8 h');
});

test('a second vehicle and its fuel price are set up without losing the plan', async ({ openDrive }) => {
  const drive = await openDrive({ seed: startOnboardedApp(), language: 'en' });
  await tapButton(drive, 'Plan day');
  await fillField(drive, 'Goal', '600');
  await fillField(drive, 'Planned hours', '5');

  await drive.app.getByRole('radio', { name: 'Motorcycle' }).click();
  await tapButton(drive, 'Set up motorcycle');
  await drive.app.getByRole('radio', { name: 'Premium' }).click();
  await fillField(drive, 'Km per litre', '35');
  await tapButton(drive, 'Save');
  await fillField(drive, 'Manual price per litre', '26');
  await tapButton(drive, 'Save');
  await tapButton(drive, 'Save plan');

  await expectFigure(drive, 'Remaining', '$600');
});
