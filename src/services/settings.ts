import type { CountryCode, Language } from '../domain/countries';
import type { FuelRate } from '../domain/fuel';
import type { Centavos } from '../domain/money';
import { DEFAULT_PREFERENCES, type Preferences } from '../domain/preferences';
import type { FuelType, Vehicle, VehicleType } from '../domain/vehicle';
import { getLocalization } from '../i18n/localization';
import type { Ports } from '../ports/ports';
import type { Store } from '../store/store';
import { getDeviceCountry, getDeviceLanguage } from './device-locale';

type Dependencies = Pick<Ports, 'clock' | 'device'> & { store: Store };

const MONEY_PREFERENCE_NAMES: (keyof Preferences)[] = ['thresholds', 'fixedCost'];

export function createSettingsService({ store, clock, device }: Dependencies) {
  function getPreferences(): Preferences {
    const entries = store.preferences.listRecords().map(({ name, json }) => [name, JSON.parse(json)]);
    return { ...DEFAULT_PREFERENCES, ...Object.fromEntries(entries) };
  }

  function writePreferences(preferences: Partial<Preferences>): void {
    store.runTransaction(() => {
      for (const [name, value] of Object.entries(preferences)) {
        store.preferences.saveRecord({ name, json: JSON.stringify(value) });
      }
    });
  }

  function saveVoiceEnabled(vehicleType: VehicleType, isEnabled: boolean): void {
    writePreferences({ isVoiceEnabled: { ...getPreferences().isVoiceEnabled, [vehicleType]: isEnabled } });
  }

  /** The confirmed country, or else the one that the phone's region suggests. */
  function getCountry(): CountryCode {
    return getPreferences().country ?? getDeviceCountry(device);
  }

  function getLanguage(): Language {
    return getPreferences().language ?? getDeviceLanguage(device);
  }

  const isCountryLocked = () => store.listRecordedDates(1).length > 0;

  function saveCountry(country: CountryCode): void {
    const previousCountry = getPreferences().country;
    if (country === previousCountry) return;
    if (previousCountry && isCountryLocked()) {
      throw new Error(`Cannot change country from ${previousCountry} to ${country}: records exist`);
    }
    store.runTransaction(() => {
      writePreferences({ country });
      if (previousCountry) discardMoneySettings();
    });
  }

  /** Not an edit: a backup in the new country must keep its own amounts when it is merged. */
  function discardMoneySettings(): void {
    for (const name of MONEY_PREFERENCE_NAMES) store.preferences.discardRecord(name);
    for (const { fuelType } of store.fuelPrices.listRecords()) store.fuelPrices.discardRecord(fuelType);
  }

  function isOnboarded(): boolean {
    const hasVehicle = store.vehicles.listRecords().length > 0;
    return getPreferences().country !== null && hasVehicle && store.fuelPrices.listRecords().length > 0;
  }

  function saveVehicle(vehicle: Vehicle): void {
    store.runTransaction(() => {
      if (!isOnboarded()) writePreferences({ vehicleType: vehicle.type });
      store.vehicles.saveRecord(vehicle);
    });
  }

  function saveManualFuelPrice(fuelType: FuelType, pricePerLitre: Centavos): void {
    store.fuelPrices.saveRecord({
      fuelType,
      pricePerLitre,
      source: 'manual',
      stationId: null,
      stationName: null,
      priceDate: null,
      fetchedAt: clock.getEpochMs(),
    });
  }

  /** Null until both the vehicle and the price of its fuel are set. */
  function findFuelRate(vehicleType: VehicleType): FuelRate | null {
    const vehicle = store.vehicles.findRecord(vehicleType);
    const price = vehicle && store.fuelPrices.findRecord(vehicle.fuelType);
    return vehicle && price && { kmPerLitre: vehicle.kmPerLitre, pricePerLitre: price.pricePerLitre };
  }

  return {
    getPreferences,
    savePreferences: (preferences: Partial<Omit<Preferences, 'country'>>) => writePreferences(preferences),
    saveVoiceEnabled,
    getCountry,
    isCountryLocked,
    saveCountry,
    getLocalization: () => getLocalization(getLanguage(), getCountry()),
    isOnboarded,
    listVehicles: store.vehicles.listRecords,
    findVehicle: (vehicleType: VehicleType) => store.vehicles.findRecord(vehicleType),
    saveVehicle,
    findFuelPrice: (fuelType: FuelType) => store.fuelPrices.findRecord(fuelType),
    saveManualFuelPrice,
    findFuelRate,
  };
}

export type SettingsService = ReturnType<typeof createSettingsService>;
