import { isLocalDate, type LocalDate } from '../../src/domain/local-date';
import { type Centavos, fromPesos } from '../../src/domain/money';

export interface FieldFormat<Value> {
  description: string;
  /** Undefined if `text` is malformed. */
  parse(text: string): Value | undefined;
}

const MAX_MALFORMED_FRACTION = 0.01;
const MAX_QUOTED_LENGTH = 40;
const DECIMAL_PATTERN = /^[+-]?\d+(\.\d+)?$/;
/** "2.085" is 2085 pesos to an Argentine spreadsheet. */
const AMBIGUOUS_PRICE_PATTERN = /^\d\.\d{3}$/;

const parseDecimal = (text: string) => (DECIMAL_PATTERN.test(text) ? Number(text) : undefined);

export const ID_FORMAT: FieldFormat<number> = {
  description: 'a whole number',
  parse: (text) => (/^\d{1,15}$/.test(text) ? Number(text) : undefined),
};

/** A blank coordinate is NaN, which lies outside every country's bounds. */
export const COORDINATE_FORMAT: FieldFormat<number> = {
  description: 'degrees with a decimal point',
  parse: (text) => (text === '' ? Number.NaN : parseDecimal(text)),
};

export const PRICE_FORMAT: FieldFormat<Centavos> = {
  description: 'pesos with a decimal point and no thousands separator',
  parse(text) {
    const pesos = AMBIGUOUS_PRICE_PATTERN.test(text) ? undefined : parseDecimal(text);
    return pesos === undefined ? undefined : fromPesos(pesos);
  },
};

/** Keeps the date part. A timestamp with a zone is malformed, since its local date may differ. */
export const TIMESTAMP_FORMAT: FieldFormat<LocalDate> = {
  description: 'a local time as YYYY-MM-DD HH:MM:SS',
  parse(text) {
    const date = /^(.{10})([ T][\d:.]+)?$/.exec(text)?.[1];
    return date && isLocalDate(date) ? date : undefined;
  },
};

export function createEnumFormat<const Value extends string>(values: readonly Value[]): FieldFormat<Value> {
  return {
    description: `one of ${values.join(', ')}`,
    parse: (text) => values.find((value) => value === text.toLowerCase()),
  };
}

interface FieldCounts {
  readCount: number;
  malformedCount: number;
  firstFailure?: string;
}

/** A stray malformed value costs only its record. Many in one field mean that the feed's format has changed. */
export class FieldReader {
  private readonly countsByField = new Map<string, FieldCounts>();

  /** Null if `text` is malformed. */
  readField<Value>(field: string, text: string, format: FieldFormat<Value>, line: number): Value | null {
    const counts = this.countsByField.get(field) ?? { readCount: 0, malformedCount: 0 };
    this.countsByField.set(field, counts);
    counts.readCount += 1;
    const value = format.parse(text.trim());
    if (value !== undefined) return value;

    counts.malformedCount += 1;
    const quotedText = JSON.stringify(text.slice(0, MAX_QUOTED_LENGTH));
    counts.firstFailure ??= `line ${line} has ${quotedText}, expected ${format.description}`;
    return null;
  }

  checkMalformedCounts(): void {
    for (const [field, { readCount, malformedCount, firstFailure }] of this.countsByField) {
      if (malformedCount > readCount * MAX_MALFORMED_FRACTION) {
        throw new Error(
          `${malformedCount} of ${readCount} values of ${field} are malformed: ${firstFailure}`,
        );
      }
    }
  }
}
