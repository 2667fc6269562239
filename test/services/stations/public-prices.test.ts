import { describe, expect, test } from 'vitest';
import { fromPesos } from '../../../src/domain/money';
import { MS_PER_DAY, MS_PER_HOUR } from '../../../src/domain/units';
import { CAPITAL_POSITIONS } from '../../stand-ins/fixed-locator';
import { enterForeground, flushPromises, holdNextReply } from '../../support/account';
import { restartApp, startApp, type TestApp } from '../../support/app';
import { createSnapshot } from '../../support/fuel';
import { chooseStation, chooseTypicalPrice, publishPrices, startCachedApp } from './support';

const findPrice = (app: TestApp) => app.settings.findFuelPrice('regular');

/** Follows station 3, at 26, and a refresh is due. */
async function startFollowingApp(): Promise<TestApp> {
  const app = await startCachedApp();
  chooseStation(app, '3');
  app.ports.clock.advanceTime(MS_PER_DAY);
  return app;
}

test("a chosen station's price carries the date of the server's fetch", async () => {
  const app = await startCachedApp();
  app.ports.clock.advanceTime(MS_PER_HOUR);

  chooseStation(app, '2');

  expect(findPrice(app)).toEqual({
    fuelType: 'regular',
    pricePerLitre: 2500,
    source: 'public',
    stationId: '2',
    stationName: 'Centro 2',
    priceDate: null,
    fetchedAt: app.ports.fuelFeed.snapshot.fetchedAt,
  });
});

describe('a chosen Argentine station', () => {
  async function downloadPriceDated({ ports, stations }: TestApp, priceDate: string): Promise<void> {
    ports.clock.advanceTime(MS_PER_DAY);
    ports.fuelFeed.snapshot = await createSnapshot('AR', [{ priceDate }], ports.clock.getEpochMs());
    await stations.refreshSnapshot();
  }

  async function startArgentineApp(): Promise<TestApp> {
    const app = startApp();
    app.settings.saveCountry('AR');
    await downloadPriceDated(app, '2027-01-20');
    const list = app.stations.findStationList('regular', CAPITAL_POSITIONS.AR);
    app.stations.chooseStation(list, list.stations[0]);
    return app;
  }

  test('keeps the date on which it reported its price', async () => {
    expect(findPrice(await startArgentineApp()).priceDate).toBe('2027-01-20');
  });

  test('takes the date of its next report', async () => {
    const app = await startArgentineApp();

    await downloadPriceDated(app, '2027-03-02');

    expect(findPrice(app).priceDate).toBe('2027-03-02');
  });
});

test('a chosen station follows the next refresh when the app returns to the foreground', async () => {
  const app = await startFollowingApp();
  await publishPrices(app, 23, 25, 27);

  await enterForeground(app);

  expect(findPrice(app)).toMatchObject({ pricePerLitre: 2700, fetchedAt: app.ports.clock.getEpochMs() });
});

test('a chosen station follows the next refresh after a launch', async () => {
  const previousApp = await startFollowingApp();
  await publishPrices(previousApp, 23, 25, 27);

  const app = restartApp(previousApp);
  await flushPromises();

  expect(findPrice(app).pricePerLitre).toBe(2700);
});

test('a typical price follows its own area after the driver looks at another city', async () => {
  const app = await startCachedApp();
  chooseTypicalPrice(app);
  app.stations.chooseCity({ name: 'Mérida', state: 'Yucatán', position: { latitude: 21, longitude: -89.6 } });
  app.ports.clock.advanceTime(MS_PER_DAY);
  await publishPrices(app, 27, 26.5, 26);

  await enterForeground(app);

  expect(findPrice(app)).toMatchObject({ pricePerLitre: 2650, source: 'public', stationId: null });
});

test('a station that leaves the feed keeps its price, which turns stale', async () => {
  const app = await startFollowingApp();
  app.ports.clock.advanceTime(7 * MS_PER_DAY);
  await publishPrices(app, 23, 25);

  await enterForeground(app);

  expect([findPrice(app).pricePerLitre, app.stations.isPriceStale(findPrice(app))]).toEqual([2600, true]);
});

test('a price typed during a download stays', async () => {
  const app = await startFollowingApp();
  await publishPrices(app, 23, 25, 27);
  const releaseReply = holdNextReply(app.ports.fuelFeed, 'downloadSnapshot');
  const refresh = app.stations.refreshSnapshot();

  app.settings.saveManualFuelPrice('regular', fromPesos(25.5));
  await releaseReply();
  await refresh;

  expect(findPrice(app)).toMatchObject({ pricePerLitre: 2550, source: 'manual' });
});

test('a manual price spends no data in the background', async () => {
  const app = await startCachedApp();
  app.ports.clock.advanceTime(MS_PER_DAY);

  await enterForeground(restartApp(app));

  expect(app.ports.fuelFeed.requests).toEqual([]);
});

test('no background refresh starts while a session is capturing', async () => {
  const app = await startCachedApp();
  chooseStation(app, '3');
  await app.session.startSession();
  app.ports.clock.advanceTime(MS_PER_DAY);

  await enterForeground(app);

  expect(app.ports.fuelFeed.requests).toEqual([]);
});

test.each([
  [MS_PER_HOUR - 1, 1],
  [MS_PER_HOUR, 2],
])(
  '%d ms after a failed background refresh, there have been %d attempts',
  async (elapsedMs, expectedCount) => {
    const app = await startFollowingApp();
    app.ports.fuelFeed.snapshot = null;
    await enterForeground(app);

    app.ports.clock.advanceTime(elapsedMs);
    await enterForeground(app);

    expect(app.ports.fuelFeed.requests).toHaveLength(expectedCount);
  },
);
