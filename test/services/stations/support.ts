import { findTypicalPrice } from '../../../src/domain/stations/nearby-stations';
import { CAPITAL_POSITIONS } from '../../stand-ins/fixed-locator';
import type { TestApp } from '../../support/app';
import { startPlannedApp } from '../../support/driver';
import { createSnapshot, withRegularPrices } from '../../support/fuel';

export const findList = (app: TestApp) => app.stations.findStationList('regular', CAPITAL_POSITIONS.MX);

/** The server fetches these regular prices now, for stations 1, 2 and so on. */
export async function publishPrices({ ports }: TestApp, ...prices: number[]): Promise<void> {
  ports.fuelFeed.snapshot = await createSnapshot(
    'MX',
    withRegularPrices(...prices),
    ports.clock.getEpochMs(),
  );
}

/** Has a manual price of 24, and a cache of three stations at 23, 25 and 26. */
export async function startCachedApp(): Promise<TestApp> {
  const app = startPlannedApp();
  await publishPrices(app, 23, 25, 26);
  await app.stations.refreshSnapshot();
  app.ports.fuelFeed.requests = [];
  return app;
}

export function chooseStation(app: TestApp, id: string): void {
  const list = findList(app);
  app.stations.chooseStation(
    list,
    list.stations.find((station) => station.id === id),
  );
}

export function chooseTypicalPrice(app: TestApp): void {
  const list = findList(app);
  app.stations.chooseTypicalPrice(list, findTypicalPrice(list.stations));
}
