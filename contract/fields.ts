import { type } from 'arktype';
import { COUNTRY_CODES, LANGUAGES } from '../src/domain/countries';
import { isLocalDate } from '../src/domain/local-date';

export const CountryField = type.enumerated(...COUNTRY_CODES);

export const LanguageField = type.enumerated(...LANGUAGES);

export const LocalDateField = type('string').narrow(
  (text, context) => isLocalDate(text) || context.mustBe('a date as YYYY-MM-DD'),
);

export const EpochMsField = type('number.epoch');

/** Ignores letter case and spaces, which phone keyboards insert after a dot. */
export const EmailField = type('string <= 254')
  .pipe((text) => text.replace(/\s/g, '').toLowerCase())
  .to('string.email');

export const SignInCodeField = type('string <= 32')
  .pipe((text) => text.replace(/\s/g, ''))
  .to(/^\d{6}$/);
