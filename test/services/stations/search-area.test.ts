import { expect, test } from 'vitest';
import { fail } from '../../../src/domain/result';
import { CAPITAL_POSITIONS } from '../../stand-ins/fixed-locator';
import { holdNextReply } from '../../support/account';
import { restartApp, startApp } from '../../support/app';

const PUEBLA = { name: 'Puebla', state: 'Puebla', position: { latitude: 19.04, longitude: -98.2 } };

test("the phone's position is remembered over a restart", async () => {
  const app = startApp();

  await app.stations.chooseCurrentPosition();

  expect(restartApp(app).stations.findArea()).toEqual({
    ...CAPITAL_POSITIONS.MX,
    country: 'MX',
    cityName: null,
  });
});

test('a denied permission is reported and keeps the chosen city', async () => {
  const { stations, ports } = startApp();
  stations.chooseCity(PUEBLA);
  ports.locator.result = fail('denied');

  expect([await stations.chooseCurrentPosition(), stations.findArea().cityName]).toEqual([
    'denied',
    'Puebla',
  ]);
});

test('a slow location fix does not replace a city chosen meanwhile', async () => {
  const { stations, ports } = startApp();
  const releaseReply = holdNextReply(ports.locator, 'findApproximatePosition');
  const request = stations.chooseCurrentPosition();

  stations.chooseCity(PUEBLA);
  await releaseReply();
  await request;

  expect(stations.findArea().cityName).toBe('Puebla');
});

test('a slow location fix writes nothing after all data is deleted', async () => {
  const { stations, deletion, ports } = startApp();
  const releaseReply = holdNextReply(ports.locator, 'findApproximatePosition');
  const request = stations.chooseCurrentPosition();

  await deletion.deleteAllData();
  await releaseReply();
  await request;

  expect(stations.findArea()).toBeNull();
});

test('a change of country leaves no area', () => {
  const { stations, settings } = startApp();
  stations.chooseCity(PUEBLA);

  settings.saveCountry('AR');

  expect(stations.findArea()).toBeNull();
});
