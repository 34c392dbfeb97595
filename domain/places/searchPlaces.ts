import { loadLandmarkRecords, ROW_TYPES, type LandmarkRecord } from './landmarks';
import type { Landmark } from './place';
import { buildSearchKey } from './searchKey';

const MAX_RESULT_COUNT = 30;
const MAX_QUERY_LENGTH = 100;

const ENGLISH_SUFFIX = /[\s-]+(city|ward|town|village|prefecture)\b/gi;
const STATION_SUFFIX = /(\S)[\s-]+(?:station\b|sta\b\.?|eki\b|駅)/gi;
/** What may follow a whole name: 渋谷 is all of the name of 渋谷区 and of 渋谷駅. */
const NAME_SUFFIX = /^([都府県市区町村駅]|to|fu|ken|shi|ku|machi|cho|mura|son|eki)?$/;

interface IndexEntry extends LandmarkRecord {
  /** The keys of the prefecture, municipality and station, joined as in an address. */
  addressKeys: string;
}

let searchIndex: IndexEntry[] | undefined;

/** Finds stations, municipalities and prefectures by kanji, kana or romaji, best match first. */
export function searchPlaces(query: string): Landmark[] {
  const terms = query.length > MAX_QUERY_LENGTH ? [] : parseTerms(query);
  if (terms.length === 0) return [];

  searchIndex ??= buildSearchIndex();
  return searchIndex
    .filter(({ addressKeys }) => terms.every((term) => addressKeys.includes(term)))
    .map(({ landmark, searchKeys }) => ({ landmark, score: scoreMatch(searchKeys, terms) }))
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_RESULT_COUNT)
    .map(({ landmark }) => landmark);
}

function parseTerms(query: string): string[] {
  return query
    .normalize('NFKC')
    .replace(ENGLISH_SUFFIX, '')
    .replace(STATION_SUFFIX, '$1駅')
    .split(/[\s,、]+/)
    .map(buildSearchKey)
    .map((term) => term.replace(/^(\w+)駅$/, '$1eki').replace(/(\W)eki$/, '$1駅'))
    .filter(Boolean);
}

/** Scores 3 for a whole name, 2 for its start, 1 for a part, and 0 for a match of the address only. */
function scoreMatch(searchKeys: string[], terms: string[]): number {
  let score = 0;
  for (const term of terms) {
    for (const key of searchKeys) {
      const index = key.indexOf(term);
      if (index === 0 && NAME_SUFFIX.test(key.slice(term.length))) return 3;
      if (index >= 0) score = Math.max(score, index === 0 ? 2 : 1);
    }
  }
  return score;
}

/** Lists prefectures, designated cities, municipalities and stations: the order of equal scores. */
function buildSearchIndex(): IndexEntry[] {
  let prefectureKeys: string[] = [];
  let municipalityKeys: string[] = [];

  const entries = loadLandmarkRecords().map(({ landmark, rowType, searchKeys }) => {
    let addressKeys = searchKeys;
    if (rowType === ROW_TYPES.prefecture) {
      prefectureKeys = searchKeys;
    } else if (rowType === ROW_TYPES.station) {
      addressKeys = prefixKeys(municipalityKeys, searchKeys);
    } else {
      addressKeys = prefixKeys(prefectureKeys, searchKeys);
      municipalityKeys = addressKeys;
    }
    return { landmark, rowType, searchKeys, addressKeys: addressKeys.join(' ') };
  });

  return Object.values(ROW_TYPES).flatMap((rowType) =>
    entries.filter((entry) => entry.rowType === rowType),
  );
}

function prefixKeys([areaName, areaReading]: string[], [name, ...readings]: string[]): string[] {
  return [`${areaName}${name}`, ...readings.map((reading) => `${areaReading}${reading}`)];
}
