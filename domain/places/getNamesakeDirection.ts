import { loadPrefectureRecords } from './landmarks';
import type { Landmark } from './place';

type Direction = 'north' | 'south' | 'east' | 'west';

/** Tells a station from another of its name in its municipality, since the list has no line names. */
export function getNamesakeDirection(landmark: Landmark): Direction | null {
  const { station, municipality, prefectureCode, lat, lng } = landmark;
  if (station === null) return null;
  const namesake = loadPrefectureRecords(prefectureCode).find(
    ({ landmark: other }) =>
      other.station === station &&
      other.municipality?.ja === municipality?.ja &&
      (other.lat !== lat || other.lng !== lng),
  );
  if (!namesake) return null;

  const northOffset = lat - namesake.landmark.lat;
  const eastOffset = (lng - namesake.landmark.lng) * Math.cos((lat * Math.PI) / 180);
  if (Math.abs(northOffset) >= Math.abs(eastOffset)) return northOffset > 0 ? 'north' : 'south';
  return eastOffset > 0 ? 'east' : 'west';
}
