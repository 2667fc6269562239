import { startCapturingApp, takeOffer } from '../support/driver';
import { getRow, openTab } from './support/books-flows';
import { expect, test } from './support/fixture';
import type { Drive } from './support/open-test-drive';

function listLoadedUrls({ app }: Drive): Promise<string> {
  return app.locator('body').evaluate(() =>
    performance
      .getEntriesByType('resource')
      .map(({ name }) => name)
      .join('\n'),
  );
}

test('the chart library is loaded only when History opens', async ({ openDrive }) => {
  const seed = await startCapturingApp();
  takeOffer(seed);
  const drive = await openDrive({ seed });
  await openTab(drive, drive.messages.common.tabs.settings);
  expect(await listLoadedUrls(drive)).not.toContain('browser-chart');

  await openTab(drive, drive.messages.common.tabs.history);

  await expect.poll(() => listLoadedUrls(drive)).toContain('browser-chart');
});

test('the city list is loaded only when the city search opens', async ({ openDrive }) => {
  const drive = await openDrive({ seed: await startCapturingApp() });
  await openTab(drive, drive.messages.common.tabs.settings);
  await getRow(drive, drive.messages.fuel.manualSource).click();
  expect(await listLoadedUrls(drive)).not.toContain('cities');

  await getRow(drive, drive.messages.fuel.area.pickCity).click();

  await expect.poll(() => listLoadedUrls(drive)).toContain('cities');
});
