import { findNamedLandmarks } from './findNamedLandmarks';
import { loadLandmarkRecords, ROW_TYPES, type LandmarkRecord } from './landmarks';
import type { Landmark } from './place';
import { buildSearchKey, isWholeName } from './searchKey';

const MAX_RESULT_COUNT = 30;
const MAX_QUERY_LENGTH = 100;
const MAX_SHORT_TERM_LENGTH = 3;

const IGNORED_WORDS = /^\s*JR|[\s-](city|ward|town|village|prefecture)\b/gi;
const STATION_WORD = /[\s-]+(station\b|sta\b|eki\b|駅)/gi;
const RAILWAY_PREFIX =
  /^(阪急|阪神|京阪|近鉄|南海|名鉄|西鉄|京急|京王|京成|小田急|東急|東武|西武|相鉄|地下鉄|\S+線)/;

interface IndexEntry extends LandmarkRecord {
  /** The keys of the prefecture, municipality and station, joined as in an address. */
  addressKeys: string;
}

/** One indexOf over `text` is several times faster than one for each entry. */
interface TextIndex {
  /** One line for each entry. */
  text: string;
  entriesByLineEnd: Map<number, IndexEntry>;
}

interface SearchIndex {
  addresses: TextIndex;
  /** Spaces surround each of an entry's `searchKeys`. */
  names: TextIndex;
}

let searchIndex: SearchIndex | undefined;

/** Builds the index on the first call. */
export function loadSearchIndex(): SearchIndex {
  searchIndex ??= buildSearchIndex();
  return searchIndex;
}

/** Finds stations, municipalities and prefectures by kanji, kana or romaji, best match first. */
export function searchPlaces(query: string): Landmark[] {
  return matchLandmarks(query).landmarks;
}

/** Like searchPlaces. `isPartial` means that the landmarks match only a part of `query`. */
export function matchLandmarks(query: string): { landmarks: Landmark[]; isPartial: boolean } {
  if (query.length > MAX_QUERY_LENGTH) return { landmarks: [], isPartial: false };
  const text = query
    .normalize('NFKC')
    .replace(IGNORED_WORDS, '')
    .replace(STATION_WORD, '駅')
    .trim();

  const landmarks = findWholeMatches(text);
  if (landmarks.length > 0) return { landmarks, isPartial: false };
  const wordKeys = buildWordKeys(text.replace(RAILWAY_PREFIX, ''));
  return { landmarks: findNamedLandmarks(wordKeys), isPartial: true };
}

function buildWordKeys(text: string): string[] {
  return text
    .split(/[\s,、]+/)
    .map(buildSearchKey)
    .filter(Boolean);
}

/** Several words are one name ("Shin Osaka"), or else parts of an address ("Fuchu Tokyo"). */
function findWholeMatches(text: string): Landmark[] {
  const wordKeys = buildWordKeys(text);
  if (wordKeys.length === 0) return [];
  if (wordKeys.length > 1) {
    const nameKey = buildSearchKey(text);
    const nameEntries = findEntries(loadSearchIndex().names, nameKey);
    if (nameEntries.length > 0) return rankEntries(nameEntries, text, [nameKey]);
  }
  return rankEntries(findCandidates(wordKeys), text, wordKeys);
}

function rankEntries(entries: IndexEntry[], text: string, terms: string[]): Landmark[] {
  const stationName = text.replace(/駅?$/, '駅');
  const matchesByScore: Landmark[][] = [];
  for (const { landmark, searchKeys } of entries) {
    let keyScore = 0;
    for (const term of terms) keyScore += scoreMatch(searchKeys, term);
    // The stations 中島 and 中之島 share a key, so the spelling decides between them.
    const isPreferred = keyScore > 0 && (!landmark.station || landmark.station === stationName);
    const score = keyScore * 2 + (isPreferred ? 1 : 0);
    const matches = (matchesByScore[score] ??= []);
    if (matches.length < MAX_RESULT_COUNT) matches.push(landmark);
  }
  return matchesByScore.reverse().flat().slice(0, MAX_RESULT_COUNT);
}

/** A short term is in thousands of addresses, which the names that start with it all outrank. */
function findCandidates([firstTerm = '', ...otherTerms]: string[]): IndexEntry[] {
  const { addresses, names } = loadSearchIndex();
  if (otherTerms.length === 0 && firstTerm.length <= MAX_SHORT_TERM_LENGTH) {
    const nameEntries = findBestNames(names, firstTerm);
    if (nameEntries.length >= MAX_RESULT_COUNT) return nameEntries;
  }
  return findEntries(addresses, firstTerm).filter(({ addressKeys }) =>
    otherTerms.every((term) => addressKeys.includes(term)),
  );
}

/** Returns the first entries with a name that starts with `term`, and each one whose whole name it is. */
function findBestNames({ text, entriesByLineEnd }: TextIndex, term: string): IndexEntry[] {
  const entries = new Set<IndexEntry>();
  const prefix = ` ${term}`;
  for (let start = text.indexOf(prefix); start >= 0; start = text.indexOf(prefix, start + 1)) {
    const key = text.slice(start + 1, text.indexOf(' ', start + 1));
    if (entries.size >= MAX_RESULT_COUNT && !isWholeName(key, term.length)) continue;
    const entry = entriesByLineEnd.get(text.indexOf('\n', start));
    if (entry) entries.add(entry);
  }
  return [...entries];
}

function findEntries({ text, entriesByLineEnd }: TextIndex, term: string): IndexEntry[] {
  const entries: IndexEntry[] = [];
  let matchStart = text.indexOf(term);
  while (matchStart >= 0 && matchStart < text.length) {
    const lineEnd = text.indexOf('\n', matchStart);
    const entry = entriesByLineEnd.get(lineEnd);
    if (entry) entries.push(entry);
    matchStart = text.indexOf(term, lineEnd + 1);
  }
  return entries;
}

/** Scores 3 for a whole name, 2 for its start, 1 for a part, and 0 for a match of the address only. */
function scoreMatch(searchKeys: string[], term: string): number {
  let score = 0;
  for (const key of searchKeys) {
    const index = key.indexOf(term);
    if (index === 0 && isWholeName(key, term.length)) return 3;
    if (index >= 0) score = Math.max(score, index === 0 ? 2 : 1);
  }
  return score;
}

function buildSearchIndex(): SearchIndex {
  const entries = listIndexEntries();
  return {
    addresses: buildTextIndex(entries, ({ addressKeys }) => addressKeys),
    names: buildTextIndex(entries, ({ searchKeys }) => ` ${searchKeys.join(' ')} `),
  };
}

function buildTextIndex(entries: IndexEntry[], getLine: (entry: IndexEntry) => string): TextIndex {
  const index: TextIndex = { text: '', entriesByLineEnd: new Map() };
  for (const entry of entries) {
    index.text += `${getLine(entry)}\n`;
    index.entriesByLineEnd.set(index.text.length - 1, entry);
  }
  return index;
}

/** Lists prefectures, designated cities, municipalities and stations: the order of equal scores. */
function listIndexEntries(): IndexEntry[] {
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
