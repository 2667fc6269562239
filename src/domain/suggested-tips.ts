import type { CountryCode } from './countries';
import { type Centavos, fromPesos } from './money';

/** The tips that take one tap to record. */
export const SUGGESTED_TIPS: Record<CountryCode, Centavos[]> = {
  MX: [0, 10, 20].map(fromPesos),
  AR: [0, 500, 1000].map(fromPesos),
};
