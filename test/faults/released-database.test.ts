import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { MS_PER_HOUR } from '../../src/domain/units';
import { createManualClock } from '../stand-ins/manual-clock';
import { createTestDatabase, startApp } from '../support/app';
import { getNetPesos } from '../support/driver';

describe('the database of release 1.0.0', () => {
  function openFixture() {
    const file = new Uint8Array(readFileSync(new URL('fixtures/database-1.0.0.sqlite', import.meta.url)));
    const clock = createManualClock();
    clock.setWallClock('2027-03-03T13:00');
    return startApp({ database: createTestDatabase(file), clock });
  }

  test.each([
    ['a closed day', '2027-03-01', 360 - 50 * 2 - 32.5 - 100],
    ['a day off', '2027-03-02', -700],
    ['an open day', '2027-03-03', 100 - 10 - 24 - 100],
  ])('keeps the net of %s', (_name, date, expectedPesos) => {
    expect(getNetPesos(openFixture(), date)).toBe(expectedPesos);
  });

  test('keeps corrections and notes', () => {
    expect(openFixture().days.getDay('2027-03-01')).toMatchObject({
      totals: { tripCount: 2, fares: 25_000, tips: 1500, workedMs: 3 * MS_PER_HOUR },
      expenses: [{ note: 'Periférico, "segundo piso"' }],
    });
  });

  test('keeps the settings', () => {
    const { settings } = openFixture();

    expect(settings.findFuelRate('motorcycle')).toEqual({ kmPerLitre: 35.5, pricePerLitre: 2589 });
    expect(settings.getPreferences()).toMatchObject({
      country: 'MX',
      language: 'en',
      thresholds: { minNetPerKm: 400, minNetPerHour: 12_000, minNet: 2500 },
      withheldPercent: 10,
    });
  });

  test('keeps the paused session', () => {
    expect(openFixture().session.getState()).toBe('paused');
  });

  test('keeps the used trial', () => {
    expect(openFixture().entitlement.canStartSession('2027-03-04')).toBe(false);
  });
});
