import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  allowBlank,
  createDateParser,
  createInputParsers,
  parseNote,
} from '../../../src/domain/input/parsers';
import { fromPesos, toPesos } from '../../../src/domain/money';
import { createFormatters } from '../../../src/i18n/formatters';

describe.each(['MX', 'AR'] as const)('in %s', (country) => {
  const parsers = createInputParsers(country);

  test.each([
    ['1,200', 1200],
    ['1.200', 1200],
    ['$ 1 200', 1200],
    [' $1,200.50 ', 1200.5],
    ['1.200,50', 1200.5],
    ['1\u00a0200,5', 1200.5],
    ['25,5', 25.5],
    ['25.5', 25.5],
    ['25.', 25],
    [',5', 0.5],
    ['mxn 300', 300],
    ['$300 Pesos', 300],
  ])('the amount "%s" is %d pesos', (text, expectedPesos) => {
    expect(parsers.positiveAmount(text)).toEqual({ ok: true, value: fromPesos(expectedPesos) });
  });

  test.each([
    ['  ', 'required'],
    ['$', 'notANumber'],
    ['mil', 'notANumber'],
    ['1e3', 'notANumber'],
    ['1,20,0', 'notANumber'],
    ['1.200.5', 'notANumber'],
    ['12 50', 'notANumber'],
    ['0.505', 'tooManyDecimals'],
    ['0', 'outOfRange'],
    ['-50', 'outOfRange'],
    ['9'.repeat(40), 'tooLong'],
  ])('the amount "%s" is refused as %s', (text, code) => {
    expect(parsers.positiveAmount(text)).toMatchObject({ ok: false, error: { code } });
  });

  test('a formatted amount parses back to itself', () => {
    const { formatMoney, formatFieldValue } = createFormatters('es', country);
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 10_000_000 }), (amount) => {
        expect(parsers.positiveAmount(formatMoney(amount)).value).toBe(amount);
        expect(parsers.positiveAmount(formatFieldValue(toPesos(amount))).value).toBe(amount);
      }),
    );
  });
});

test.each([
  ['MX', 'litres', '35.125 L', 35.125],
  ['AR', 'litres', '35,125', 35.125],
  ['MX', 'plannedHours', '7,5 h', 7.5],
  ['MX', 'kmPerLitre', '12 km/L', 12],
  ['MX', 'dayDistanceMetres', '1,200', 1_200_000],
  ['AR', 'tripDistanceMetres', '8.4 km', 8400],
  ['AR', 'withheldPercent', '10,1 %', 10.1],
])('in %s, %s "%s" is %d', (country, field, text, expected) => {
  expect(createInputParsers(country)[field](text)).toEqual({ ok: true, value: expected });
});

test.each([
  ['MX', 'goal', 1, 100_000],
  ['AR', 'goal', 1, 10_000_000],
  ['MX', 'fuelPrice', 1, 100],
  ['AR', 'fuelPrice', 1, 10_000],
  ['MX', 'positiveAmount', 0.01, 100_000],
  ['MX', 'plannedHours', 0.5, 16],
  ['MX', 'kmPerLitre', 1, 80],
])('in %s, %s runs from %d to %d', (country, field, min, max) => {
  const isAccepted = (value: number) => createInputParsers(country)[field](value.toFixed(2)).ok;

  expect([min - 0.01, min, max, max + 0.01].map(isAccepted)).toEqual([false, true, true, false]);
});

test('an optional field accepts blank text', () => {
  expect(allowBlank(createInputParsers('MX').litres, null)(' ')).toEqual({ ok: true, value: null });
});

test('a note over 200 characters is refused', () => {
  expect(parseNote('a'.repeat(201))).toEqual({ ok: false, error: { code: 'tooLong', maxLength: 200 } });
});

test('a future date is refused', () => {
  expect(createDateParser('2027-03-01')('2027-03-02')).toEqual({ ok: false, error: { code: 'futureDate' } });
});
