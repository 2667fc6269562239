import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { fromPesos, toPesos } from '../../../src/domain/money';
import { toPerHour } from '../../../src/domain/rate';
import { MS_PER_DAY } from '../../../src/domain/units';
import {
  addExpense,
  getNetPesos,
  planDay,
  START_DATE,
  startCapturingApp,
  startPlannedApp,
  takeOffer,
} from '../../support/driver';

describe("a day's fuel", () => {
  test('is the estimate of its trips by default', async () => {
    const app = await startCapturingApp();
    takeOffer(app);

    expect(app.days.getCurrentDay()).toMatchObject({ fuelMethod: 'tripEstimates', totals: { net: 7600 } });
  });

  test('is its real distance when that was typed', async () => {
    const app = await startCapturingApp();
    takeOffer(app);

    app.session.closeDay(START_DATE, { actualPayout: null, actualDistanceMetres: 20_000 });

    expect(app.days.getCurrentDay()).toMatchObject({ fuelMethod: 'actualDistance', totals: { net: 6000 } });
  });

  test('keeps the cost of trips in the previous vehicle when the real distance is typed', async () => {
    const app = await startCapturingApp();
    takeOffer(app, { pickupKm: 0, tripKm: 100 });
    app.settings.saveVehicle({ type: 'motorcycle', kmPerLitre: 48, fuelType: 'regular' });
    app.plans.savePlan({ ...app.days.getCurrentDay().plan, vehicleType: 'motorcycle' });

    app.session.closeDay(START_DATE, { actualPayout: null, actualDistanceMetres: 130_000 });

    expect(app.days.getCurrentDay().totals.costs.fuel).toBe(fromPesos(100 * 2 + 30 * 0.5));
  });

  test("follows a real distance under the trips' own after a change of price", async () => {
    const app = await startCapturingApp();
    takeOffer(app, { pickupKm: 0, tripKm: 100 });
    app.settings.saveManualFuelPrice('regular', fromPesos(25));

    app.session.closeDay(START_DATE, { actualPayout: null, actualDistanceMetres: 80_000 });

    expect(app.days.getCurrentDay().totals.costs.fuel).toBe(fromPesos(80 * 2));
  });

  test('is its charged receipts before anything else', async () => {
    const app = await startCapturingApp();
    takeOffer(app);
    app.session.closeDay(START_DATE, { actualPayout: null, actualDistanceMetres: 20_000 });

    addExpense(app, 'fuel', 70);

    expect(app.days.getCurrentDay()).toMatchObject({ fuelMethod: 'receipts', totals: { net: 3000 } });
  });

  test('ignores a receipt that is only recorded', async () => {
    const app = await startCapturingApp();
    takeOffer(app);

    addExpense(app, 'fuel', 900, { receiptUse: 'recordOnly' });

    expect(getNetPesos(app)).toBe(76);
  });
});

describe('the fixed cost', () => {
  const COSTS = { fixedCost: fromPesos(400), withheldPercent: 0 };

  test('raises the required rate', () => {
    const app = startPlannedApp();

    app.plans.saveDrivingCosts(COSTS);

    expect(toPerHour(app.days.getCurrentDay().progress.requiredRate)).toBe(fromPesos(200));
  });

  test('counts once for two sessions', async () => {
    const app = await startCapturingApp();
    app.plans.saveDrivingCosts(COSTS);

    app.session.stopSession();
    await app.session.startSession();

    expect(getNetPesos(app)).toBe(-400);
  });

  test('is not charged to a past day that was never driven', () => {
    const app = startPlannedApp();
    app.plans.saveDrivingCosts(COSTS);

    app.ports.clock.advanceTime(MS_PER_DAY);

    expect(getNetPesos(app)).toBe(0);
  });

  test('is charged to a past day that has only a real distance', () => {
    const app = startPlannedApp();
    app.plans.saveDrivingCosts(COSTS);
    app.session.closeDay(START_DATE, { actualPayout: null, actualDistanceMetres: 30_000 });

    app.ports.clock.advanceTime(MS_PER_DAY);

    expect(getNetPesos(app)).toBe(-400 - 30 * 2);
  });

  test('set while the day is closed applies once the day is reopened', () => {
    const app = startPlannedApp();
    app.session.closeDay(START_DATE, { actualPayout: null, actualDistanceMetres: null });
    app.plans.saveDrivingCosts(COSTS);

    app.plans.reopenPlan(START_DATE);

    expect(getNetPesos(app)).toBe(-400);
  });
});

test('the net is the fares less estimated fuel and other expenses', async () => {
  const arbitraryTrips = fc.array(
    fc.record({ fare: fc.integer({ min: 800, max: 90_000 }), tripKm: fc.integer({ min: 1, max: 90 }) }),
  );
  const arbitraryTolls = fc.array(fc.integer({ min: 1, max: 50_000 }));
  await fc.assert(
    fc.asyncProperty(arbitraryTrips, arbitraryTolls, async (trips, tolls) => {
      const app = await startCapturingApp();
      let expectedNet = 0;
      for (const { fare, tripKm } of trips) {
        takeOffer(app, { fare: toPesos(fare), pickupKm: 0, tripKm });
        expectedNet += fare - tripKm * 200;
      }
      for (const toll of tolls) {
        addExpense(app, 'toll', toPesos(toll));
        expectedNet -= toll;
      }
      expect(app.days.getCurrentDay().totals.net).toBe(expectedNet);
    }),
    { numRuns: 40 },
  );
});

test('recorded dates are newest first, and include a day off with an expense', () => {
  const app = startPlannedApp();
  app.ports.clock.advanceTime(3 * MS_PER_DAY);
  planDay(app);
  addExpense(app, 'rent', 2000, { date: '2027-03-03' });

  expect(app.days.listRecordedDates(2)).toEqual(['2027-03-04', '2027-03-03']);
});
