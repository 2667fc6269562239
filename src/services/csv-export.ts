import { COUNTRIES } from '../domain/countries';
import { type CsvLocale, formatCsvDays, formatCsvHeader } from '../domain/csv';
import type { Localization } from '../i18n/localization';
import type { Ports } from '../ports/ports';
import type { DayService } from './ledger/days';
import type { SettingsService } from './settings';

type Dependencies = Pick<Ports, 'clock' | 'fileExporter'> & { settings: SettingsService; days: DayService };

const DAYS_PER_CHUNK = 10;

export function createCsvExportService({ clock, fileExporter, settings, days }: Dependencies) {
  /** `onProgress` receives a fraction from 0 to 1. Rejects if the file cannot be written or shared. */
  async function exportRecords(onProgress: (fraction: number) => void): Promise<'shared' | 'noRecords'> {
    await yieldToEventLoop();
    const locale = createCsvLocale(settings.getLocalization());
    const dates = days.listRecordedDates().reverse();
    const chunks = [formatCsvHeader(locale)];

    for (let index = 0; index < dates.length; index += DAYS_PER_CHUNK) {
      const chunkDates = dates.slice(index, index + DAYS_PER_CHUNK);
      chunks.push(formatCsvDays(chunkDates.map(days.getDay), locale));
      onProgress((index + chunkDates.length) / dates.length);
      await yieldToEventLoop();
    }

    // Checked last, so that deleting all data during an export leaves no file behind.
    if (days.listRecordedDates().length === 0) return 'noRecords';
    await fileExporter.shareCsv(`rinde-${clock.getLocalDate()}.csv`, chunks.join(''));
    return 'shared';
  }

  return { exportRecords };
}

function createCsvLocale({ country, messages, formatTime }: Localization): CsvLocale {
  const { csv, totals } = messages.books;
  return {
    country: COUNTRIES[country],
    headings: csv.headings,
    kinds: {
      ...messages.common.expenseCategories[country],
      ...csv.kinds,
      payoutAdjustment: totals.payoutAdjustment,
    },
    verdicts: messages.bubble.verdicts,
    formatTime,
  };
}

/** A timer rather than a microtask, so that progress is rendered and taps are handled. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
