import type { Landmark } from '../places/place';
import { searchPlaces } from '../places/searchPlaces';
import { getAreaCode } from './areas';

interface AreaMatch {
  areaCode: string;
  /** The area itself, or the station in it that matched. */
  landmark: Landmark;
}

/** Finds areas by their own names and by their stations', best match first. */
export function searchAreas(query: string): AreaMatch[] {
  return searchPlaces(query)
    .map((landmark) => ({ areaCode: getAreaCode(landmark), landmark }))
    .filter(
      ({ areaCode }, index, matches) =>
        matches.findIndex((match) => match.areaCode === areaCode) === index,
    );
}
