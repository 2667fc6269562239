import type { CountryCode, Language } from '../domain/countries';
import type { Device } from '../ports/device';

export function getDeviceCountry(device: Device): CountryCode {
  return device.getRegionCode() === 'AR' ? 'AR' : 'MX';
}

export function getDeviceLanguage(device: Device): Language {
  return device.getLanguageCode() === 'en' ? 'en' : 'es';
}
