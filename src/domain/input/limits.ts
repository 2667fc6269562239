import type { NumberRange } from '../countries';

// The ceilings of money depend on the currency, and are in `countries.ts`.
export const PLANNED_HOURS_RANGE: NumberRange = { min: 0.5, max: 16 };
export const KM_PER_LITRE_RANGE: NumberRange = { min: 1, max: 80 };
export const LITRES_RANGE: NumberRange = { min: 0.1, max: 300 };
export const TRIP_KM_RANGE: NumberRange = { min: 0.1, max: 999 };
export const TRIP_MINUTES_RANGE: NumberRange = { min: 1, max: 960 };
export const DAY_KM_RANGE: NumberRange = { min: 1, max: 1500 };
export const WITHHELD_PERCENT_RANGE: NumberRange = { min: 0, max: 60 };
export const MAX_NOTE_LENGTH = 200;
export const MAX_NUMBER_TEXT_LENGTH = 32;
