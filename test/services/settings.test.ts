import { expect, test } from 'vitest';
import { startApp } from '../support/app';
import { completeOnboarding, startPlannedApp } from '../support/driver';

test.each([
  ['AR', 'AR'],
  ['MX', 'MX'],
  ['US', 'MX'],
])('region %s suggests country %s', (regionCode, expected) => {
  const app = startApp();
  app.ports.device.regionCode = regionCode;

  expect(app.settings.getCountry()).toBe(expected);
});

test("one vehicle's voice setting leaves the other's unchanged", () => {
  const { settings } = startApp();
  settings.saveVoiceEnabled('car', true);

  settings.saveVoiceEnabled('motorcycle', false);

  expect(settings.getPreferences().isVoiceEnabled).toEqual({ car: true, motorcycle: false });
});

test('changing country clears every amount in the old currency', () => {
  const app = startApp();
  completeOnboarding(app);
  app.plans.saveDrivingCosts({ fixedCost: 30_000, withheldPercent: 0 });

  app.settings.saveCountry('AR');

  expect(app.settings.findFuelPrice('regular')).toBeNull();
  expect(app.settings.getPreferences().fixedCost).toBe(0);
});

test('the country is fixed once there are records', () => {
  const app = startPlannedApp();

  expect(() => app.settings.saveCountry('AR')).toThrow('records exist');
});
