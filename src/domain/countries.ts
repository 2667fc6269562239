import type { FuelType } from './vehicle';

export const COUNTRY_CODES = ['MX', 'AR'] as const;
export type CountryCode = (typeof COUNTRY_CODES)[number];

export const LANGUAGES = ['es', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Both ends are inclusive. */
export interface NumberRange {
  min: number;
  max: number;
}

export interface Country {
  currency: 'MXN' | 'ARS';
  decimalSeparator: '.' | ',';
  /** The list separator that Excel expects under the country's regional settings. */
  csvDelimiter: ',' | ';';
  fuelTypes: readonly FuelType[];
  /** The ceiling of a goal, an expense and any other typed amount. */
  maxAmountPesos: number;
  maxFuelPricePesos: number;
  /** The card reader refuses a fare outside this range. */
  plausibleFarePesos: NumberRange;
  fuelFeed: { publisher: string; latitude: NumberRange; longitude: NumberRange };
}

export const COUNTRIES: Record<CountryCode, Country> = {
  MX: {
    currency: 'MXN',
    decimalSeparator: '.',
    csvDelimiter: ',',
    fuelTypes: ['regular', 'premium', 'diesel'],
    maxAmountPesos: 100_000,
    maxFuelPricePesos: 100,
    plausibleFarePesos: { min: 8, max: 5_000 },
    fuelFeed: {
      publisher: 'Comisión Nacional de Energía',
      latitude: { min: 14.3, max: 32.8 },
      longitude: { min: -118.5, max: -86.6 },
    },
  },
  AR: {
    currency: 'ARS',
    decimalSeparator: ',',
    csvDelimiter: ';',
    fuelTypes: ['regular', 'premium', 'diesel', 'gnc'],
    maxAmountPesos: 10_000_000,
    maxFuelPricePesos: 10_000,
    plausibleFarePesos: { min: 400, max: 500_000 },
    fuelFeed: {
      publisher: 'Secretaría de Energía',
      latitude: { min: -55.2, max: -21.7 },
      longitude: { min: -73.7, max: -53.5 },
    },
  },
};
