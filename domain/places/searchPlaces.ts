import { loadLandmarkRecords, ROW_TYPES, type LandmarkRecord } from './landmarks';
import type { Landmark } from './place';
import { buildSearchKey } from './searchKey';

const MAX_RESULT_COUNT = 30;
const MAX_QUERY_LENGTH = 100;

const IGNORED_WORDS = /^\s*JR|[\s-](city|ward|town|village|prefecture)\b/gi;
const STATION_WORD = /[\s-]+(station\b|sta\b|eki\b|駅)/gi;
/** What may follow a whole name: 渋谷 is all of the name of 渋谷区 and of 渋谷駅. */
const NAME_SUFFIX = /^([都府県市区町村]|to|fu|ken|shi|ku|machi|cho|mura|son|eki)?$/;

interface IndexEntry extends LandmarkRecord {
  /** The keys of the prefecture, municipality and station, joined as in an address. */
  addressKeys: string;
}

let searchIndex: IndexEntry[] | undefined;

/** Builds the index on the first call. */
export function loadSearchIndex(): IndexEntry[] {
  searchIndex ??= buildSearchIndex();
  return searchIndex;
}

/** Finds stations, municipalities and prefectures by kanji, kana or romaji, best match first. */
export function searchPlaces(query: string): Landmark[] {
  if (query.length > MAX_QUERY_LENGTH) return [];
  const text = query.normalize('NFKC').replace(IGNORED_WORDS, '').replace(STATION_WORD, '駅');
  const wordKeys = text
    .split(/[\s,、]+/)
    .map(buildSearchKey)
    .filter(Boolean);
  if (wordKeys.length === 0) return [];

  // Several words are one name ("Shin Osaka"), or else parts of an address ("Fuchu Tokyo").
  const nameMatches =
    wordKeys.length > 1 ? findMatches([buildSearchKey(text)], { minScore: 1 }) : [];
  return nameMatches.length > 0 ? nameMatches : findMatches(wordKeys, { minScore: 0 });
}

function findMatches(terms: string[], { minScore }: { minScore: number }): Landmark[] {
  const matchesByScore: Landmark[][] = [];
  for (const { landmark, searchKeys, addressKeys } of loadSearchIndex()) {
    if (!terms.every((term) => addressKeys.includes(term))) continue;
    const score = terms.reduce((sum, term) => sum + scoreMatch(searchKeys, term), 0);
    const matches = (matchesByScore[score] ??= []);
    if (matches.length < MAX_RESULT_COUNT) matches.push(landmark);
  }
  return matchesByScore.slice(minScore).reverse().flat().slice(0, MAX_RESULT_COUNT);
}

/** Scores 3 for a whole name, 2 for its start, 1 for a part, and 0 for a match of the address only. */
function scoreMatch(searchKeys: string[], term: string): number {
  let score = 0;
  for (const key of searchKeys) {
    const index = key.indexOf(term);
    if (index === 0 && NAME_SUFFIX.test(key.slice(term.length))) return 3;
    if (index >= 0) score = Math.max(score, index === 0 ? 2 : 1);
  }
  return score;
}

/** Lists prefectures, designated cities, municipalities and stations: the order of equal scores. */
function buildSearchIndex(): IndexEntry[] {
  let prefectureKeys: string[] = [];
  let municipalityKeys: string[] = [];

  const entries = loadLandmarkRecords().map(({ landmark, rowType, areaCodes, searchKeys }) => {
    let addressKeys = searchKeys;
    if (rowType === ROW_TYPES.prefecture) {
      prefectureKeys = searchKeys;
    } else if (rowType === ROW_TYPES.station) {
      addressKeys = prefixKeys(municipalityKeys, searchKeys);
    } else {
      addressKeys = prefixKeys(prefectureKeys, searchKeys);
      municipalityKeys = addressKeys;
    }
    return { landmark, rowType, areaCodes, searchKeys, addressKeys: addressKeys.join(' ') };
  });

  return Object.values(ROW_TYPES).flatMap((rowType) =>
    entries.filter((entry) => entry.rowType === rowType),
  );
}

function prefixKeys([areaName, areaReading]: string[], [name, ...readings]: string[]): string[] {
  return [`${areaName}${name}`, ...readings.map((reading) => `${areaReading}${reading}`)];
}
