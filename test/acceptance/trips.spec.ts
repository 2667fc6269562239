import { fromPesos } from '../../src/domain/money';
import { START_DATE, startCapturingApp, startPlannedApp, takeOffer } from '../support/driver';
import { fillNewTrip, getRow, selectOption } from './support/books-flows';
import { expectFigure } from './support/figures';
import { expect, test } from './support/fixture';
import { fillField, tapButton } from './support/flows';

/** The trip pays 100 for 12 km, which burn 24. */
async function startAppWithTrip() {
  const app = await startCapturingApp();
  takeOffer(app);
  app.session.stopSession();
  return app;
}

test('Add trip gives the verdict and its reason as the numbers are typed', async ({ openDrive }) => {
  const drive = await openDrive({ seed: startPlannedApp(), language: 'en' });
  const { verdicts, reasons } = drive.messages.bubble;

  await fillNewTrip(drive, { fare: 100, km: 12, minutes: 25 });
  await expect(drive.app.getByText(verdicts.green + reasons.meetsHourlyRate('$150'))).toBeVisible();

  await fillField(drive, 'Offered fare', 60);
  await expect(drive.app.getByText(verdicts.red + reasons.belowHourlyRate('$150'))).toBeVisible();
});

test('a final fare replaces the offered one, until it is undone', async ({ openDrive }) => {
  const drive = await openDrive({ seed: await startAppWithTrip(), language: 'en' });
  await getRow(drive, '$100').click();

  await getRow(drive, 'Final fare').click();
  await fillField(drive, 'Final fare', '92,50');
  await tapButton(drive, 'Save');
  await expectFigure(drive, 'Net after fuel', '$68.50');

  await tapButton(drive, 'Undo');
  await expectFigure(drive, 'Net after fuel', '$76');
});

test("a corrected distance is priced at the trip's own fuel price", async ({ openDrive }) => {
  const seed = await startAppWithTrip();
  seed.settings.saveManualFuelPrice('regular', fromPesos(48));
  const drive = await openDrive({ seed, language: 'en' });
  await getRow(drive, '$100').click();

  await getRow(drive, 'Edit fare, km or time').click();
  await fillField(drive, 'Distance', 15);
  await tapButton(drive, 'Save');

  await expectFigure(drive, 'Fuel, estimated', '-$30');
});

test('Undo restores a deleted trip', async ({ openDrive }) => {
  const drive = await openDrive({ seed: await startAppWithTrip(), language: 'en' });
  await getRow(drive, '$100').click();
  await tapButton(drive, 'Delete trip');
  await expectFigure(drive, 'Net so far', '$0');

  await tapButton(drive, 'Undo');

  await expectFigure(drive, 'Net so far', '$76');
});

test('a cancellation asks before it clears a final fare', async ({ openDrive }) => {
  const seed = await startCapturingApp();
  seed.trips.correctTrip(takeOffer(seed), { finalFare: fromPesos(150) });
  seed.session.stopSession();
  const drive = await openDrive({ seed, language: 'en' });
  await getRow(drive, '$150').click();

  await drive.app.getByRole('switch', { name: 'It was cancelled' }).click();
  await tapButton(drive, 'Leave it');
  await expectFigure(drive, 'Net after fuel', '$126');

  await drive.app.getByRole('switch', { name: 'It was cancelled' }).click();
  await tapButton(drive, 'Yes, change it');
  await expectFigure(drive, 'Net after fuel', '$0');
});

test('a trip that is removed while its screen is open is reported', async ({ openDrive }) => {
  const seed = await startAppWithTrip();
  // Stands in for a sync that brings another phone's deletion.
  seed.ports.database.execute('CREATE TRIGGER removeTrip AFTER INSERT ON trips BEGIN DELETE FROM trips; END');
  const drive = await openDrive({ seed, language: 'en' });
  await getRow(drive, '$100').click();

  await selectOption(drive, '$20');

  await expect(drive.app.getByRole('alert')).toContainText('This record no longer exists');
});

test('Close day corrects its summary as the real payout and distance are typed', async ({ openDrive }) => {
  const drive = await openDrive({ seed: await startAppWithTrip(), language: 'en' });
  await tapButton(drive, 'Close day');

  await fillField(drive, 'cash and tips included', 130);
  await fillField(drive, 'Total km driven', 20);

  await expectFigure(drive, 'Adjustment to real payout', '$30');
  await expectFigure(drive, 'Fuel, from real km', '-$40');
  await expectFigure(drive, 'You keep', '$90');
  await expectFigure(drive, 'Per km', '$4.50');
});

test('a trip on a day closed with a real payout says that the payout fixes the total', async ({
  openDrive,
}) => {
  const seed = await startAppWithTrip();
  seed.session.closeDay(START_DATE, { actualPayout: fromPesos(130), actualDistanceMetres: null });
  const drive = await openDrive({ seed, language: 'en' });

  await getRow(drive, '$100').click();

  await expect(drive.app.getByRole('alert')).toContainText('You closed this day with a payout of $130');
});

test('opening a trip withdraws the Undo that would delete it', async ({ openDrive }) => {
  const drive = await openDrive({ seed: startPlannedApp(), language: 'en' });
  await fillNewTrip(drive, { fare: 100, km: 12, minutes: 25 });
  await tapButton(drive, 'Save');
  const undoButton = drive.app.getByRole('button', { name: 'Undo' });
  await expect(undoButton).toBeVisible();

  await getRow(drive, '$100').click();

  // Shorter than the 6 s after which the toast would hide by itself.
  await expect(undoButton).toBeHidden({ timeout: 4000 });
});
