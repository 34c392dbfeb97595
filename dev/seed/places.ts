import { findNearestLandmark } from '@/domain/places/findNearestLandmark';
import type { Place } from '@/domain/places/place';
import { PREFECTURES } from '@/domain/places/prefectures';
import { searchPlaces } from '@/domain/places/searchPlaces';
import { SEED_LANGUAGE, selectSeedText } from './language';
import type { Person } from './people';

const PLACES_BY_PERSON: Record<string, [query: string, label?: string][]> = {
  takeshi: [
    ['岩瀬浜駅', selectSeedText({ en: 'Iwase', ja: '岩瀬浜' })],
    ['富山駅'],
    ['富山市', selectSeedText({ en: 'Matsukawa', ja: '松川べり' })],
  ],
  mei: [
    ['奈良井駅', selectSeedText({ en: 'Narai-juku', ja: '奈良井宿' })],
    ['奈良井駅'],
    ['塩尻市'],
  ],
  kenji: [['呉市', selectSeedText({ en: 'Mitarai', ja: '御手洗' })], ['呉駅']],
  haruka: [
    ['鵠沼海岸駅', selectSeedText({ en: 'Kugenuma', ja: '鵠沼海岸' })],
    ['藤沢駅'],
    ['茅ヶ崎市'],
  ],
  shonan: [['片瀬江ノ島駅', selectSeedText({ en: 'Katase Beach', ja: '片瀬西浜' })]],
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
    ...places
      .map(omitUntranslatedStation)
      .map((place) => ({ ...place, isNearby: Boolean(place.landmark?.station) })),
    null,
  ];
}

/** Stations have only Japanese names, so the English seed shows their municipality. */
function omitUntranslatedStation(place: Omit<Place, 'isNearby'>): Omit<Place, 'isNearby'> {
  if (SEED_LANGUAGE === 'ja' || place.label !== null || !place.landmark) return place;
  return { ...place, landmark: { ...place.landmark, station: null } };
}
