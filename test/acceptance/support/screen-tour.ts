import { expect } from '@playwright/test';
import { requestCode, submitCode, tapSettingsRow } from './account-flows';
import { fillNewExpense, fillNewTrip, getRow, goBack, openTab, selectOption } from './books-flows';
import { fillField, tapButton } from './flows';
import type { Drive, DriveOptions } from './open-test-drive';

/** Yields a text that identifies each screen or state, while it is on display. */
type Tour = AsyncGenerator<string>;

/** Argentina's have seven digits, the most that its limits allow. */
const AMOUNTS = {
  MX: { goal: '1,200', fare: '$185.50', tip: '15', receipt: '900', payout: '1,320.50' },
  AR: {
    goal: '9.888.888',
    fare: '$ 4.888.888,88',
    tip: '1.888.888',
    receipt: '8.888.888,88',
    payout: '7.888.888,88',
  },
};

export const TOUR_OPTIONS: DriveOptions = { permissions: { overlay: 'denied' } };

/** Uses a fresh install, opened with `TOUR_OPTIONS`, for a day that passes through every route. */
export async function* tourScreens(drive: Drive): Tour {
  yield* tourOnboarding(drive);
  yield* tourSession(drive);
  yield* tourRecords(drive);
  yield* tourHistory(drive);
  yield* tourSettings(drive);
  yield* tourAccount(drive);
}

/** `text` must belong to the screen's body, which mounts after its header. */
async function waitForText({ app }: Drive, text: string): Promise<string> {
  await app.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor();
  return text;
}

async function* tourOnboarding(drive: Drive): Tour {
  const { common, fuel, input, onboarding } = drive.messages;
  yield waitForText(drive, onboarding.welcome.start);
  await tapButton(drive, onboarding.welcome.start);
  for (const text of [
    onboarding.privacy.screen.title,
    onboarding.permissions.introduction,
    onboarding.country.question,
  ]) {
    yield waitForText(drive, text);
    await tapButton(drive, common.continue);
  }
  await waitForText(drive, onboarding.vehicle.type);
  await tapButton(drive, common.continue);
  yield waitForText(drive, input.errors.required);
  await fillField(drive, onboarding.vehicle.consumption(common.fuelUnits.regular.singular), 12);
  await tapButton(drive, common.continue);
  yield waitForText(drive, fuel.question);
  await tapButton(drive, fuel.area.pickCity);
  yield waitForText(drive, fuel.city.credit);
  await goBack(drive);
  await tapButton(drive, fuel.area.nearMe);
  yield waitForText(drive, fuel.area.nearPosition);
  await getRow(drive, fuel.list.typicalPrice).click();
}

async function* tourSession(drive: Drive): Tour {
  const { bubble, session, today } = drive.messages;
  yield waitForText(drive, today.noPlan.message);
  await tapButton(drive, today.plan.title);
  await fillField(drive, today.plan.goal, AMOUNTS[drive.country].goal);
  await fillField(drive, today.plan.hours, 8);
  yield waitForText(drive, today.plan.save);
  await tapButton(drive, today.plan.save);
  await tapButton(drive, session.start);
  yield waitForText(drive, session.overlay.request.title);
  await drive.setPermission('overlay', 'granted');
  yield waitForText(drive, session.disclosure.purpose.title);
  await tapButton(drive, session.disclosure.accept);
  await waitForText(drive, session.states.capturing);
  await drive.showSampleCard('good');
  await expect(drive.bubble).toContainText(bubble.labels.took);
  await drive.returnToApp();
  yield waitForText(drive, today.waitingOffers.count(1));
  await tapButton(drive, session.stop);
  yield waitForText(drive, session.stopped.title);
  await tapButton(drive, session.stopped.notNow);
  await tapButton(drive, today.waitingOffers.review);
  yield waitForText(drive, today.waitingOffers.instructions);
  await tapButton(drive, bubble.labels.took);
  await tapButton(drive, today.waitingOffers.done);
}

async function* tourRecords(drive: Drive): Tour {
  const { books, common } = drive.messages;
  const { fare, tip, receipt } = AMOUNTS[drive.country];
  await fillNewTrip(drive, { fare, km: 14, minutes: 35 });
  yield waitForText(drive, books.trip.net);
  await tapButton(drive, common.save);
  await getRow(drive, drive.formatDistance(14_000)).click();
  await selectOption(drive, books.trip.otherTip);
  await fillField(drive, books.trip.amounts.tip.title, tip);
  yield books.trip.amounts.tip.title;
  await tapButton(drive, common.save);
  yield waitForText(drive, books.trip.delete);
  await tapButton(drive, books.trip.edit);
  yield waitForText(drive, books.trip.includePickup);
  await goBack(drive);
  await waitForText(drive, books.trip.delete);
  await goBack(drive);
  await fillNewExpense(drive, books.expense.fuelTile[drive.country], receipt);
  yield waitForText(drive, books.expense.isDayFuel);
  await tapButton(drive, common.save);
  yield waitForText(drive, books.expense.mismatches.severalDayTank.title);
  await tapButton(drive, books.expense.receiptActions.chargeDay);
  yield waitForText(drive, common.expenseCategories[drive.country].fuel);
}

async function* tourHistory(drive: Drive): Tour {
  const { books, common, history, today } = drive.messages;
  await tapButton(drive, common.closeDay);
  await fillField(drive, books.closeDay.payout, AMOUNTS[drive.country].payout);
  yield waitForText(drive, books.closeDay.introduction);
  await tapButton(drive, common.closeDay);
  yield waitForText(drive, books.day.breakdown);
  await goBack(drive);
  yield waitForText(drive, today.finalNet);
  await openTab(drive, common.tabs.history);
  yield waitForText(drive, history.goalsReached(0, 1));
  await selectOption(drive, history.views.month);
  yield waitForText(drive, history.net.month);
}

async function* tourSettings(drive: Drive): Tour {
  const { common, fuel, onboarding, settings } = drive.messages;
  await openTab(drive, common.tabs.settings);
  yield waitForText(drive, settings.export.title);
  for (const { row, text } of [
    { row: settings.addVehicle.motorcycle, text: onboarding.vehicle.pastTripsUnchanged },
    { row: fuel.title, text: fuel.area.nearLastPosition },
    { row: settings.thresholds.title, text: settings.thresholds.introduction },
    { row: settings.drivingCosts.title, text: settings.drivingCosts.introduction },
    { row: settings.privacy, text: onboarding.privacy.screen.title },
  ]) {
    await tapSettingsRow(drive, row);
    yield waitForText(drive, text);
    await goBack(drive);
  }
}

async function* tourAccount(drive: Drive): Tour {
  const { accountAndBackup, backup, deletion, paywall, signIn } = drive.messages.account;
  await tapSettingsRow(drive, paywall.title);
  await tapButton(drive, paywall.signIn);
  yield waitForText(drive, signIn.sendCode);
  await requestCode(drive);
  yield signIn.codeSent;
  await submitCode(drive, await drive.readSignInCode());
  yield waitForText(drive, paywall.payerEmail);
  await tapButton(drive, paywall.subscribe);
  await drive.settlePayment('approved');
  await tapSettingsRow(drive, accountAndBackup);
  yield waitForText(drive, backup.syncNow);
  await goBack(drive);
  await tapSettingsRow(drive, deletion.title);
  yield waitForText(drive, deletion.question);
}
