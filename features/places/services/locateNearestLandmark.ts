import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
  type LocationObject,
} from 'expo-location';
import { findNearestLandmark } from '@/domain/places/findNearestLandmark';
import type { Landmark } from '@/domain/places/place';

const POSITION_TIMEOUT_MS = 20_000;

/**
 * The only reader of the device's position, which it neither returns nor stores. It rejects if
 * the position is unavailable.
 */
export async function locateNearestLandmark(): Promise<Landmark | 'denied' | 'distant'> {
  const { granted } = await requestForegroundPermissionsAsync();
  if (!granted) return 'denied';

  const { coords } = await readPosition();
  return findNearestLandmark({ lat: coords.latitude, lng: coords.longitude }) ?? 'distant';
}

function readPosition(): Promise<LocationObject> {
  return new Promise((resolve, reject) => {
    // expo-location has no timeout of its own.
    const timeout = setTimeout(
      () => reject(new Error(`no position within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    // High accuracy uses GPS, which works without a network.
    void getCurrentPositionAsync({ accuracy: Accuracy.High })
      .then(resolve, reject)
      .finally(() => clearTimeout(timeout));
  });
}
