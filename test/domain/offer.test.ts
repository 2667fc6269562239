import fc from 'fast-check';
import { expect, test } from 'vitest';
import { estimateFuelCost } from '../../src/domain/fuel';
import { fromPesos } from '../../src/domain/money';
import { calculateOffer, sumOfferLegs } from '../../src/domain/offer';
import { toPerHour, toPerKm } from '../../src/domain/rate';
import { arbitraryFuelRate, arbitraryOfferTotals } from '../support/arbitraries';
import { STANDARD_OFFER } from '../support/driver';

const FUEL_RATE = { kmPerLitre: 12, pricePerLitre: fromPesos(24) };

test('a fare of 100 over 12 km and 25 minutes leaves 76, 6.33 per km and 182.40 per hour', () => {
  const offer = calculateOffer(sumOfferLegs(STANDARD_OFFER), FUEL_RATE, 0);

  expect([offer.net, toPerKm(offer.distanceRate), toPerHour(offer.timeRate)]).toEqual([7600, 633, 18240]);
});

test('withholding comes off the fare before the formulas', () => {
  const offer = calculateOffer(sumOfferLegs(STANDARD_OFFER), FUEL_RATE, 10.5);

  expect(offer).toMatchObject({ withheld: 1050, net: 6550 });
});

test('net, fuel and withholding add up to the fare', () => {
  fc.assert(
    fc.property(arbitraryOfferTotals, arbitraryFuelRate, fc.nat(60), (totals, fuelRate, withheldPercent) => {
      const { net, fuelCost, withheld } = calculateOffer(totals, fuelRate, withheldPercent);
      expect(net + fuelCost + withheld).toBe(totals.fare);
    }),
  );
});

test('the fuel cost equals the rounded result of exact integer arithmetic', () => {
  fc.assert(
    fc.property(arbitraryOfferTotals, arbitraryFuelRate, ({ distanceMetres }, fuelRate) => {
      const numerator = BigInt(distanceMetres) * BigInt(fuelRate.pricePerLitre);
      const metresPerLitre = BigInt(Math.round(fuelRate.kmPerLitre * 1000));
      const expected = (2n * numerator + metresPerLitre) / (2n * metresPerLitre);
      expect(estimateFuelCost(distanceMetres, fuelRate)).toBe(Number(expected));
    }),
  );
});
