import { loadLandmarkRecords, ROW_TYPES, type LandmarkRecord } from './landmarks';
import type { Landmark } from './place';
import { removeNameSuffix } from './searchKey';

const MAX_RESULT_COUNT = 6;
const MAX_KEY_LENGTH = 32;
// A shorter name would occur by chance at the start of many words.
const MIN_KANJI_PREFIX_LENGTH = 2;
const MIN_ROMAJI_PREFIX_LENGTH = 4;
/** In a longer text, these are common nouns. */
const GENERIC_STATION_NAME =
  /^(駅前|公園|国道|市役所|市役所前|県庁前|大学|大学前|学校前|運動公園|中央|海岸通)駅$/;

interface IndexedName {
  record: LandmarkRecord;
  /** The key ends in 市, 駅 or the like, which marks it as the name of a place. */
  hasSuffix: boolean;
}

interface NameMatch {
  record: LandmarkRecord;
  start: number;
  end: number;
  /** The name has its suffix, or is a whole word. */
  isComplete: boolean;
}

let nameIndex: Map<string, IndexedName[]> | undefined;

/** Builds the index on the first call. */
export function loadNameIndex(): Map<string, IndexedName[]> {
  nameIndex ??= buildNameIndex();
  return nameIndex;
}

/**
 * Finds the landmarks whose names occur in a longer text, such as an address or the name of a park.
 * `wordKeys` are the search keys of its words. The landmark that explains most of it is first.
 */
export function findNamedLandmarks(wordKeys: string[]): Landmark[] {
  const allMatches = findNameMatches(wordKeys.join(' '));
  const matches = allMatches.filter((match) => !allMatches.some((other) => isPartOf(match, other)));
  const rankedMatches = matches
    .map((match) => ({ ...match, areaCount: countNamedAreas(match, matches) }))
    .sort(
      (first, second) =>
        second.areaCount - first.areaCount ||
        Number(second.isComplete) - Number(first.isComplete) ||
        first.start - second.start ||
        getTypePriority(first.record) - getTypePriority(second.record),
    );

  const [bestMatch] = rankedMatches;
  if (!bestMatch) return [];
  const landmarks = rankedMatches
    .filter(
      ({ record, areaCount }) =>
        areaCount === bestMatch.areaCount || containsRecord(record, bestMatch.record),
    )
    .map(({ record }) => record.landmark);
  return [...new Set(landmarks)].slice(0, MAX_RESULT_COUNT);
}

function findNameMatches(text: string): NameMatch[] {
  const matches: NameMatch[] = [];
  for (let start = 0; start < text.length; start += 1) {
    const isRomaji = /[a-z]/.test(text.charAt(start));
    const minPrefixLength = isRomaji ? MIN_ROMAJI_PREFIX_LENGTH : MIN_KANJI_PREFIX_LENGTH;
    const isAtBoundary =
      /^[ 郡]?$/.test(text.charAt(start - 1)) || matches.some(({ end }) => end === start);

    for (let end = start + 1; end <= Math.min(text.length, start + MAX_KEY_LENGTH); end += 1) {
      // No key contains a space.
      if (text[end - 1] === ' ') break;
      // The list has no counties: 三浦郡 is not 三浦市.
      if (text[end] === '郡' && !/[道都府県]/.test(text.charAt(end - 1))) continue;
      const endsWord = end === text.length || text[end] === ' ';

      for (const { record, hasSuffix } of loadNameIndex().get(text.slice(start, end)) ?? []) {
        const isWord = endsWord && /^ ?$/.test(text.charAt(start - 1));
        const isPrefix = isAtBoundary && end - start >= minPrefixLength;
        // イオンモール岡山. Too many words end in the name of a station.
        const isTrailingArea =
          endsWord && end - start >= minPrefixLength && !record.landmark.station;
        if (isWord || isPrefix || (!isRomaji && (hasSuffix || isTrailingArea)))
          matches.push({ record, start, end, isComplete: hasSuffix || isWord });
      }
    }
  }
  return matches;
}

/** 京都 is part of 東京都. */
function isPartOf(match: NameMatch, other: NameMatch): boolean {
  const isLonger = other.end - other.start > match.end - match.start;
  return isLonger && other.start <= match.start && match.end <= other.end;
}

/** Counts the other names in the text that name an area around `match`. */
function countNamedAreas(match: NameMatch, matches: NameMatch[]): number {
  const areaMatches = matches.filter(
    ({ record, start }) => start !== match.start && containsRecord(record, match.record),
  );
  return new Set(areaMatches.map(({ start }) => start)).size;
}

function containsRecord(area: LandmarkRecord, record: LandmarkRecord): boolean {
  return (
    area !== record &&
    area.rowType !== ROW_TYPES.station &&
    area.areaCodes.every((areaCode) => record.areaCodes.includes(areaCode))
  );
}

/** A spot is more often named after a city than after a station, and least often after a village. */
function getTypePriority({ rowType, landmark }: LandmarkRecord): number {
  const municipalityName = landmark.municipality?.ja ?? '';
  if (rowType === ROW_TYPES.station) return municipalityName.endsWith('区') ? 1 : 2;
  return /[市区]$/.test(municipalityName) ? 0 : 3;
}

function buildNameIndex(): Map<string, IndexedName[]> {
  const index = new Map<string, IndexedName[]>();
  let cityKeys: string[] = [];

  function addName(key: string, name: IndexedName): void {
    const names = index.get(key);
    if (names) names.push(name);
    else index.set(key, [name]);
  }

  for (const record of loadLandmarkRecords()) {
    const { landmark, rowType, areaCodes, searchKeys } = record;
    if (GENERIC_STATION_NAME.test(landmark.station ?? '')) continue;
    if (rowType === ROW_TYPES.designatedCity) cityKeys = searchKeys;
    const isWard = rowType === ROW_TYPES.municipality && areaCodes.length > 2;

    for (const [keyIndex, key] of searchKeys.entries()) {
      addName(key, { record, hasSuffix: true });
      addName(removeNameSuffix(key), { record, hasSuffix: false });
      // 京都市左京区 is also 左京区.
      if (isWard) addName(key.slice(cityKeys[keyIndex]?.length), { record, hasSuffix: true });
    }
  }
  return index;
}
