import { addDays } from 'date-fns/addDays';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';

/** A calendar date as `YYYY-MM-DD`, without a time zone. String order is date order. */
export type LocalDate = string;

/** Both ends are inclusive. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

export type PeriodKind = 'week' | 'month';

export function toLocalDate(instant: Date | number): LocalDate {
  return formatISO(instant, { representation: 'date' });
}

export function isLocalDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && isValid(parseISO(text));
}

export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseISO(date), dayCount));
}

/** Weeks run from Monday to Sunday. */
export function getPeriodRange(kind: PeriodKind, date: LocalDate): DateRange {
  const day = parseISO(date);
  return kind === 'week'
    ? { from: toLocalDate(startOfISOWeek(day)), to: toLocalDate(endOfISOWeek(day)) }
    : { from: toLocalDate(startOfMonth(day)), to: toLocalDate(endOfMonth(day)) };
}
