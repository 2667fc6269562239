import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  findNearestStations,
  findTypicalPrice,
  NEARBY_LIMITS,
  sortStations,
} from '../../../src/domain/stations/nearby-stations';
import { getCompassPoint, measureDistanceMetres } from '../../../src/domain/stations/position';
import { CAPITAL_POSITIONS } from '../../stand-ins/fixed-locator';
import { createSnapshot, withRegularPrices } from '../../support/fuel';

const ORIGIN = CAPITAL_POSITIONS.MX;

const searchStations = async (stations) =>
  findNearestStations(await createSnapshot('MX', stations), 'regular', ORIGIN);
const listIds = (stations) => stations.map((station) => station.id);

test('a quarter of the equator is 10,008 km', () => {
  const distanceMetres = measureDistanceMetres({ latitude: 0, longitude: 0 }, { latitude: 0, longitude: 90 });

  expect(Math.round(distanceMetres / 1000)).toBe(10_008);
});

test.each([
  [1, 0, 'north'],
  [1, -0.1, 'north'],
  [1, 1, 'northeast'],
  [0, 1, 'east'],
  [-1, 0.1, 'south'],
  [-1, -0.1, 'south'],
  [-1, -1, 'southwest'],
  [0, -1, 'west'],
])('%d north and %d east lies %s', (north, east, expectedPoint) => {
  const target = { latitude: ORIGIN.latitude + north / 100, longitude: ORIGIN.longitude + east / 100 };

  expect(getCompassPoint(ORIGIN, target)).toBe(expectedPoint);
});

test('stations are listed nearest first', async () => {
  const stations = await searchStations([{ latitude: 19.5 }, { longitude: -99.14 }, { latitude: 19.4 }]);

  expect(listIds(stations)).toEqual(['2', '3', '1']);
});

test('a station that does not sell the fuel is left out', async () => {
  expect(listIds(await searchStations([{ pesosByFuel: { diesel: 26 } }, {}]))).toEqual(['2']);
});

test('a station over 25 km away is left out', async () => {
  const stations = await searchStations([{ latitude: 19.65 }, { latitude: 19.66 }, { longitude: -99.4 }]);

  expect(listIds(stations)).toEqual(['1']);
});

test('at most 30 stations are listed', async () => {
  expect(await searchStations(Array(40).fill({}))).toHaveLength(30);
});

test('the radius drops no station that an unlimited search finds within it', async () => {
  const nearOrigin = fc.record({
    latitude: fc.integer({ min: 19_000, max: 20_000 }).map((value) => value / 1000),
    longitude: fc.integer({ min: -99_600, max: -98_600 }).map((value) => value / 1000),
  });
  const snapshot = await createSnapshot('MX', fc.sample(nearOrigin, { numRuns: 100, unbiased: true }));

  fc.assert(
    fc.property(nearOrigin, (origin) => {
      const unlimited = findNearestStations(snapshot, 'regular', origin, {
        ...NEARBY_LIMITS,
        radiusMetres: Infinity,
      });
      const expected = unlimited.filter((station) => station.distanceMetres <= NEARBY_LIMITS.radiusMetres);
      expect(findNearestStations(snapshot, 'regular', origin)).toEqual(expected);
    }),
  );
});

test('among equal prices, the cheapest order puts the nearer station first', async () => {
  const stations = await searchStations(withRegularPrices(25, 23, 24, 23));

  expect(listIds(sortStations(stations.toReversed(), 'cheapest'))).toEqual(['2', '4', '3', '1']);
});

test.each([
  [[30, 23, 24], 2400],
  [[22, 23, 24, 30], 2400],
  [[23, 24], null],
])('the typical price of %j is %s centavos', async (prices, expectedCentavos) => {
  expect(findTypicalPrice(await searchStations(withRegularPrices(...prices)))).toBe(expectedCentavos);
});
