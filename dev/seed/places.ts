import { findNearestLandmark } from '@/domain/places/findNearestLandmark';
import type { Place } from '@/domain/places/place';
import { PREFECTURES } from '@/domain/places/prefectures';
import { searchPlaces } from '@/domain/places/searchPlaces';
import type { Person } from './people';

const PLACES_BY_PERSON: Record<string, [query: string, label?: string][]> = {
  takeshi: [['富山市', 'Matsukawa'], ['富山駅'], ['岩瀬浜駅', 'Iwase']],
  mei: [['奈良井駅', '奈良井宿'], ['奈良井駅'], ['塩尻市']],
  kenji: [['呉市', 'Mitarai'], ['呉駅']],
  haruka: [['鵠沼海岸駅', 'Kugenuma'], ['藤沢駅'], ['茅ヶ崎市']],
  shonan: [['片瀬江ノ島駅', '片瀬西浜']],
};

/** Returns the places that the person's posts cycle through. The last is no place. */
export function listPlaces(person: Person): (Place | null)[] {
  const rows = PLACES_BY_PERSON[person.id];
  const places = rows
    ? rows.map(([query, label = null]) => ({ label, landmark: searchPlaces(query)[0] ?? null }))
    : PREFECTURES.filter(({ code }) => code === person.prefecture).map((prefecture) => ({
        label: null,
        landmark: findNearestLandmark(prefecture),
      }));
  return [
    ...places.map((place) => ({ ...place, isNearby: Boolean(place.landmark?.station) })),
    null,
  ];
}
