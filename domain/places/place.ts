import { z } from 'zod';
import { getPrefectureName, prefectureCodeSchema } from './prefectures';

/** A station, municipality or prefecture of the bundled list, with its public coordinates. */
const landmarkSchema = z.object({
  /** Ends in 駅. Stations have no romanised name. */
  station: z.string().nullable(),
  municipality: z.object({ ja: z.string(), en: z.string() }).nullable(),
  prefectureCode: prefectureCodeSchema,
  lat: z.number(),
  lng: z.number(),
});
export type Landmark = z.infer<typeof landmarkSchema>;
export type Coordinates = Pick<Landmark, 'lat' | 'lng'>;

/** A place as posts and drafts store it. Forms and requests use placeInputSchema. */
export const placeSchema = z.object({
  /** Typed by the author, such as "Kugenuma Beach". */
  label: z.string().nullable(),
  landmark: landmarkSchema.nullable(),
  /** `landmark` was the nearest one to the device. */
  isNearby: z.boolean(),
});
export type Place = z.infer<typeof placeSchema>;

interface PostPlaceFields {
  place: Place | null;
  placeName: string | null;
  lat: number | null;
  lng: number | null;
}

/** Returns a post's four place fields, which always change together. */
export function buildPlaceFields(place: Place | null): PostPlaceFields {
  return {
    place,
    placeName: place && formatPlaceName(place, 'ja'),
    lat: place?.landmark?.lat ?? null,
    lng: place?.landmark?.lng ?? null,
  };
}

/** Returns the station, municipality and prefecture names that `landmark` has, in that order. */
export function listLandmarkNames(landmark: Landmark, language: string): string[] {
  return [
    landmark.station,
    landmark.municipality && landmark.municipality[language === 'ja' ? 'ja' : 'en'],
    getPrefectureName(landmark.prefectureCode, language),
  ].filter((name) => name !== null);
}

/** Returns the name that a viewer who reads `language` sees. */
export function formatPlaceName(place: Place, language: string): string {
  const { landmark, isNearby } = place;
  // A label from format 1 can contain line breaks.
  const label = place.label?.replace(/[\n-\r\u2028\u2029]+/g, ' ') ?? null;
  if (!landmark) return label ?? '';
  if (label !== null) {
    const [area] = listLandmarkNames({ ...landmark, station: null }, language);
    return language === 'ja' ? `${label}（${area}）` : `${label}, ${area}`;
  }

  const [name = '', area = ''] = listLandmarkNames(landmark, language);
  if (language === 'ja') {
    const address = landmark.station ?? `${area}${name}`;
    return isNearby ? `${address}付近` : address;
  }
  // A capital often shares its prefecture's name: "Toyama", not "Toyama, Toyama".
  const address = name.endsWith(area) ? name : `${name}, ${area}`;
  return isNearby ? `Near ${address}` : address;
}
