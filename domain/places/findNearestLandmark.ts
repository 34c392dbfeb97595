import { loadLandmarkRecords, ROW_TYPES } from './landmarks';
import type { Coordinates, Landmark } from './place';

const MAX_DISTANCE_KM = 20;
const KM_PER_DEGREE = 111.2;

/** Returns the nearest station, ward or municipality, or `null` if none is within 20 km. */
export function findNearestLandmark({ lat, lng }: Coordinates): Landmark | null {
  // Over this distance, a plane projection is accurate to within 0.2%.
  const lngScale = Math.cos((lat * Math.PI) / 180);
  let nearestLandmark = null;
  let nearestDistanceKm = MAX_DISTANCE_KM;

  for (const { landmark, rowType } of loadLandmarkRecords()) {
    if (rowType === ROW_TYPES.prefecture || rowType === ROW_TYPES.designatedCity) continue;
    const northKm = (landmark.lat - lat) * KM_PER_DEGREE;
    const eastKm = (landmark.lng - lng) * lngScale * KM_PER_DEGREE;
    const distanceKm = Math.sqrt(northKm * northKm + eastKm * eastKm);
    if (distanceKm < nearestDistanceKm) {
      nearestLandmark = landmark;
      nearestDistanceKm = distanceKm;
    }
  }
  return nearestLandmark;
}
