import type { Country } from '../countries';
import { fail, type Result, succeed } from '../result';
import type { InputError } from './input-error';
import { MAX_NUMBER_TEXT_LENGTH } from './limits';

export interface NumberSyntax {
  maxDecimals: number;
  /** Matches the unit that a driver may type beside the number. */
  unitPattern: RegExp;
}

interface DigitGroups {
  integer: string;
  fraction: string;
}

const UNGROUPED_NUMBER = /^(\d*)(?:([.,])(\d*))?$/;
const GROUPED_NUMBER = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

/** Accepts either separator in either role, since a phone's keypad does not always match its country. */
export function parseNumber(
  text: string,
  syntax: NumberSyntax,
  country: Country,
): Result<number, InputError> {
  if (text.length > MAX_NUMBER_TEXT_LENGTH)
    return fail({ code: 'tooLong', maxLength: MAX_NUMBER_TEXT_LENGTH });
  if (text.trim() === '') return fail({ code: 'required' });

  const signedText = text.trim().replace(syntax.unitPattern, '').replace(/\s+/g, ' ').trim();
  const digits = splitDigitGroups(signedText.replace(/^-/, ''), syntax, country);
  if (!digits) return fail({ code: 'notANumber' });
  if (digits.fraction.replace(/0+$/, '').length > syntax.maxDecimals) {
    return fail({ code: 'tooManyDecimals', maxDecimals: syntax.maxDecimals });
  }

  const magnitude = Number(`0${digits.integer}.${digits.fraction}`);
  return succeed(signedText.startsWith('-') ? 0 - magnitude : magnitude);
}

function splitDigitGroups(text: string, syntax: NumberSyntax, country: Country): DigitGroups | null {
  if (!/\d/.test(text)) return null;
  const ungrouped = UNGROUPED_NUMBER.exec(text);
  const grouped = GROUPED_NUMBER.exec(text);

  // "1.200" matches both patterns. It is a fraction only where three decimals exist, as on a fuel pump.
  const isLocalFraction = syntax.maxDecimals >= 3 && ungrouped?.[2] === country.decimalSeparator;
  if (grouped && !isLocalFraction) {
    const [, integer = '', , fraction = ''] = grouped;
    return { integer: integer.replace(/\D/g, ''), fraction };
  }
  if (!ungrouped) return null;
  const [, integer = '', , fraction = ''] = ungrouped;
  return { integer, fraction };
}
