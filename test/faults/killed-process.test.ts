import { expect, test } from 'vitest';
import { fromPesos } from '../../src/domain/money';
import { MS_PER_HOUR } from '../../src/domain/units';
import { FaultyDatabase } from '../stand-ins/faulty-database';
import { createTestDatabase, restartApp, startApp, type TestApp } from '../support/app';
import {
  addExpense,
  completeOnboarding,
  driveMinutes,
  planDay,
  STANDARD_OFFER,
  START_DATE,
  startCapturingApp,
} from '../support/driver';

function tapTook({ ports: { offerReader } }: TestApp, fare: number) {
  offerReader.emitOffer({ ...STANDARD_OFFER, fare });
  offerReader.emitSignal({ code: 'took', offerId: offerReader.shownOffers.at(-1)?.offerId });
}

const findTrip = (app: TestApp, fare: number) =>
  app.days.getCurrentDay().trips.find((trip) => trip.fare === fromPesos(fare));

const DAY_STEPS: ((app: TestApp) => unknown)[] = [
  (app) => planDay(app),
  (app) => app.session.startSession(),
  (app) => tapTook(app, 100),
  (app) => driveMinutes(app, 40),
  (app) => tapTook(app, 150),
  (app) => addExpense(app, 'fuel', 200),
  (app) => app.session.pauseSession(),
  (app) => app.trips.correctTrip(findTrip(app, 100).id, { tip: fromPesos(10) }),
  (app) => app.session.startSession(),
  (app) => tapTook(app, 90),
  (app) => app.session.closeDay(START_DATE, { actualPayout: fromPesos(360), actualDistanceMetres: 50_000 }),
];

function getBooks(app: TestApp) {
  const { trips, expenses, totals, plan } = app.days.getDay(START_DATE);
  return {
    fares: trips.map((trip) => trip.fare).sort(),
    remainingAmounts: trips.map((trip) => trip.remainingAfter).sort(),
    expenseCount: expenses.length,
    net: totals.net,
    plan,
  };
}

/** Returns the books before the day and after each step that completed. */
async function driveDay(allowedWriteCount: number) {
  const database = new FaultyDatabase(createTestDatabase());
  const app = startApp({ database });
  completeOnboarding(app);
  const initialWriteCount = database.writeCount;
  database.killAfterWrites(allowedWriteCount);

  const booksByStep = [getBooks(app)];
  try {
    for (const runStep of DAY_STEPS) {
      await runStep(app);
      booksByStep.push(getBooks(app));
    }
  } catch (error) {
    if (!database.isKilled) throw error;
  }
  return { app, booksByStep, writeCount: database.writeCount - initialWriteCount };
}

const completeDay = await driveDay(Number.POSITIVE_INFINITY);
const writeIndexes = Array.from({ length: completeDay.writeCount }, (_, index) => index);

test('a kill at any write leaves the books as they were before or after the interrupted step', async () => {
  expect(writeIndexes.length).toBeGreaterThan(DAY_STEPS.length);
  for (const writeIndex of writeIndexes) {
    const { app, booksByStep } = await driveDay(writeIndex);
    const stepIndex = booksByStep.length - 1;

    expect(completeDay.booksByStep.slice(stepIndex, stepIndex + 2)).toContainEqual(getBooks(restartApp(app)));
  }
});

test('a kill at any write keeps exactly the trips that the bubble confirmed', async () => {
  for (const writeIndex of writeIndexes) {
    const { app } = await driveDay(writeIndex);
    const confirmedIds = app.ports.offerReader.saveResults
      .filter(({ isSaved }) => isSaved)
      .map(({ offerId }) => offerId);

    const { trips } = restartApp(app).days.getDay(START_DATE);

    expect(trips.map(({ id }) => id).sort()).toEqual(confirmedIds.sort());
  }
});

test('a killed session comes back paused, with its hours stopped at the last tick', async () => {
  const app = await startCapturingApp();
  driveMinutes(app, 60);
  app.ports.clock.advanceTime(3 * MS_PER_HOUR);

  const { session, days, notices } = restartApp(app);

  expect(session.getState()).toBe('paused');
  expect(days.getCurrentDay().progress.capturedMs).toBe(MS_PER_HOUR);
  expect(notices.listNotices()).toEqual(['processKilled']);
});

test('a process that ends during a pause is not reported as killed', async () => {
  const app = await startCapturingApp();
  app.session.pauseSession();

  expect(restartApp(app).notices.listNotices()).toEqual([]);
});
