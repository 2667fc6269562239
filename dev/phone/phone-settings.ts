import type { CountryCode, Language } from '../../src/domain/countries';
import type { OverlayPermission } from '../../src/ports/offer-reader';

export const SETTINGS_STORAGE_KEY = 'phone-settings';

export const PROMPTED_PERMISSIONS = ['capture', 'notifications', 'location'] as const;
export type PromptedPermission = (typeof PROMPTED_PERMISSIONS)[number];

/** `ask` shows the system's dialog. The other values answer it in advance. */
export type PromptAnswer = 'ask' | 'granted' | 'denied';

export type Permissions = Record<PromptedPermission, PromptAnswer> & { overlay: OverlayPermission };

export type ClockSetting = { isFrozen: false; offsetMs: number } | { isFrozen: true; epochMs: number };

export interface PhoneSettings {
  region: CountryCode;
  language: Language;
  isOffline: boolean;
  permissions: Permissions;
  clock: ClockSetting;
}

/** Chromium reports the older names of these zones, which lack "Argentina". */
const ARGENTINE_TIME_ZONE = /Argentina|Buenos_Aires|Catamarca|Cordoba|Jujuy|Mendoza/;

/** A phone on which the app has just been installed. */
export function createDefaultSettings(): PhoneSettings {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const isInArgentina = navigator.language.endsWith('-AR') || ARGENTINE_TIME_ZONE.test(timeZone);
  return {
    region: isInArgentina ? 'AR' : 'MX',
    language: 'es',
    isOffline: false,
    permissions: { overlay: 'denied', capture: 'ask', notifications: 'ask', location: 'ask' },
    clock: { isFrozen: false, offsetMs: 0 },
  };
}
