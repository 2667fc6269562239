import { MS_PER_HOUR } from '../../src/domain/units';
import { startApp } from '../support/app';
import { completeOnboarding } from '../support/driver';
import { parseCsv, sumColumn } from '../support/parse-csv';
import {
  exportCsv,
  fillNewExpense,
  fillNewTrip,
  getRow,
  goBack,
  openListRow,
  openTab,
  selectOption,
} from './support/books-flows';
import { expectFigure } from './support/figures';
import { expect, test } from './support/fixture';
import { fillField, planDay, startSession, takeOffer, tapButton } from './support/flows';
import type { Drive } from './support/open-test-drive';

// Fuel costs 24 a litre at 12 km a litre: 2 pesos a km. The goal is 500 each working day.
//
//        income                                 fuel               other      net     h     km
// Mon    180.50 + 240.25             =  420.75  receipt    210.40            210.35   3.5   50
// Tue    150 + tip 20 + fee 25 + 80.10
//        + 120.20 + 64.30 + 210.40   =  670.00  59.5 × 2 = 119.00            551.00   5     59.5
// Wed    620 + 540.75 + tip 35.50    = 1196.25  200 × 2  = 400.00            796.25   4.5  200
// Thu    payout, not the 300 offered =  287.60  40 × 2   =  80.00     58     149.60   1     40
// Sun                                                               1500   -1500.00
// Week                                 2574.60             809.40   1558     207.20  14    349.5
//
// Per hour: 207.20 / 14 = 14.80. Per km: 207.20 / 349.5 = 0.59.
const GOAL_PESOS = 500;
const EXPECTED_DAYS = [
  { date: '2027-03-01', netPesos: 210.35, rowName: 'Mon, Mar 1 $210.35 Goal not reached' },
  { date: '2027-03-02', netPesos: 551, rowName: 'Tue, Mar 2 $551 Goal reached' },
  { date: '2027-03-03', netPesos: 796.25, rowName: 'Wed, Mar 3 $796.25 Goal reached' },
  { date: '2027-03-04', netPesos: 149.6, rowName: 'Thu, Mar 4 $149.60 Goal not reached' },
  { date: '2027-03-07', netPesos: -1500, rowName: 'Sun, Mar 7 -$1,500 Expenses only' },
];

test('Today, History and the CSV agree on a working week, to the centavo', async ({ openDrive }) => {
  test.slow();
  const seed = startApp();
  completeOnboarding(seed);
  const drive = await openDrive({ seed, language: 'en' });

  await test.step('Monday: a night shift with a receipt at 01:30', () => driveMonday(drive));
  await test.step('Tuesday: a three-day tank, a break and four forgotten taps', () => driveTuesday(drive));
  await test.step('Tuesday: a tip and a cancelled trip', () => correctTuesday(drive));
  await test.step('Wednesday: a 50-peso top-up on a 200 km day', () => driveWednesday(drive));
  await test.step('Thursday: a payout below the offered fare', () => driveThursday(drive));
  await test.step('Sunday: rent on a day off', () => paySundayRent(drive));

  await test.step('History', () => expectHistory(drive));
  await test.step('CSV', () => expectCsv(drive));
});

async function driveMonday(drive: Drive) {
  await drive.setClock('2027-03-01T22:00');
  await planDay(drive, GOAL_PESOS);
  await startSession(drive);
  await takeOffer(drive, { fare: 180.5, pickupKm: 2, tripKm: 18 });
  await drive.advanceClock(2.5 * MS_PER_HOUR);
  await takeOffer(drive, { fare: 240.25, pickupKm: 3, tripKm: 27, tripMin: 35 });
  await drive.advanceClock(MS_PER_HOUR);
  await fillNewExpense(drive, 'Fuel', '210.40');
  await tapButton(drive, 'Save');

  await expectFigure(drive, 'Net so far', '$210.35');
  await stopSession(drive);
}

async function driveTuesday(drive: Drive) {
  await drive.setClock('2027-03-02T11:00');
  await planDay(drive, GOAL_PESOS);
  await fillNewExpense(drive, 'Fuel', '1,100');
  await tapButton(drive, 'Save');
  await expect(drive.app.getByText('Is this a tank for several days?')).toBeVisible();
  await tapButton(drive, 'Only record it');

  await startSession(drive);
  await takeOffer(drive, { fare: 150, pickupKm: 2, tripKm: 10 });
  await drive.advanceClock(MS_PER_HOUR / 2);
  await takeOffer(drive, { fare: 95, pickupKm: 2, tripKm: 7 });
  await drive.advanceClock(MS_PER_HOUR / 2);

  await tapButton(drive, 'Pause');
  await drive.advanceClock(2 * MS_PER_HOUR);
  await tapButton(drive, 'Resume');
  await expect(drive.app.getByText('Session running')).toBeVisible();

  await confirmForgottenOffers(drive, [
    { fare: 80.1, pickupKm: 2, tripKm: 6 },
    { fare: 120.2, pickupKm: 2, tripKm: 10 },
    { fare: 64.3, pickupKm: 2, tripKm: 3.5 },
    { fare: 210.4, pickupKm: 2, tripKm: 20 },
  ]);
}

