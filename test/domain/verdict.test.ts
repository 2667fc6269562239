import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fromPesos } from '../../src/domain/money';
import { calculateOffer } from '../../src/domain/offer';
import { isRateAtLeast } from '../../src/domain/rate';
import { MS_PER_HOUR } from '../../src/domain/units';
import { DEFAULT_THRESHOLDS, judgeOffer } from '../../src/domain/verdict';
import { arbitraryFuelRate, arbitraryOfferTotals } from '../support/arbitraries';

/** The trip is 12 km long and burns 24 pesos of fuel. */
function judgeFare({
  fare = 100,
  durationMin = 25,
  requiredPerHour = 150,
  remaining = 1200,
  thresholds = {},
}) {
  const totals = { fare: fromPesos(fare), distanceMetres: 12_000, durationMin };
  const offer = calculateOffer(totals, { kmPerLitre: 12, pricePerLitre: fromPesos(24) }, 0);
  const requiredRate = { amount: fromPesos(requiredPerHour), quantity: MS_PER_HOUR };
  return judgeOffer(
    offer,
    { remaining: fromPesos(remaining), requiredRate },
    { ...DEFAULT_THRESHOLDS, ...thresholds },
    'tripEstimates',
  );
}

test.each([
  ['182.40 an hour against 150', {}, 'green', 'meetsHourlyRate'],
  ['182.40 an hour against 200', { requiredPerHour: 200 }, 'red', 'belowHourlyRate'],
  ['77.50 in 31 minutes against 150', { fare: 101.5, durationMin: 31 }, 'green', 'meetsHourlyRate'],
  ['77.49 in 31 minutes against 150', { fare: 101.49, durationMin: 31 }, 'red', 'belowHourlyRate'],
  ['6.3333 per km against 6.34', { thresholds: { minNetPerKm: 634 } }, 'red', 'belowMinPerKm'],
  [
    '6.3392 per km, shown as 6.34, against 6.34',
    { fare: 100.07, thresholds: { minNetPerKm: 634 } },
    'red',
    'belowMinPerKm',
  ],
  ['a net equal to the minimum', { thresholds: { minNet: 7600 } }, 'green', 'meetsHourlyRate'],
  ['a net under the minimum', { thresholds: { minNet: 7601 } }, 'red', 'belowMinNet'],
  [
    'any profit after the goal',
    { fare: 31, requiredPerHour: 0, remaining: 0 },
    'green',
    'goalAlreadyReached',
  ],
  ['a loss after the goal', { fare: 23, requiredPerHour: 0, remaining: 0 }, 'red', 'losesMoney'],
  [
    'a rate under the hourly floor',
    { requiredPerHour: 0, thresholds: { minNetPerHour: 19_000 } },
    'red',
    'belowHourlyRate',
  ],
])('judges %s', (_name, input, verdict, reason) => {
  expect(judgeFare(input)).toMatchObject({ verdict, reason });
});

test('a red offer still reports that it would complete the goal', () => {
  expect(judgeFare({ requiredPerHour: 456, remaining: 76 })).toMatchObject({
    verdict: 'red',
    completesGoal: true,
  });
});

test('rates compare exactly beyond the range of safe integers', () => {
  const lowerRate = { amount: 979_200_001, quantity: 57_600_000 };
  const higherRate = { amount: 979_199_984, quantity: 57_599_999 };

  expect(isRateAtLeast(lowerRate, higherRate)).toBe(false);
});

test('a profitable offer is green at its own rate and red at one centavo more', () => {
  fc.assert(
    fc.property(arbitraryOfferTotals, arbitraryFuelRate, (totals, fuelRate) => {
      const offer = calculateOffer(totals, fuelRate, 0);
      fc.pre(offer.net >= 0);
      const getVerdict = (amount) =>
        judgeOffer(
          offer,
          { remaining: amount, requiredRate: { ...offer.timeRate, amount } },
          DEFAULT_THRESHOLDS,
          'tripEstimates',
        ).verdict;
      expect([getVerdict(offer.net), getVerdict(offer.net + 1)]).toEqual(['green', 'red']);
    }),
  );
});
