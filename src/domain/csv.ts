import Papa from 'papaparse';
import type { Country } from './countries';
import { type CsvEntry, type CsvEntryKind, listCsvEntries } from './csv-entries';
import type { Day } from './day';
import { type Centavos, toPesos } from './money';
import { toKm } from './units';
import type { Verdict } from './verdict';

const COLUMNS = [
  'date',
  'time',
  'kind',
  'amount',
  'offeredFare',
  'unchargedAmount',
  'km',
  'minutes',
  'litres',
  'verdict',
  'note',
] as const;
type CsvRow = Record<(typeof COLUMNS)[number], string>;

export interface CsvLocale {
  country: Country;
  headings: CsvRow;
  kinds: Record<CsvEntryKind, string>;
  verdicts: Record<Verdict, string>;
  formatTime(epochMs: number): string;
}

/** Starts with a byte order mark, without which Excel does not read the file as UTF-8. */
export function formatCsvHeader(locale: CsvLocale): string {
  return Papa.BYTE_ORDER_MARK + serializeRows([locale.headings], locale.country);
}

/** Every row ends with a line break, so the results of several calls can be concatenated. */
export function formatCsvDays(days: readonly Day[], locale: CsvLocale): string {
  const rows = days.flatMap(listCsvEntries).map((entry) => formatEntry(entry, locale));
  return serializeRows(rows, locale.country);
}

function serializeRows(rows: readonly CsvRow[], country: Country): string {
  if (rows.length === 0) return '';
  const cells = rows.map((row) => COLUMNS.map((column) => row[column]));
  return `${Papa.unparse(cells, { delimiter: country.csvDelimiter })}\r\n`;
}

function formatEntry(entry: CsvEntry, { country, kinds, verdicts, formatTime }: CsvLocale): CsvRow {
  const formatDecimal = (value: number | string) => String(value).replace('.', country.decimalSeparator);
  const formatAmount = (amount: Centavos) => formatDecimal(toPesos(amount).toFixed(2));
  return {
    date: entry.date,
    time: formatOptional(entry.createdAt, formatTime),
    kind: kinds[entry.kind],
    amount: formatAmount(entry.amount),
    offeredFare: formatOptional(entry.offeredFare, formatAmount),
    unchargedAmount: formatOptional(entry.unchargedAmount, formatAmount),
    km: formatOptional(entry.distanceMetres, (metres) => formatDecimal(toKm(metres))),
    minutes: formatOptional(entry.durationMin, formatDecimal),
    litres: formatOptional(entry.litres, formatDecimal),
    verdict: formatOptional(entry.verdict, (verdict) => verdicts[verdict]),
    note: formatOptional(entry.note, escapeFormula),
  };
}

function formatOptional<Value>(value: Value | null | undefined, format: (value: Value) => string): string {
  return value === null || value === undefined ? '' : format(value);
}

/** Papa's `escapeFormulae` applies to every column, so it would also turn negative amounts into text. */
function escapeFormula(note: string): string {
  return /^\s*[=+\-@]/.test(note) ? `'${note}` : note;
}
