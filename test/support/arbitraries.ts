import fc from 'fast-check';
import { roundToCentavos } from '../../src/domain/money';

/** Up to the Argentine ceiling of 10,000,000 pesos. */
export const arbitraryAmount = fc.integer({ min: 1, max: 1_000_000_000 }).map(roundToCentavos);

export const arbitraryOfferTotals = fc.record({
  fare: fc.integer({ min: 800, max: 50_000_000 }).map(roundToCentavos),
  distanceMetres: fc.integer({ min: 100, max: 300_000 }),
  durationMin: fc.integer({ min: 1, max: 300 }),
});

export const arbitraryFuelRate = fc.record({
  kmPerLitre: fc.integer({ min: 10, max: 800 }).map((tenths) => tenths / 10),
  pricePerLitre: fc.integer({ min: 100, max: 1_000_000 }).map(roundToCentavos),
});