/** Leaves each offer unanswered for an hour, then confirms them all from Today. */
async function confirmForgottenOffers(
  drive: Drive,
  offers: { fare: number; pickupKm: number; tripKm: number }[],
) {
  for (const offer of offers) {
    await drive.showTypedCard(offer);
    await expect(drive.bubble).toContainText(offer.fare.toFixed(2));
    await drive.returnToApp();
    await drive.advanceClock(MS_PER_HOUR);
  }
  await tapButton(drive, 'Review');
  for (const { fare } of offers) {
    await drive.app
      .getByRole('group', { name: fare.toFixed(2) })
      .getByRole('button', { name: 'Took it' })
      .click();
  }
  await tapButton(drive, 'Done');
}

async function correctTuesday(drive: Drive) {
  await openTrip(drive, '$95');
  await drive.app.getByRole('switch', { name: 'It was cancelled' }).click();
  await getRow(drive, 'Cancellation fee').click();
  await fillField(drive, 'Cancellation fee', 25);
  await tapButton(drive, 'Save');
  await goBack(drive);
  await openTrip(drive, '$150');
  await selectOption(drive, '$20');
  await goBack(drive);

  await expectFigure(drive, 'Net so far', '$551');
  await stopSession(drive);
}

async function driveWednesday(drive: Drive) {
  await drive.setClock('2027-03-03T18:00');
  await planDay(drive, GOAL_PESOS);
  await fillNewTrip(drive, { fare: 620, km: 70, minutes: 150 });
  await tapButton(drive, 'Save');
  await fillNewTrip(drive, { fare: 540.75, km: 60, minutes: 120 });
  await tapButton(drive, 'Save');
  await openTrip(drive, '$620');
  await selectOption(drive, 'Other');
  await fillField(drive, 'Tip', '35,5');
  await tapButton(drive, 'Save');
  await goBack(drive);

  await fillNewExpense(drive, 'Fuel', '50');
  // Tuesday's answer is remembered.
  await expect(drive.app.getByRole('switch', { name: "It is this day's fuel" })).not.toBeChecked();
  await tapButton(drive, 'Save');

  await closeDay(drive, 'Total km driven', 200);
  await expectFigure(drive, 'Day closed. You kept', '$796.25');
}

async function driveThursday(drive: Drive) {
  await drive.setClock('2027-03-04T18:00');
  await planDay(drive, GOAL_PESOS);
  await fillNewTrip(drive, { fare: 300, km: 40, minutes: 60 });
  await tapButton(drive, 'Save');
  await fillNewExpense(drive, 'Toll', '58');
  await tapButton(drive, 'Save');

  await closeDay(drive, 'What you were paid', 287.6);
  await expectFigure(drive, 'Day closed. You kept', '$149.60');
}

async function paySundayRent(drive: Drive) {
  await drive.setClock('2027-03-07T10:00');
  await fillNewExpense(drive, 'Rent', '$ 1 500');
  await tapButton(drive, 'Save');

  await expect(getRow(drive, 'Rent -$1,500')).toBeVisible();
}

async function expectHistory(drive: Drive) {
  await openTab(drive, 'History');
  for (const { rowName } of EXPECTED_DAYS) await getRow(drive, rowName).waitFor();

  await selectOption(drive, 'Week');
  await expectFigure(drive, 'Net for the week', '$207.20');
  await expectFigure(drive, 'Per hour', '$14.80');
  await expectFigure(drive, 'Per km', '$0.59');
  await expectFigure(drive, 'You were paid', '$2,574.60');
  await expectFigure(drive, 'Rent', '-$1,500');
  await expectFigure(drive, 'Fuel', '-$809.40');
  await expectFigure(drive, 'Toll', '-$58');
}

async function expectCsv(drive: Drive) {
  const rows = parseCsv(await exportCsv(drive));
  for (const { date, netPesos } of EXPECTED_DAYS) {
    const dayRows = rows.filter((row) => row.Date === date);
    expect(sumColumn(dayRows, 'Amount'), date).toBe(netPesos);
  }
  expect(sumColumn(rows, 'Amount')).toBe(207.2);
  expect(sumColumn(rows, 'Kilometres')).toBe(349.5);
}

const openTrip = (drive: Drive, fare: string) => openListRow(drive, drive.messages.common.records.trip(fare));

async function stopSession(drive: Drive) {
  await tapButton(drive, 'Stop session');
  await tapButton(drive, 'Not now');
}

async function closeDay(drive: Drive, fieldLabel: string, value: number) {
  await tapButton(drive, 'Close day');
  await fillField(drive, fieldLabel, value);
  await tapButton(drive, 'Close day');
  await expect(drive.app.getByRole('heading', { name: 'How the day adds up' })).toBeVisible();
  await tapButton(drive, 'Back');
}
