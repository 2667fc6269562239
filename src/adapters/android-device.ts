import { randomUUID } from 'expo-crypto';
import { AppState, Linking } from 'react-native';
import { getCountry, getLocales } from 'react-native-localize';
import type { Device } from '../ports/device';

export const androidDevice: Device = {
  getRegionCode: getCountry,
  getLanguageCode: () => getLocales()[0]?.languageCode ?? 'es',
  createUuid: randomUUID,
  addForegroundListener(listener) {
    AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
  },
  openAppSettings: () => Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),
};
