import { startCapturingApp, startPlannedApp, takeOffer } from '../support/driver';
import { getRow, selectOption } from './support/books-flows';
import { expectFigure } from './support/figures';
import { test as baseTest, expect } from './support/fixture';
import { fillField, startSession, tapButton } from './support/flows';
import type { Drive } from './support/open-test-drive';

/** The form lies two screens deep, with its Save button over the trip's Delete button. */
const test = baseTest.extend<{ tipFormDrive: Drive }>({
  async tipFormDrive({ openDrive }, use) {
    const seed = await startCapturingApp();
    takeOffer(seed);
    seed.session.stopSession();
    const drive = await openDrive({ seed, language: 'en' });
    await getRow(drive, '$100 trip').click();
    await selectOption(drive, 'Other');
    await fillField(drive, 'Tip', 15);
    await use(drive);
  },
});

test('two presses on Save before the screen has gone close only that screen', async ({
  tipFormDrive: drive,
}) => {
  await getRow(drive, 'Save').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });

  await expectFigure(drive, 'Net after fuel', '$91');
});

test('the second tap on Save presses nothing on the screen underneath', async ({ tipFormDrive: drive }) => {
  await getRow(drive, 'Save').dblclick();

  await expect(drive.app.getByRole('status')).toHaveText('Trip saved');
  await expectFigure(drive, 'Net after fuel', '$91');
});

test('a double tap on Pause does not resume the session', async ({ openDrive }) => {
  const drive = await openDrive({ seed: startPlannedApp(), language: 'en' });
  await startSession(drive);

  await getRow(drive, 'Pause').dblclick();

  await getRow(drive, 'Resume').hover();
  await expect(drive.app.getByText(drive.messages.session.states.paused)).toBeVisible();
});

test('a double tap on a waiting offer records one trip, which Undo removes', async ({ openDrive }) => {
  const drive = await openDrive({ seed: startPlannedApp(), language: 'en' });
  await startSession(drive);
  for (const fare of [110, 120]) {
    await drive.showTypedCard({ fare });
    await expect(drive.bubble).toContainText(`$${fare}`);
    await drive.returnToApp();
  }
  await expect(drive.app.getByText(drive.messages.today.waitingOffers.count(2))).toBeVisible();
  await tapButton(drive, 'Review');

  await getRow(drive, 'Took it').first().dblclick();
  await tapButton(drive, 'Undo');

  await tapButton(drive, 'Back');
  await expectFigure(drive, 'Net so far', '$0');
});
