import { expect, test } from 'vitest';
import { restartApp, type TestApp } from '../support/app';
import { receiveOffer, startCapturingApp } from '../support/driver';

/** SQLite buffers a small transaction, so a storage error first appears at its COMMIT. */
function failCommits({ ports: { database } }: TestApp): void {
  const { execute } = database;
  database.execute = (sql, parameters) => {
    if (sql === 'COMMIT') throw new Error('SQLITE_IOERR: disk I/O error');
    return execute(sql, parameters);
  };
}

test('"Took it" is answered as not saved', async () => {
  const app = await startCapturingApp();
  const { offerId } = receiveOffer(app);
  failCommits(app);

  app.ports.offerReader.emitSignal({ code: 'took', offerId });

  expect(app.ports.offerReader.saveResults).toEqual([{ offerId, isSaved: false }]);
});

test('a trip whose undo fails is not also listed as a waiting offer', async () => {
  const app = await startCapturingApp();
  receiveOffer(app);
  app.session.pauseSession();
  const undo = app.offers.takeOffer(app.offers.listWaitingOffers()[0]);
  failCommits(app);

  expect(undo).toThrow('SQLITE_IOERR');
  expect(app.offers.listWaitingOffers()).toEqual([]);
});

test('lost offers whose dismissal fails are still reported', async () => {
  const killedApp = await startCapturingApp();
  receiveOffer(killedApp);
  const app = restartApp(killedApp);
  failCommits(app);

  expect(app.offers.dismissLostOffers).toThrow('SQLITE_IOERR');
  expect(app.offers.getLostOfferCount()).toBe(1);
});
