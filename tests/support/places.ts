import { searchPlaces } from '@/domain/places/searchPlaces';

/** Builds the place of the first result for `query`. */
export function buildTestPlace(query) {
  return { landmark: searchPlaces(query)[0], label: null, isNearby: false };
}
