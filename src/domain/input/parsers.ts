import { scope } from 'arktype';
import { COUNTRIES, type CountryCode, type NumberRange } from '../countries';
import type { LocalDate } from '../local-date';
import { fromPesos } from '../money';
import { fail, succeed } from '../result';
import { toMetres } from '../units';
import type { InputParser } from './input-error';
import {
  DAY_KM_RANGE,
  KM_PER_LITRE_RANGE,
  LITRES_RANGE,
  MAX_NOTE_LENGTH,
  PLANNED_HOURS_RANGE,
  TRIP_KM_RANGE,
  TRIP_MINUTES_RANGE,
  WITHHELD_PERCENT_RANGE,
} from './limits';
import { type NumberSyntax, parseNumber } from './parse-number';

// By default arktype compiles a check after a few calls, which would pause the form that makes them.
const { type } = scope({}, { jitless: true });

const PESOS: NumberSyntax = { maxDecimals: 2, unitPattern: /^(mxn?|ars?)?\s*\$?|(\$|mxn|ars|pesos?)$/gi };
const HOURS: NumberSyntax = { maxDecimals: 2, unitPattern: /(horas?|hours?|hrs?|hs?)$/i };
const MINUTES: NumberSyntax = { maxDecimals: 0, unitPattern: /min(utos?|utes?|s)?$/i };
const KM: NumberSyntax = { maxDecimals: 3, unitPattern: /kms?$/i };
const KM_PER_LITRE: NumberSyntax = { maxDecimals: 3, unitPattern: /km(\s*\/\s*(l|m[3³]))?$/i };
const LITRES: NumberSyntax = { maxDecimals: 3, unitPattern: /(litros?|lts?|l|m[3³])$/i };
const PERCENT: NumberSyntax = { maxDecimals: 2, unitPattern: /%$/ };

/** One parser for each number that the driver types. */
export function createInputParsers(countryCode: CountryCode) {
  const country = COUNTRIES[countryCode];

  function createNumberParser(syntax: NumberSyntax, range: NumberRange): InputParser<number> {
    const limits = type('number').atLeast(range.min).atMost(range.max);
    return (text) => {
      const parsed = parseNumber(text, syntax, country);
      if (!parsed.ok) return parsed;
      return limits.allows(parsed.value) ? parsed : fail({ code: 'outOfRange', range });
    };
  }

  function createMoneyParser(minPesos: number, maxPesos = country.maxAmountPesos) {
    return mapParser(createNumberParser(PESOS, { min: minPesos, max: maxPesos }), fromPesos);
  }

  return {
    goal: createMoneyParser(1),
    fuelPrice: createMoneyParser(1, country.maxFuelPricePesos),
    positiveAmount: createMoneyParser(0.01),
    amountOrZero: createMoneyParser(0),
    plannedHours: createNumberParser(HOURS, PLANNED_HOURS_RANGE),
    kmPerLitre: createNumberParser(KM_PER_LITRE, KM_PER_LITRE_RANGE),
    litres: createNumberParser(LITRES, LITRES_RANGE),
    tripDistanceMetres: mapParser(createNumberParser(KM, TRIP_KM_RANGE), toMetres),
    tripMinutes: createNumberParser(MINUTES, TRIP_MINUTES_RANGE),
    dayDistanceMetres: mapParser(createNumberParser(KM, DAY_KM_RANGE), toMetres),
    withheldPercent: createNumberParser(PERCENT, WITHHELD_PERCENT_RANGE),
  };
}

export type InputParsers = ReturnType<typeof createInputParsers>;

/** Makes a field optional: blank text parses to `blankValue`. */
export function allowBlank<Value, Blank>(
  parser: InputParser<Value>,
  blankValue: Blank,
): InputParser<Value | Blank> {
  return (text) => (text.trim() === '' ? succeed(blankValue) : parser(text));
}

export const parseNote: InputParser<string | null> = (text) => {
  const note = text.trim();
  return note.length > MAX_NOTE_LENGTH
    ? fail({ code: 'tooLong', maxLength: MAX_NOTE_LENGTH })
    : succeed(note || null);
};

export function createDateParser(latestDate: LocalDate): InputParser<LocalDate> {
  return (date) => (date > latestDate ? fail({ code: 'futureDate' }) : succeed(date));
}

function mapParser<From, To>(parser: InputParser<From>, convert: (value: From) => To): InputParser<To> {
  return (text) => {
    const parsed = parser(text);
    return parsed.ok ? succeed(convert(parsed.value)) : parsed;
  };
}
