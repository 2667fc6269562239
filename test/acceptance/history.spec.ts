import { shiftDate } from '../../src/domain/local-date';
import { startApp } from '../support/app';
import { addExpense, completeOnboarding, START_DATE } from '../support/driver';
import { fillNewTrip, getRow, openTab, selectOption } from './support/books-flows';
import { expectFigure } from './support/figures';
import { expect, test } from './support/fixture';
import { fillField, tapButton } from './support/flows';

/** A wash of 10 pesos on each of the `dayCount` dates that end on March 1. */
function startAppWithWashes(dayCount: number) {
  const app = startApp();
  completeOnboarding(app);
  for (let index = 0; index < dayCount; index++)
    addExpense(app, 'wash', 10, { date: shiftDate(START_DATE, -index) });
  return app;
}

test('an empty History leads to Today', async ({ openDrive }) => {
  const drive = await openDrive({ seed: startAppWithWashes(0), language: 'en' });
  await openTab(drive, 'History');

  await tapButton(drive, 'Go to Today');

  await expect(drive.app.getByRole('tab', { name: 'Today' })).toHaveAttribute('aria-selected', 'true');
});

test('the chart and its total cover the last 30 days', async ({ openDrive }) => {
  const drive = await openDrive({ seed: startAppWithWashes(45), language: 'en' });

  await openTab(drive, 'History');

  await expectFigure(drive, 'Net in the last 30 days', '-$300');
  const bars = drive.app.getByRole('img', { name: 'Chart of net per day' }).locator('g > path[fill^="#"]');
  await expect(bars).toHaveCount(30);
});

test('scrolling loads older days', async ({ openDrive }) => {
  const drive = await openDrive({ seed: startAppWithWashes(130), language: 'en' });
  await openTab(drive, 'History');
  await getRow(drive, 'Mon, Mar 1').hover();

  await expect(async () => {
    await drive.page.mouse.wheel(0, 4000);
    expect(await getRow(drive, 'Fri, Oct 23').count()).toBe(1);
  }).toPass();
});

test('the month view steps back to the total of an earlier month', async ({ openDrive }) => {
  const drive = await openDrive({ seed: startAppWithWashes(45), language: 'en' });
  await openTab(drive, 'History');
  await selectOption(drive, 'Month');

  await tapButton(drive, 'Previous month');

  await expectFigure(drive, 'Net for the month', '-$280');
});

test('a tap on the open tab returns to the total', async ({ openDrive }) => {
  const drive = await openDrive({ seed: startAppWithWashes(50), language: 'en' });
  await openTab(drive, 'History');
  await getRow(drive, 'Mon, Mar 1').hover();
  await drive.page.mouse.wheel(0, 1500);
  await expect(getRow(drive, 'Wed, Feb 10')).toBeInViewport();

  await openTab(drive, 'History');

  await expect(drive.app.getByText('-$300')).toBeInViewport();
});

test('a past day without a plan takes a plan and then a trip', async ({ openDrive }) => {
  const drive = await openDrive({ seed: startAppWithWashes(2), language: 'en' });
  const { plan } = drive.messages.today;
  await openTab(drive, 'History');
  await getRow(drive, 'Sun, Feb 28').click();

  await tapButton(drive, 'I did drive');
  await fillField(drive, plan.goal, 50);
  await fillField(drive, plan.hours, 1);
  await tapButton(drive, plan.save);
  await fillNewTrip(drive, { fare: 100, km: 12, minutes: 25 });
  await tapButton(drive, 'Save');

  await expectFigure(drive, 'Fares (1 trip)', '$100');
});
