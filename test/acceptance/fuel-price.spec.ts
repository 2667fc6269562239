import { MS_PER_DAY } from '../../src/domain/units';
import { getRow, openTab } from './support/books-flows';
import { expectFigure } from './support/figures';
import { expect, test } from './support/fixture';
import { advanceToFuelPrice, fillField, planDay, startSession, tapButton } from './support/flows';
import type { Drive } from './support/open-test-drive';

const MANUAL_PRICE_LABEL = 'Manual price per litre';

const getStationRows = ({ app }: Drive) => app.getByRole('button', { name: /Muestra.* km / });

async function listNearbyStations(drive: Drive): Promise<void> {
  await advanceToFuelPrice(drive);
  await tapButton(drive, 'Near me');
}

async function openFuelPrice(drive: Drive): Promise<void> {
  await openTab(drive, 'Settings');
  await getRow(drive, 'Fuel price').click();
}

async function pickCity(drive: Drive, query: string, rowName: string): Promise<void> {
  await tapButton(drive, 'Pick a city');
  await drive.app.getByRole('searchbox', { name: 'City' }).fill(query);
  await tapButton(drive, rowName);
}

test('acceptance check 6: a manual price of 25.5 replaces the public one in new offers', async ({
  openDrive,
}) => {
  const drive = await openDrive({ language: 'en' });
  await listNearbyStations(drive);
  await getStationRows(drive).first().click();
  await planDay(drive);
  await startSession(drive);
  await openFuelPrice(drive);
  await expectFigure(drive, 'Your price per litre', '$24');

  await fillField(drive, MANUAL_PRICE_LABEL, 25.5);
  await tapButton(drive, 'Save');

  await expect(getRow(drive, 'Fuel price')).toContainText(/\$25\.50.*Manual/);
  await drive.showTypedCard({ fare: 100, pickupKm: 2, tripKm: 10 });
  await expect(drive.bubble.getByText('$74.50', { exact: true })).toBeVisible();
});

test('acceptance check 10: offline, prices fetched 8 days ago are listed with a stale badge', async ({
  openDrive,
}) => {
  const drive = await openDrive({ language: 'en' });
  const dateLine = drive.app.getByText('List of').locator('..');
  await listNearbyStations(drive);
  await expect(dateLine).toHaveText('List of Mar 1, 2027');
  const onlineRowCount = await getStationRows(drive).count();
  await getStationRows(drive).first().click();
  await drive.setOffline(true);
  await drive.advanceClock(8 * MS_PER_DAY);
  await drive.reloadPage();

  await openFuelPrice(drive);

  await expect(drive.app.getByText("Couldn't update the list")).toBeVisible();
  await expect(getStationRows(drive)).toHaveCount(onlineRowCount);
  await expect(dateLine).toHaveText('List of Mar 1, 2027Stale');
});

test("one tap on the area's typical price ends the onboarding", async ({ openDrive }) => {
  const drive = await openDrive({ language: 'en' });
  await listNearbyStations(drive);

  await getRow(drive, 'Typical price in the area').click();

  await openTab(drive, 'Settings');
  await expect(getRow(drive, 'Fuel price')).toContainText(/\$24\D*Typical price in the area/);
});

test("with location denied, a city's stations are listed, nearest first", async ({ openDrive }) => {
  const drive = await openDrive({ language: 'en', permissions: { location: 'denied' } });
  await listNearbyStations(drive);
  await expect(drive.app.getByRole('alert')).toContainText('No location permission');

  await pickCity(drive, 'MERIDA', 'Mérida Yucatán');

  await expect(getStationRows(drive).first()).toHaveText('Los Pinos (Muestra)$240.6 km northeast');
});

test('an Argentine list sorts by price and dates each row', async ({ openDrive }) => {
  const drive = await openDrive({ language: 'en', country: 'AR' });
  await listNearbyStations(drive);

  await drive.app.getByRole('radio', { name: 'Cheapest' }).click();

  await expect(getStationRows(drive).first()).toHaveText(/El Puente.*1\.995.*price of Jan\s19/);
});

test('offline without a cache, the screen leads to the manual price', async ({ openDrive }) => {
  const drive = await openDrive({ language: 'en' });
  await drive.setOffline(true);
  await listNearbyStations(drive);
  await expect(drive.app.getByRole('alert')).toContainText("Couldn't download the prices");

  await tapButton(drive, 'Type the price');

  await expect(drive.app.getByRole('textbox', { name: MANUAL_PRICE_LABEL })).toBeFocused();
});

test('a city without stations says so', async ({ openDrive }) => {
  const drive = await openDrive({ language: 'en' });
  await advanceToFuelPrice(drive);

  await pickCity(drive, 'chetumal', 'Chetumal Quintana Roo');

  await expect(drive.app.getByText('No prices within 25 km')).toBeVisible();
});
