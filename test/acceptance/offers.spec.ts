import { planDay, startPlannedApp } from '../support/driver';
import { expectFigure } from './support/figures';
import { expect, test } from './support/fixture';
import { startSession, takeOffer, tapButton } from './support/flows';
import type { Drive } from './support/open-test-drive';
import { queryDatabase } from './support/query-database';

const BUBBLE_TIMEOUT_MS = 20_000;

async function showStandardOffer(drive: Drive): Promise<void> {
  await startSession(drive);
  await drive.showTypedCard({ fare: 100, pickupKm: 2, tripKm: 10, pickupMin: 5, tripMin: 20 });
  await expect(drive.bubble).toHaveAttribute('data-type', 'offer');
}

async function openWaitingOffer(drive: Drive): Promise<void> {
  await showStandardOffer(drive);
  await drive.advanceClock(BUBBLE_TIMEOUT_MS);
  await drive.returnToApp();
  await tapButton(drive, 'Review');
}

test('acceptance check 2: the bubble shows net 76, 6.33 per km and 182.4 per hour', async ({ openDrive }) => {
  const drive = await openDrive({ seed: startPlannedApp(), language: 'en' });

  await showStandardOffer(drive);

  for (const expectedText of ['$76', '$6.33/km', '$182.40/h']) {
    await expect(drive.bubble.getByText(expectedText, { exact: true })).toBeVisible();
  }
});

for (const [requiredPerHour, expectedVerdict] of [
  [150, 'green'],
  [200, 'red'],
] as const) {
  test(`acceptance check 3: the offer is ${expectedVerdict} at a required rate of ${requiredPerHour}`, async ({
    openDrive,
  }) => {
    const seed = startPlannedApp();
    planDay(seed, requiredPerHour * 8, 8);
    const drive = await openDrive({ seed, language: 'en' });
    await expectFigure(drive, 'Required per hour', `$${requiredPerHour}`);

    await showStandardOffer(drive);

    await expect(drive.bubble).toHaveAttribute('data-accent', expectedVerdict);
  });
}

test('acceptance check 4: "Took it" saves only numbers, and lowers the remaining amount', async ({
  openDrive,
}) => {
  const drive = await openDrive({ seed: startPlannedApp(), language: 'en' });
  await startSession(drive);

  await takeOffer(drive);

  await expectFigure(drive, 'Remaining', '$1,124');
  const [{ id, date, verdict, ...numericFields }] = await queryDatabase(drive, 'SELECT * FROM trips');
  expect([id, date, verdict]).toEqual([expect.stringMatching(/^[\da-f-]{36}$/), '2027-03-01', 'green']);
  expect(numericFields).toMatchObject({ fare: 10_000, fuelCost: 2400, remainingAfter: 112_400 });
  expect(Object.values(numericFields).filter((value) => typeof value === 'string')).toEqual([]);
});

test('an unanswered offer waits on Today, and confirming it records the trip', async ({ openDrive }) => {
  const drive = await openDrive({ seed: startPlannedApp(), language: 'en' });
  await openWaitingOffer(drive);

  await tapButton(drive, 'Took it');
  await tapButton(drive, 'Done');

  await expectFigure(drive, 'Net so far', '$76');
});

test('Undo brings back a discarded offer', async ({ openDrive }) => {
  const drive = await openDrive({ seed: startPlannedApp(), language: 'en' });
  await openWaitingOffer(drive);
  await tapButton(drive, 'Discard');
  await expect(drive.app.getByText('All caught up')).toBeVisible();

  await tapButton(drive, 'Undo');

  await expect(drive.app.getByRole('group', { name: 'Fare $100' })).toBeVisible();
});

test('after the process is killed, Today counts the lost offers and gives battery help', async ({
  openDrive,
}) => {
  const drive = await openDrive({ seed: startPlannedApp(), language: 'en' });
  await showStandardOffer(drive);

  await drive.reloadPage();

  await expect(drive.app.getByText('1 unconfirmed offer was lost')).toBeVisible();
  await expect(drive.app.getByText("set Rinde's battery use to “Unrestricted”")).toBeVisible();
});
