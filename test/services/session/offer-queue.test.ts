import { expect, test } from 'vitest';
import { restartApp } from '../../support/app';
import { getNetPesos, receiveOffer, startCapturingApp, takeOffer } from '../../support/driver';

function endOffer(app, code: 'closed' | 'skipped') {
  app.ports.offerReader.emitSignal({ code, offerId: receiveOffer(app).offerId });
}

test.each([
  ['closed', 1],
  ['skipped', 0],
])('an offer that is %s leaves %d waiting', async (code, expectedCount) => {
  const app = await startCapturingApp();

  endOffer(app, code);

  expect(app.offers.listWaitingOffers()).toHaveLength(expectedCount);
});

test('confirming a waiting offer records it', async () => {
  const app = await startCapturingApp();
  endOffer(app, 'closed');

  app.offers.takeOffer(app.offers.listWaitingOffers()[0]);

  expect(getNetPesos(app)).toBe(76);
  expect(app.offers.listWaitingOffers()).toEqual([]);
});

test('undoing a confirmation returns the offer to the list', async () => {
  const app = await startCapturingApp();
  endOffer(app, 'closed');
  const [offer] = app.offers.listWaitingOffers();
  const undo = app.offers.takeOffer(offer);

  undo();

  expect(getNetPesos(app)).toBe(0);
  expect(app.offers.listWaitingOffers()).toEqual([offer]);
});

test('a new process knows only how many offers were unanswered', async () => {
  const app = await startCapturingApp();
  endOffer(app, 'closed');
  takeOffer(app);
  receiveOffer(app);

  const { offers } = restartApp(app);

  expect(offers.listWaitingOffers()).toEqual([]);
  expect(offers.getLostOfferCount()).toBe(2);
});

test('lost offers are not reported again once dismissed', async () => {
  const app = await startCapturingApp();
  endOffer(app, 'closed');
  const restartedApp = restartApp(app);

  restartedApp.offers.dismissLostOffers();

  expect(restartApp(restartedApp).offers.getLostOfferCount()).toBe(0);
});
