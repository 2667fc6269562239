import {
  Accuracy,
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { fail, succeed } from '../domain/result';
import { MS_PER_MINUTE } from '../domain/units';
import type { Locator } from '../ports/locator';

const MAX_FIX_AGE_MS = 10 * MS_PER_MINUTE;

/** The position is coarse because app.json blocks ACCESS_FINE_LOCATION. */
export const expoLocator: Locator = {
  async findApproximatePosition() {
    try {
      const permission = await requestForegroundPermissionsAsync();
      if (!permission.granted) return fail('denied');
      const { coords } =
        (await getLastKnownPositionAsync({ maxAge: MAX_FIX_AGE_MS })) ??
        (await getCurrentPositionAsync({ accuracy: Accuracy.Low }));
      return succeed({ latitude: coords.latitude, longitude: coords.longitude });
    } catch {
      return fail('unavailable');
    }
  },
};
