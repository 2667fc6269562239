import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fromPesos, roundToCentavos, toPesos } from '../../src/domain/money';
import { arbitraryAmount } from '../support/arbitraries';

test.each([
  [1.005, 101],
  [-1.005, -101],
  [0.1 + 0.2, 30],
  [96.17, 9617],
])('%d pesos are %d centavos', (pesos, expected) => {
  expect(fromPesos(pesos)).toBe(expected);
});

test('rounding never gives negative zero', () => {
  expect(roundToCentavos(-0.2)).toBe(0);
});

test('an amount survives the round trip through pesos', () => {
  fc.assert(fc.property(arbitraryAmount, (amount) => fromPesos(toPesos(amount)) === amount));
});
