import { expect, test, vi } from 'vitest';
import { MS_PER_DAY } from '../../../src/domain/units';
import { holdNextReply } from '../../support/account';
import { createTestDatabase, restartApp, startApp } from '../../support/app';
import { receiveOffer, startPlannedApp } from '../../support/driver';
import { chooseStation, findList, publishPrices, startCachedApp } from './support';

test('without a cache or a network, the refresh fails and there is no list', async () => {
  const app = startApp();

  expect([await app.stations.refreshSnapshot(), findList(app)]).toEqual([false, null]);
});

test('the cached list survives a restart and a failed refresh', async () => {
  const app = restartApp(await startCachedApp());
  app.ports.fuelFeed.snapshot = null;
  app.ports.clock.advanceTime(MS_PER_DAY);

  expect(await app.stations.refreshSnapshot()).toBe(false);
  expect(findList(app).stations).toHaveLength(3);
});

test.each([
  [MS_PER_DAY - 1, 0],
  [MS_PER_DAY, 1],
  [-30 * MS_PER_DAY, 1],
])('%d ms after the last answer, two refreshes send %d requests', async (elapsedMs, expectedCount) => {
  const { stations, ports } = await startCachedApp();
  ports.clock.advanceTime(elapsedMs);

  await stations.refreshSnapshot();
  await stations.refreshSnapshot();

  expect(ports.fuelFeed.requests).toHaveLength(expectedCount);
});

test('a refresh sends only the country and the ETag', async () => {
  const { stations, ports } = await startCachedApp();
  ports.clock.advanceTime(MS_PER_DAY);

  await stations.refreshSnapshot();

  expect(ports.fuelFeed.requests).toEqual([
    { country: 'MX', etag: String(ports.fuelFeed.snapshot.fetchedAt) },
  ]);
});

test('overlapping refreshes share one download', async () => {
  const app = startApp();
  await publishPrices(app, 24);

  const results = await Promise.all([app.stations.refreshSnapshot(), app.stations.refreshSnapshot()]);

  expect([results, app.ports.fuelFeed.requests.length]).toEqual([[true, true], 1]);
});

test.each([
  [7 * MS_PER_DAY, false],
  [7 * MS_PER_DAY + 1, true],
])('a snapshot that the server has not renewed for %d ms has isStale %s', async (elapsedMs, expected) => {
  const { stations, ports } = await startCachedApp();
  ports.clock.advanceTime(elapsedMs);

  await stations.refreshSnapshot();

  expect(stations.findSnapshotAge().isStale).toBe(expected);
});

test("another country's cache is not listed", async () => {
  const app = startApp();
  await publishPrices(app, 24);
  await app.stations.refreshSnapshot();

  app.settings.saveCountry('AR');

  expect(findList(app)).toBeNull();
});

test('neither the launch nor an offer reads the snapshot', async () => {
  const previousApp = await startCachedApp();
  chooseStation(previousApp, '1');
  const database = createTestDatabase(previousApp.ports.database.exportFile());
  const execute = vi.spyOn(database, 'execute');
  const countReads = () => execute.mock.calls.filter(([, values]) => values?.includes('fuelSnapshot')).length;

  const app = startApp({ database });
  await app.session.startSession();
  receiveOffer(app);
  const readCountBeforeSearch = countReads();
  findList(app);

  expect([readCountBeforeSearch, countReads()]).toEqual([0, 1]);
});

test('deleting all data deletes the cache', async () => {
  const app = await startCachedApp();
  findList(app);

  await app.deletion.deleteAllData();

  expect(findList(app)).toBeNull();
});

test('a download in flight writes nothing after all data is deleted', async () => {
  const app = startPlannedApp();
  await publishPrices(app, 24);
  const releaseReply = holdNextReply(app.ports.fuelFeed, 'downloadSnapshot');
  const refresh = app.stations.refreshSnapshot();

  await app.deletion.deleteAllData();
  await releaseReply();
  await refresh;

  expect(findList(app)).toBeNull();
});
