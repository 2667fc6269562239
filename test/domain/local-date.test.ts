import { expect, test } from 'vitest';
import { getPeriodRange, isLocalDate, shiftDate } from '../../src/domain/local-date';

test('a Sunday belongs to the week that started on the Monday before', () => {
  expect(getPeriodRange('week', '2027-01-03')).toEqual({ from: '2026-12-28', to: '2027-01-03' });
});

test('a month includes its leap day', () => {
  expect(getPeriodRange('month', '2028-02-10')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

test('shifting a date crosses the start of a month', () => {
  expect(shiftDate('2027-03-01', -1)).toBe('2027-02-28');
});

test.each(['2027-02-30', '2027-3-1', '2027-03-01T10:00', ''])('"%s" is not a local date', (text) => {
  expect(isLocalDate(text)).toBe(false);
});
