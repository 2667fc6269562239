import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { fillField, tapButton } from './flows';
import type { Drive } from './open-test-drive';

export const openTab = ({ app }: Drive, name: string) => app.getByRole('tab', { name }).click();

/** A list row's name also holds its value and subtitle. */
export const getRow = ({ app }: Drive, name: string) => app.getByRole('button', { name });

/** Scrolls the list down until it has drawn the row. */
export async function openListRow(drive: Drive, name: string): Promise<void> {
  await drive.app.locator('body').hover();
  await expect(async () => {
    await drive.page.mouse.wheel(0, 150);
    await getRow(drive, name).waitFor({ timeout: 500 });
  }).toPass();
  await getRow(drive, name).click();
}

export const selectOption = ({ app }: Drive, name: string) =>
  app.getByRole('radio', { name, exact: true }).click();

export const goBack = (drive: Drive) => tapButton(drive, drive.messages.common.back);

/** Leaves the form open. */
export async function fillNewExpense(drive: Drive, categoryLabel: string, amount: string): Promise<void> {
  await tapButton(drive, drive.messages.common.addExpense);
  await selectOption(drive, categoryLabel);
  await fillField(drive, drive.messages.books.expense.amount, amount);
}

/** Leaves the form open. */
export async function fillNewTrip(
  drive: Drive,
  trip: { fare: number | string; km: number; minutes: number },
) {
  const labels = drive.messages.books.trip;
  await tapButton(drive, drive.messages.common.addTrip);
  await fillField(drive, labels.fare, trip.fare);
  await fillField(drive, labels.distance, trip.km);
  await fillField(drive, labels.duration, trip.minutes);
}

export async function exportCsv(drive: Drive): Promise<string> {
  await openTab(drive, drive.messages.common.tabs.settings);
  const download = drive.page.waitForEvent('download');
  await getRow(drive, drive.messages.settings.export.title).click();
  return readFile(await (await download).path(), 'utf8');
}
