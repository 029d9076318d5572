import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { openSettings } from 'expo-linking';

import { FIX_TIMEOUT_MS, type LocateOptions, type LocationFix } from './location-fix';

export const openLocationSettings: (() => unknown) | undefined = openSettings;

/** Asks for permission, then for one fix. expo-location has no timeout of its own. */
export async function locate({ mayAsk = true }: LocateOptions = {}): Promise<LocationFix> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const { granted } = await (mayAsk
      ? requestForegroundPermissionsAsync()
      : getForegroundPermissionsAsync());
    if (!granted) return 'refused';
    const position = await Promise.race([
      getCurrentPositionAsync({ accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: mayAsk }),
      new Promise<undefined>((resolve) => (timer = setTimeout(() => resolve(undefined), FIX_TIMEOUT_MS))),
    ]);
    return position ? { lat: position.coords.latitude, lon: position.coords.longitude } : 'unavailable';
  } catch {
    return 'unavailable';
  } finally {
    clearTimeout(timer);
  }
}
