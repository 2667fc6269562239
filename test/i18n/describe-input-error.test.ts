import { assert, expect, test } from 'vitest';
import { describeInputError } from '../../src/i18n/describe-input-error';
import { getLocalization } from '../../src/i18n/localization';

test.each([
  ['MX', 'goal', '', 'Falta este dato'],
  ['MX', 'goal', '0', 'Debe estar entre 1 y 100,000'],
  ['AR', 'goal', '0', 'Debe estar entre 1 y 10.000.000'],
  ['AR', 'plannedHours', '17', 'Debe estar entre 0,5 y 16'],
  ['MX', 'goal', '1.2345', 'Usa máximo 2 decimales'],
  ['MX', 'tripMinutes', '2.5', 'Escríbelo sin decimales'],
  ['MX', 'goal', '1'.repeat(33), 'Usa máximo 32 caracteres'],
] as const)('in %s, %s typed as "%s" gets "%s"', (country, parserName, text, expectedMessage) => {
  const localization = getLocalization('es', country);
  const result = localization.parsers[parserName](text);

  assert(!result.ok);
  expect(describeInputError(result.error, localization)).toBe(expectedMessage);
});
