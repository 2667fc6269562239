import fc from 'fast-check';
import { expect, test } from 'vitest';
import { receiveOffer, STANDARD_OFFER, startCapturingApp } from '../support/driver';

test.each([
  ['a missing field', { tripMin: undefined }],
  ['an extra field', { address: 'Calle 5' }],
  ['an unknown platform', { platform: 'c' }],
  ['a fare as text', { fare: '100' }],
  ['a fare that is NaN', { fare: Number.NaN }],
  ['an implausible fare', { fare: 77_060 }],
  ['an infinite distance', { tripKm: Number.POSITIVE_INFINITY }],
  ['a negative distance', { pickupKm: -2 }],
  ['no distance', { pickupKm: 0, tripKm: 0 }],
  ['no duration', { pickupMin: 0, tripMin: 0 }],
])('an offer with %s is shown as unreadable, with no verdict', async (_name, overrides) => {
  const { offerReader } = (await startCapturingApp()).ports;

  offerReader.emitOffer({ ...STANDARD_OFFER, ...overrides });

  expect(offerReader).toMatchObject({ shownOffers: [], unreadableCount: 1 });
});

test('a tap with an unknown id is answered as not saved', async () => {
  const { offerReader } = (await startCapturingApp()).ports;

  offerReader.emitSignal({ code: 'took', offerId: 'unknown' });

  expect(offerReader.saveResults).toEqual([{ offerId: 'unknown', isSaved: false }]);
});

test.each([{ code: 'took' }, { code: 'took', offerId: 7 }, { code: 'closed' }])(
  "the signal %j leaves the bubble's offer unanswered",
  async (signal) => {
    const app = await startCapturingApp();
    receiveOffer(app);

    app.ports.offerReader.emitSignal(signal);

    expect(app.ports.offerReader.saveResults).toEqual([]);
    expect(app.offers.listWaitingOffers()).toEqual([]);
  },
);

test('arbitrary events change neither the day nor the session', async () => {
  const app = await startCapturingApp();
  const initialDay = app.days.getCurrentDay();

  for (const event of fc.sample(fc.anything(), 500)) {
    app.ports.offerReader.emitOffer(event);
    app.ports.offerReader.emitSignal(event);
  }

  expect(app.days.getCurrentDay()).toEqual(initialDay);
  expect(app.session.getState()).toBe('capturing');
  expect(app.notices.listNotices()).toEqual([]);
});
