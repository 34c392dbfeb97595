import { removeHouseNumber } from './houseNumber';
import { findLandmarkRecord, loadPrefectureRecords, ROW_TYPES } from './landmarks';
import type { Landmark, Place } from './place';
import { buildSearchKey, removeNameSuffix } from './searchKey';
import { matchLandmarks } from './searchPlaces';

/** Ends an area's name, except in 市役所, 区民館, 県立 and the like. */
const AREA_NAME_END = /[都道府県市区町村](?![役立民営庁内道])の?/g;

/** Returns the places that the picker offers for `query`, best first. No label has a house number. */
export function suggestPlaces(query: string): Place[] {
  const { landmarks, isPartial } = matchLandmarks(query);
  const text = removeHouseNumber(query);
  const places = landmarks.map((landmark) => buildPlace(landmark, null));

  const [bestLandmark] = landmarks;
  const spotName = isPartial && bestLandmark && extractSpotName(text, bestLandmark);
  if (spotName) places.unshift(buildPlace(bestLandmark, spotName));
  if (text && (text === query.trim() || !bestLandmark)) places.push(buildPlace(null, text));
  return places;
}

function buildPlace(landmark: Landmark | null, label: string | null): Place {
  return { landmark, label, isNearby: false };
}

/** Returns `text` without the address of `landmark`: 長久保公園 for 藤沢市 長久保公園. */
function extractSpotName(text: string, landmark: Landmark): string {
  const { areaCodes = [], searchKeys = [] } = findLandmarkRecord(landmark) ?? {};
  const areaKeys = loadPrefectureRecords(landmark.prefectureCode)
    .filter(({ rowType }) => rowType !== ROW_TYPES.station)
    .filter((area) => area.areaCodes.every((areaCode) => areaCodes.includes(areaCode)))
    .flatMap((area) => area.searchKeys);

  // A Latin name can contain its town's as a word ("Kamakura Beach"), so only a comma ends it.
  const spotName = text
    .split(/\s*[,、，]\s*|(?<![ -~])\s+|\s+(?![ -~])/)
    .map((part) => removeAddressPrefix(part, areaKeys))
    .filter((part) => part && !isNameOf(part, areaKeys))
    .join(' ');
  return isNameOf(spotName, searchKeys) ? '' : spotName;
}

function removeAddressPrefix(text: string, areaKeys: string[]): string {
  const prefixLengths = [...text.matchAll(AREA_NAME_END)]
    .filter(({ index }) => {
      const prefixKey = buildSearchKey(text.slice(0, index + 1));
      // A ward's key starts with its city's, which the text may omit.
      return areaKeys.some((key) => prefixKey.endsWith(key) || key.endsWith(`市${prefixKey}`));
    })
    .map((match) => match.index + match[0].length);
  return text.slice(prefixLengths.at(-1));
}

function isNameOf(text: string, keys: string[]): boolean {
  const textKey = buildSearchKey(text);
  return keys.some((key) => textKey === key || textKey === removeNameSuffix(key));
}
