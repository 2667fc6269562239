import { expect, test } from 'vitest';
import { fromPesos } from '../../../src/domain/money';
import { sumOfferLegs } from '../../../src/domain/offer';
import {
  addExpense,
  getNetPesos,
  planDay,
  STANDARD_OFFER,
  START_DATE,
  startCapturingApp,
  startPlannedApp,
  takeOffer,
} from '../../support/driver';

/** The trip's fare is 100, with 10 withheld and 24 of fuel. */
async function createFixture() {
  const app = await startCapturingApp();
  app.plans.saveDrivingCosts({ fixedCost: 0, withheldPercent: 10 });
  return { app, trip: app.trips.findTrip(takeOffer(app)) };
}

test('nothing is withheld from a final fare', async () => {
  const { app, trip } = await createFixture();

  app.trips.correctTrip(trip.id, { finalFare: fromPesos(110) });

  expect(getNetPesos(app)).toBe(86);
});

test('a tip adds in full', async () => {
  const { app, trip } = await createFixture();

  app.trips.correctTrip(trip.id, { tip: fromPesos(15) });

  expect(getNetPesos(app)).toBe(81);
});

test('a cancelled trip counts only its fee', async () => {
  const { app, trip } = await createFixture();

  app.trips.setTripCancelled(trip.id, true);
  app.trips.correctTrip(trip.id, { finalFare: fromPesos(18) });

  expect(app.days.getCurrentDay().totals).toMatchObject({ net: 1800, tripCount: 0, distanceMetres: 0 });
});

test('a cancellation keeps a tip that was saved just before', async () => {
  const { app, trip } = await createFixture();
  app.trips.correctTrip(trip.id, { tip: fromPesos(20) });

  app.trips.setTripCancelled(trip.id, true);

  expect(getNetPesos(app)).toBe(20);
});

test('a correction does not revive a deleted trip', async () => {
  const { app, trip } = await createFixture();
  app.trips.deleteTrip(trip.id);

  expect(() => app.trips.correctTrip(trip.id, { tip: fromPesos(20) })).toThrow('No trip exists');
});

test("a corrected distance uses the trip's own fuel price", async () => {
  const { app, trip } = await createFixture();
  app.settings.saveManualFuelPrice('regular', fromPesos(90));

  app.trips.correctTrip(trip.id, { distanceMetres: 15_000 });

  expect(getNetPesos(app)).toBe(60);
});

test('a later change of vehicle leaves the trip alone', async () => {
  const { app } = await createFixture();

  app.settings.saveVehicle({ type: 'car', kmPerLitre: 6, fuelType: 'regular' });

  expect(getNetPesos(app)).toBe(66);
});

test('undoing a deletion restores the trip whole', async () => {
  const { app, trip } = await createFixture();
  const undo = app.trips.deleteTrip(trip.id);
  expect(app.trips.findTrip(trip.id)).toBeNull();

  undo();

  expect(app.trips.findTrip(trip.id)).toEqual(trip);
});

test.each([
  [50, true],
  [51, false],
])('with a fuel receipt of 50, a fare of 100 completes a goal of %d: %s', (goalPesos, expected) => {
  const app = startPlannedApp();
  planDay(app, goalPesos);
  addExpense(app, 'fuel', 50);

  expect(app.trips.judgeTrip(START_DATE, sumOfferLegs(STANDARD_OFFER)).completesGoal).toBe(expected);
});
