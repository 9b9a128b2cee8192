import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { LocationResult, LocationService } from '../location';

const POSITION_TIMEOUT_MS = 15_000;

/** `getCurrentPositionAsync` has no timeout option, and indoors it can stay pending. */
function readPosition(): Promise<LocationResult> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(() => resolve({ outcome: 'timeout' }), POSITION_TIMEOUT_MS);
    getCurrentPositionAsync({ accuracy: Accuracy.Balanced })
      .then(({ coords }) =>
        resolve({ outcome: 'located', lat: coords.latitude, lng: coords.longitude }),
      )
      .catch(reject)
      .finally(() => clearTimeout(timeoutId));
  });
}

export const deviceLocation: LocationService = {
  async getCurrentLocation() {
    try {
      const permission = await requestForegroundPermissionsAsync();
      return permission.granted ? await readPosition() : { outcome: 'denied' };
    } catch {
      // expo-location rejects when location services are off or no provider has a position.
      return { outcome: 'unavailable' };
    }
  },
};
