import type { CountryCode, Language } from '../domain/countries';
import { createInputParsers } from '../domain/input/parsers';
import { english } from './en';
import { spanish } from './es';
import { createFormatters } from './formatters';

const CATALOGUES = { es: spanish, en: english };

export type Localization = ReturnType<typeof createLocalization>;

// Constructing an Intl.NumberFormat is slow on Hermes, and each offer needs several.
const localizationsByTag = new Map<string, Localization>();

export function getLocalization(language: Language, country: CountryCode): Localization {
  const tag = `${language}-${country}`;
  const localization = localizationsByTag.get(tag) ?? createLocalization(language, country);
  localizationsByTag.set(tag, localization);
  return localization;
}

function createLocalization(language: Language, country: CountryCode) {
  return {
    language,
    country,
    messages: CATALOGUES[language],
    parsers: createInputParsers(country),
    ...createFormatters(language, country),
  };
}
