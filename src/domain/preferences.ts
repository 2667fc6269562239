import type { CountryCode, Language } from './countries';
import type { ReceiptUse } from './expense';
import { type Centavos, ZERO_CENTAVOS } from './money';
import type { VehicleType } from './vehicle';
import { DEFAULT_THRESHOLDS, type Thresholds } from './verdict';

export interface Preferences {
  /** Null until the driver confirms it. */
  country: CountryCode | null;
  /** Null follows the phone. */
  language: Language | null;
  /** The vehicle that a new plan starts with. */
  vehicleType: VehicleType;
  thresholds: Thresholds;
  fixedCost: Centavos;
  withheldPercent: number;
  /** The choice made for the last fuel receipt. */
  receiptUse: ReceiptUse;
  isVoiceEnabled: Record<VehicleType, boolean>;
  isVibrationEnabled: boolean;
}

export const DEFAULT_PREFERENCES: Preferences = {
  country: null,
  language: null,
  vehicleType: 'car',
  thresholds: DEFAULT_THRESHOLDS,
  fixedCost: ZERO_CENTAVOS,
  withheldPercent: 0,
  receiptUse: 'chargeDay',
  isVoiceEnabled: { car: false, motorcycle: true },
  isVibrationEnabled: true,
};
