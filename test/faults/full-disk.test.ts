import { expect, test } from 'vitest';
import { MS_PER_HOUR } from '../../src/domain/units';
import { FaultyDatabase } from '../stand-ins/faulty-database';
import { createTestDatabase } from '../support/app';
import {
  addExpense,
  driveMinutes,
  getNetPesos,
  receiveOffer,
  startCapturingApp,
  takeOffer,
} from '../support/driver';

async function createFixture() {
  const database = new FaultyDatabase(createTestDatabase());
  const app = await startCapturingApp({ database });
  database.isDiskFull = true;
  return { app, database };
}

test('an offer is still judged', async () => {
  const { app } = await createFixture();

  expect(receiveOffer(app).verdict).toBe('green');
});

test('a failed "Took it" is reported, and the offer waits', async () => {
  const { app } = await createFixture();
  const { offerId } = receiveOffer(app);
  // Storing the count of unanswered offers has already raised the notice.
  app.notices.clearNotices();

  app.ports.offerReader.emitSignal({ code: 'took', offerId });

  expect(app.ports.offerReader.saveResults).toEqual([{ offerId, isSaved: false }]);
  expect(app.notices.listNotices()).toEqual(['saveFailed']);
  expect(app.offers.listWaitingOffers()).toMatchObject([{ id: offerId }]);
});

test('a retry saves the trip once space is free', async () => {
  const { app, database } = await createFixture();
  const offerId = takeOffer(app);

  database.isDiskFull = false;
  app.ports.offerReader.emitSignal({ code: 'took', offerId });

  expect(getNetPesos(app)).toBe(76);
});

test('saving an expense throws and changes nothing', async () => {
  const { app } = await createFixture();

  expect(() => addExpense(app, 'oil', 300)).toThrow('SQLITE_FULL');
  expect(getNetPesos(app)).toBe(0);
});

test('time that could not be saved is added at the next tick', async () => {
  const { app, database } = await createFixture();
  driveMinutes(app, 45);

  database.isDiskFull = false;
  driveMinutes(app, 15);

  expect(app.days.getCurrentDay().progress.capturedMs).toBe(MS_PER_HOUR);
});

test('capture is released when the session cannot be stored', async () => {
  const { app, database } = await createFixture();
  database.isDiskFull = false;
  app.session.stopSession();
  database.isDiskFull = true;

  await expect(app.session.startSession()).rejects.toThrow('SQLITE_FULL');

  expect(app.ports.offerReader.isCapturing).toBe(false);
});

test("at SQLite's own page limit, the stored trips are exactly the confirmed ones", async () => {
  const app = await startCapturingApp();
  // SQLite raises the limit to the current size, so the file cannot grow.
  app.ports.database.execute('PRAGMA max_page_count = 1');

  for (let index = 0; index < 100; index += 1) takeOffer(app);

  const savedCount = app.ports.offerReader.saveResults.filter(({ isSaved }) => isSaved).length;
  expect(savedCount).toBeLessThan(100);
  expect(app.days.getCurrentDay().trips).toHaveLength(savedCount);
  expect(app.offers.listWaitingOffers()).toHaveLength(100 - savedCount);
});
