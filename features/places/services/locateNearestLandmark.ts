import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { findNearestLandmark } from '@/domain/places/findNearestLandmark';
import type { Landmark } from '@/domain/places/place';
import { applyTimeout } from '@/shared/time/applyTimeout';

// expo-location has no timeout of its own.
const POSITION_TIMEOUT_MS = 20_000;

/**
 * The only reader of the device's position, which it neither returns nor stores. It rejects if
 * the position is unavailable.
 */
export async function locateNearestLandmark(): Promise<Landmark | 'denied' | 'distant'> {
  const { granted } = await requestForegroundPermissionsAsync();
  if (!granted) return 'denied';

  // High accuracy uses GPS, which works without a network.
  const request = getCurrentPositionAsync({ accuracy: Accuracy.High });
  const { coords } = await applyTimeout(request, POSITION_TIMEOUT_MS);
  return findNearestLandmark({ lat: coords.latitude, lng: coords.longitude }) ?? 'distant';
}
