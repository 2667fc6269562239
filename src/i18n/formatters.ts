import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { parseISO } from 'date-fns/parseISO';
import { COUNTRIES, type CountryCode, type Language } from '../domain/countries';
import type { LocalDate } from '../domain/local-date';
import { CENTAVOS_PER_PESO, type Centavos, subtractMoney, toPesos, ZERO_CENTAVOS } from '../domain/money';
import { MS_PER_MINUTE, toKm } from '../domain/units';

const DATE_LOCALES = { es, en: enUS };

/** `short` and `withYear` appear inside sentences, where no-break spaces keep them on one line. */
const DATE_PATTERNS = {
  es: {
    long: "EEEE d 'de' MMMM",
    weekday: 'EEE d MMM',
    short: 'd\u00a0MMM',
    withYear: 'd\u00a0MMM\u00a0y',
    month: 'MMMM y',
    dayName: 'EEE',
  },
  en: {
    long: 'EEEE, MMMM d',
    weekday: 'EEE, MMM d',
    short: 'MMM\u00a0d',
    withYear: 'MMM\u00a0d,\u00a0y',
    month: 'MMMM y',
    dayName: 'EEE',
  },
};

export type DateStyle = keyof (typeof DATE_PATTERNS)[Language];

/** Numbers follow the country and dates follow the language. */
export function createFormatters(language: Language, country: CountryCode) {
  const locale = `es-${country}`;
  const { currency, decimalSeparator } = COUNTRIES[country];
  const createMoneyFormat = (digits: number) =>
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
  const wholePesosFormat = createMoneyFormat(0);
  const centavosFormat = createMoneyFormat(2);
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 3 });
  const distanceFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });

  function formatMoney(amount: Centavos): string {
    return (amount % CENTAVOS_PER_PESO === 0 ? wholePesosFormat : centavosFormat).format(toPesos(amount));
  }

  function formatDuration(durationMs: number): string {
    const totalMinutes = Math.round(durationMs / MS_PER_MINUTE);
    const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
    if (hours === 0) return `${minutes} min`;
    return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
  }

  /** Text for a form field, which the input parsers read back to the same value. */
  function formatFieldValue(value: number): string {
    return String(value).replace('.', decimalSeparator);
  }

  function formatMoneyField(amount: Centavos | null): string {
    if (amount === null) return '';
    const digits = amount % CENTAVOS_PER_PESO === 0 ? 0 : 2;
    return toPesos(amount).toFixed(digits).replace('.', decimalSeparator);
  }

  function formatDate(date: LocalDate, style: DateStyle): string {
    return format(parseISO(date), DATE_PATTERNS[language][style], { locale: DATE_LOCALES[language] });
  }

  return {
    formatMoney,
    formatDeduction: (amount: Centavos) => formatMoney(subtractMoney(ZERO_CENTAVOS, amount)),
    formatNumber: (value: number) => numberFormat.format(value),
    formatDistance: (metres: number) => `${distanceFormat.format(toKm(metres))} km`,
    formatDuration,
    formatFieldValue,
    formatMoneyField,
    formatDate,
    formatDateTitle: (date: LocalDate, style: DateStyle) =>
      formatDate(date, style).replace(/^./, (initial) => initial.toUpperCase()),
    formatTime: (epochMs: number) => format(epochMs, 'HH:mm'),
  };
}
