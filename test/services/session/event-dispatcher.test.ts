import { afterEach, expect, test, vi } from 'vitest';
import { fromPesos } from '../../../src/domain/money';
import {
  getNetPesos,
  receiveOffer,
  STANDARD_OFFER,
  START_DATE,
  startCapturingApp,
  takeOffer,
} from '../../support/driver';

afterEach(() => {
  vi.useRealTimers();
});

test('an offer gives the bubble its finished content', async () => {
  const app = await startCapturingApp();

  expect(receiveOffer(app)).toMatchObject({
    verdict: 'green',
    net: '$76',
    perKm: '$6.33/km',
    perHour: '$182.40/h',
    fare: 'Tarifa $100',
    speech: 'Conviene. 76 libres, 182 por hora.',
  });
});

test('an offer during a pause is ignored', async () => {
  const app = await startCapturingApp();
  app.session.pauseSession();

  app.ports.offerReader.emitOffer(STANDARD_OFFER);

  expect(app.ports.offerReader.shownOffers).toEqual([]);
});

test('"Took it" commits and is confirmed while timers are frozen', async () => {
  const app = await startCapturingApp();
  vi.useFakeTimers();

  const offerId = takeOffer(app);

  expect(app.ports.offerReader.saveResults).toEqual([{ offerId, isSaved: true }]);
  expect(app.trips.findTrip(offerId).remainingAfter).toBe(fromPesos(1124));
});

test('a stored trip has no text but its id, date and verdict', async () => {
  const app = await startCapturingApp();
  takeOffer(app);

  const [row] = app.ports.database.execute('SELECT * FROM trips');

  expect(Object.keys(row).filter((column) => typeof row[column] === 'string')).toEqual([
    'id',
    'date',
    'verdict',
  ]);
});

test('a double tap saves one trip', async () => {
  const app = await startCapturingApp();
  const offerId = takeOffer(app);

  app.ports.offerReader.emitSignal({ code: 'took', offerId });

  expect(app.days.getCurrentDay().trips).toHaveLength(1);
});

test('a tap saves the offer that was drawn, not a newer one', async () => {
  const app = await startCapturingApp();
  const { offerId } = receiveOffer(app);
  receiveOffer(app, { fare: 300 });

  app.ports.offerReader.emitSignal({ code: 'took', offerId });

  expect(getNetPesos(app)).toBe(76);
});

test('the idle bubble follows the remaining amount', async () => {
  const app = await startCapturingApp();

  takeOffer(app);

  expect(app.ports.offerReader.status).toMatchObject({ idleLabel: 'Faltan', idleValue: '$1,124' });
});

test('a red offer says when it would complete the goal', async () => {
  const app = await startCapturingApp();
  app.plans.savePlan({ date: START_DATE, goalNet: fromPesos(70), plannedHours: 0.5, vehicleType: 'car' });

  expect(receiveOffer(app, { tripMin: 55 }).reason).toBe('Necesitas $140 por hora, pero cumplirías tu meta');
});

test.each([
  ['car', false],
  ['motorcycle', true],
])('for a %s, isVoiceEnabled defaults to %s', async (vehicleType, expected) => {
  const app = await startCapturingApp();
  app.settings.saveVehicle({ type: vehicleType, kmPerLitre: 30, fuelType: 'regular' });

  app.plans.savePlan({ date: START_DATE, goalNet: fromPesos(800), plannedHours: 8, vehicleType });

  expect(app.ports.offerReader.status.isVoiceEnabled).toBe(expected);
});
