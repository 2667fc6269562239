import { fromPesos } from '../../src/domain/money';
import { addExpense, START_DATE, startPlannedApp } from '../support/driver';
import { fillNewExpense, getRow, openTab, selectOption } from './support/books-flows';
import { expectFigure } from './support/figures';
import { expect, test } from './support/fixture';
import { fillField, tapButton } from './support/flows';

/** One trip of 600 that burns 100 in fuel. */
function startAppWithNetOf500() {
  const app = startPlannedApp();
  app.trips.recordTrip(
    app.trips.judgeTrip(START_DATE, { fare: fromPesos(600), distanceMetres: 50_000, durationMin: 120 }),
  );
  return app;
}

test('acceptance check 5: an oil expense of 300 leaves 200, and History shows the goal not reached', async ({
  openDrive,
}) => {
  const drive = await openDrive({ seed: startAppWithNetOf500(), language: 'en' });
  await expectFigure(drive, 'Net so far', '$500');

  await fillNewExpense(drive, 'Oil', '300');
  await tapButton(drive, 'Save');

  await expectFigure(drive, 'Net so far', '$200');
  await openTab(drive, 'History');
  await expect(getRow(drive, 'Mon, Mar 1 $200 Goal not reached')).toBeVisible();
});

test('a small top-up shows its effect and is questioned, but can still be charged', async ({ openDrive }) => {
  const drive = await openDrive({ seed: startAppWithNetOf500(), language: 'en' });
  await fillNewExpense(drive, 'Fuel', '50');
  await expect(drive.app.getByText('Day net goes from $500 to $550')).toBeVisible();

  await tapButton(drive, 'Save');
  await expect(drive.app.getByRole('alert')).toContainText('Was this just a small top-up?');
  await tapButton(drive, 'Charge this day');

  await expectFigure(drive, 'Net so far', '$550');
});

test("a receipt that is not the day's fuel leaves the net unchanged", async ({ openDrive }) => {
  const drive = await openDrive({ seed: startAppWithNetOf500(), language: 'en' });
  await fillNewExpense(drive, 'Fuel', '1,200');

  await drive.app.getByRole('switch', { name: "It is this day's fuel" }).click();
  await expect(drive.app.getByText('Day net stays at $500')).toBeVisible();
  await tapButton(drive, 'Save');

  await expect(getRow(drive, 'Fuel $1,200')).toBeVisible();
  await expectFigure(drive, 'Net so far', '$500');
});

test('an amount over the limit gets a message and stays in its field', async ({ openDrive }) => {
  const drive = await openDrive({ seed: startPlannedApp(), language: 'en' });
  await fillNewExpense(drive, 'Tyre', '100,001');

  await tapButton(drive, 'Save');

  await expect(drive.app.getByRole('alert')).toContainText('between 0.01 and 100,000');
  await expect(drive.app.getByRole('textbox', { name: 'Amount' })).toHaveValue('100,001');
});

test('invalid litres do not block another category', async ({ openDrive }) => {
  const drive = await openDrive({ seed: startAppWithNetOf500(), language: 'en' });
  await fillNewExpense(drive, 'Fuel', '80');
  await fillField(drive, 'Litres', 'full');

  await selectOption(drive, 'Wash');
  await tapButton(drive, 'Save');

  await expectFigure(drive, 'Net so far', '$420');
});

test('an expense moves to an earlier date, and never to a future one', async ({ openDrive }) => {
  const seed = startPlannedApp();
  addExpense(seed, 'wash', 80);
  const drive = await openDrive({ seed, language: 'en' });
  await getRow(drive, 'Wash').click();
  await expect(getRow(drive, 'Previous day')).toBeVisible();
  await expect(getRow(drive, 'Next')).toHaveCount(0);

  await tapButton(drive, 'Previous day');
  await tapButton(drive, 'Save');

  await openTab(drive, 'History');
  await expect(getRow(drive, 'Sun, Feb 28 -$80')).toBeVisible();
});

test("the header follows the expense's date", async ({ openDrive }) => {
  const drive = await openDrive({ seed: startPlannedApp(), language: 'en' });
  await tapButton(drive, 'Add expense');

  await tapButton(drive, 'Previous day');

  await expect(drive.app.getByText('Sunday, February 28')).toBeVisible();
});

test('Undo restores a deleted expense', async ({ openDrive }) => {
  const seed = startAppWithNetOf500();
  addExpense(seed, 'wash', 80);
  const drive = await openDrive({ seed, language: 'en' });
  await getRow(drive, 'Wash').click();
  await tapButton(drive, 'Delete expense');
  await expectFigure(drive, 'Net so far', '$500');

  await tapButton(drive, 'Undo');

  await expectFigure(drive, 'Net so far', '$420');
});

test('the date steps by weeks, and never past today', async ({ openDrive }) => {
  const drive = await openDrive({ seed: startPlannedApp(), language: 'en' });
  const dateField = drive.app.getByRole('group', { name: 'Date' });
  await tapButton(drive, 'Add expense');
  await tapButton(drive, 'Previous week');
  await tapButton(drive, 'Next day');
  await expect(dateField).toContainText('Tue, Feb 23');

  await tapButton(drive, 'Next week');

  await expect(dateField).toContainText('Mon, Mar 1');
});
