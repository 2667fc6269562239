import { expect, test } from 'vitest';
import { MS_PER_MINUTE } from '../../src/domain/units';
import { createFormatters } from '../../src/i18n/formatters';

test.each([
  ['MX', 120_000, '$1,200'],
  ['MX', -18_240, '-$182.40'],
  ['AR', 123_456_750, '$\u00a01.234.567,50'],
])('in %s, %d centavos read "%s" in any language', (country, amount, expected) => {
  expect(createFormatters('en', country).formatMoney(amount)).toBe(expected);
});

test.each([
  [25, '25 min'],
  [59.8, '1 h'],
  [450, '7 h 30 min'],
])('%d minutes read "%s"', (minutes, expected) => {
  expect(createFormatters('es', 'MX').formatDuration(minutes * MS_PER_MINUTE)).toBe(expected);
});

test.each([
  ['es', 'lunes 1 de marzo'],
  ['en', 'Monday, March 1'],
])('a date in %s reads "%s"', (language, expected) => {
  expect(createFormatters(language, 'MX').formatDate('2027-03-01', 'long')).toBe(expected);
});

test.each([
  [null, ''],
  [120_000, '1200'],
  [161_050, '1610,50'],
])('in an Argentine form field, %s centavos read "%s"', (amount, expected) => {
  expect(createFormatters('es', 'AR').formatMoneyField(amount)).toBe(expected);
});
