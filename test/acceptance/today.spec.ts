import { fromPesos } from '../../src/domain/money';
import { MS_PER_HOUR } from '../../src/domain/units';
import { driveMinutes, START_DATE, startCapturingApp, startPlannedApp, takeOffer } from '../support/driver';
import { expectFigure } from './support/figures';
import { expect, test } from './support/fixture';
import { startSession, tapButton } from './support/flows';

async function startAppAfterDriving(minutes: number) {
  const app = await startCapturingApp();
  driveMinutes(app, minutes);
  app.session.pauseSession();
  return app;
}

test('a pause stops the hours, and Resume needs one tap', async ({ openDrive }) => {
  const drive = await openDrive({ seed: startPlannedApp(), language: 'en' });
  await startSession(drive);
  await drive.advanceClock(MS_PER_HOUR);

  await tapButton(drive, 'Pause');
  await drive.advanceClock(2 * MS_PER_HOUR);
  await tapButton(drive, 'Resume');

  await expect(drive.app.getByText('Session running')).toBeVisible();
  await expectFigure(drive, 'Hours left', '7 h');
});

test('stopping after midnight offers to close the day on which the session started', async ({
  openDrive,
}) => {
  const seed = startPlannedApp();
  seed.ports.clock.setWallClock(`${START_DATE}T23:30`);
  const drive = await openDrive({ seed, language: 'en' });
  await startSession(drive);
  await drive.advanceClock(MS_PER_HOUR);

  await tapButton(drive, 'Stop session');
  await drive.app.getByRole('dialog').getByRole('button', { name: 'Close day' }).click();

  await expect(drive.app.getByText('Monday, March 1', { exact: true })).toBeVisible();
});

test('in the last hour, extending the plan lowers the required rate', async ({ openDrive }) => {
  const drive = await openDrive({ seed: await startAppAfterDriving(450), language: 'en' });
  await expectFigure(drive, 'Required per hour', '$2,400');

  await tapButton(drive, '+2 h');

  await expectFigure(drive, 'Required per hour', '$480');
});

test('over the planned hours, Today says so and requires the original rate', async ({ openDrive }) => {
  const drive = await openDrive({ seed: await startAppAfterDriving(500), language: 'en' });

  await expect(drive.app.getByText('Over planned hours')).toBeVisible();
  await expectFigure(drive, 'Required per hour', '$150');
});

test('with the goal reached, the planned rate can stay as the floor', async ({ openDrive }) => {
  const seed = await startCapturingApp();
  takeOffer(seed, { fare: 1300 });
  seed.session.pauseSession();
  const drive = await openDrive({ seed, language: 'en' });
  await expectFigure(drive, 'Required per hour', '$0');

  await tapButton(drive, 'Yes, keep it');

  await expectFigure(drive, 'Required per hour', '$150');
});

test('reopening a closed day warns that its typed totals are cleared', async ({ openDrive }) => {
  const seed = await startCapturingApp();
  takeOffer(seed);
  seed.session.closeDay(START_DATE, { actualPayout: fromPesos(524), actualDistanceMetres: null });
  const drive = await openDrive({ seed, language: 'en' });
  await expectFigure(drive, 'Day closed. You kept', '$500');

  await tapButton(drive, 'Reopen day');
  const dialog = drive.app.getByRole('dialog');
  await expect(dialog).toContainText('will be cleared');
  await dialog.getByRole('button', { name: 'Reopen day' }).click();

  await expectFigure(drive, 'Net so far', '$76');
});

test('a vehicle whose fuel has no price is reported', async ({ openDrive }) => {
  const seed = startPlannedApp();
  seed.settings.saveVehicle({ type: 'car', kmPerLitre: 15, fuelType: 'diesel' });

  const drive = await openDrive({ seed, language: 'en' });

  await expect(drive.app.getByRole('alert')).toContainText('Diesel has no price yet');
});
