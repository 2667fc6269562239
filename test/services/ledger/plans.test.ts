import { expect, test } from 'vitest';
import { fromPesos } from '../../../src/domain/money';
import { MS_PER_DAY } from '../../../src/domain/units';
import {
  getNetPesos,
  receiveOffer,
  START_DATE,
  startCapturingApp,
  startPlannedApp,
  takeOffer,
} from '../../support/driver';

test('a real payout replaces fares and tips, with nothing withheld', async () => {
  const app = await startCapturingApp();
  app.plans.saveDrivingCosts({ fixedCost: 0, withheldPercent: 10 });
  app.trips.correctTrip(takeOffer(app), { tip: fromPesos(20) });

  app.session.closeDay(START_DATE, { actualPayout: fromPesos(500), actualDistanceMetres: null });

  expect(getNetPesos(app)).toBe(476);
});

test("closing yesterday prices its distance at yesterday's fuel price", () => {
  const app = startPlannedApp();
  app.ports.clock.advanceTime(MS_PER_DAY);
  app.settings.saveManualFuelPrice('regular', fromPesos(48));

  app.session.closeDay(START_DATE, { actualPayout: fromPesos(1000), actualDistanceMetres: 100_000 });

  expect(getNetPesos(app)).toBe(800);
});

test('a reopened day counts its trips again', async () => {
  const app = await startCapturingApp();
  takeOffer(app);
  app.session.closeDay(START_DATE, { actualPayout: fromPesos(500), actualDistanceMetres: 50_000 });

  app.plans.reopenPlan(START_DATE);

  expect(getNetPesos(app)).toBe(76);
});

test("offers use the consumption of the plan's vehicle", async () => {
  const app = await startCapturingApp();
  app.settings.saveVehicle({ type: 'motorcycle', kmPerLitre: 36, fuelType: 'regular' });

  app.plans.savePlan({
    date: START_DATE,
    goalNet: fromPesos(800),
    plannedHours: 8,
    vehicleType: 'motorcycle',
  });

  expect(receiveOffer(app).net).toBe('$92');
});
