import { type BackupUnit, SETTINGS_UNIT_KEY } from '../../../contract/backups';
import type { CountryCode } from '../../domain/countries';
import type { LocalDate } from '../../domain/local-date';
import type { UnitContent } from '../../store/backup-store';
import { createDaySchema, createSettingsSchema, parseJson } from './record-schemas';

/** Increase it with any change to `record-schemas.ts`, and keep decoding the earlier versions. */
export const BACKUP_FORMAT_VERSION = 1;

// Compiling the schemas is slow, and most launches decode nothing.
let settingsSchema: ReturnType<typeof createSettingsSchema> | undefined;
let daySchema: ReturnType<typeof createDaySchema> | undefined;

export function encodeUnit(key: string, content: UnitContent): BackupUnit {
  return { key, formatVersion: BACKUP_FORMAT_VERSION, document: JSON.stringify(content) };
}

/** Null when the document is corrupt: it breaks a schema, or belongs to another date or country. */
export function decodeUnit({ key, document }: BackupUnit, country: CountryCode): UnitContent | null {
  const content = parseJson(document);
  return key === SETTINGS_UNIT_KEY ? decodeSettings(content, country) : decodeDay(content, key);
}

function decodeSettings(content: unknown, country: CountryCode): UnitContent | null {
  settingsSchema ??= createSettingsSchema();
  if (!settingsSchema.allows(content)) return null;
  const countryRows = content.preferences.filter(({ name }) => name === 'country');
  return countryRows.every(({ json }) => json === JSON.stringify(country)) ? content : null;
}

function decodeDay(content: unknown, date: LocalDate): UnitContent | null {
  daySchema ??= createDaySchema();
  if (!daySchema.allows(content)) return null;
  const records = [...content.plans, ...content.sessions, ...content.trips, ...content.expenses];
  return records.every((record) => record.date === date) ? content : null;
}
