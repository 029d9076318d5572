import { FIX_TIMEOUT_MS, type LocationFix } from './location-fix';

/** A page cannot open the browser's settings. */
export const openLocationSettings = undefined;

export function locate(): Promise<LocationFix> {
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
      (error) => resolve(error.code === error.PERMISSION_DENIED ? 'refused' : 'unavailable'),
      { timeout: FIX_TIMEOUT_MS, maximumAge: 0 },
    ),
  );
}
