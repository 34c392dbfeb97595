import type { Landmark } from './place';
import { PREFECTURES } from './prefectures';

// data/landmarks.json has two parallel texts for each prefecture. `names` holds the Japanese
// fields, and `details` the ASCII ones, which Hermes stores in half the space.
export const ROW_SEPARATOR = ';';
export const FIELD_SEPARATOR = '|';
export const CODE_SEPARATOR = ',';
/** Coordinates are integers in this unit, each relative to the previous row's. */
export const UNITS_PER_DEGREE = 10_000;

/** A station follows the row of its municipality. A designated city is divided into wards. */
export const ROW_TYPES = { prefecture: 'p', designatedCity: 'd', municipality: 'm', station: 's' };

export interface LandmarkRecord {
  landmark: Landmark;
  /** One of ROW_TYPES. */
  rowType: string;
  /** The prefecture, designated city and municipality that contain it, widest first. */
  areaCodes: string[];
  /** The Japanese name, then each reading and alias, as buildSearchKey returns them. */
  searchKeys: string[];
}

type EncodedLandmarks = typeof import('./data/landmarks.json');

const recordsByPrefecture = new Map<string, LandmarkRecord[]>();
let allRecords: LandmarkRecord[] | undefined;

/** Decodes one prefecture's part of the bundled list on the first call. */
export function loadPrefectureRecords(prefectureCode: string): LandmarkRecord[] {
  const records =
    recordsByPrefecture.get(prefectureCode) ??
    loadEncodedLandmarks()
      .filter((encoded) => encoded.prefectureCode === prefectureCode)
      .flatMap(decodePrefecture);
  recordsByPrefecture.set(prefectureCode, records);
  return records;
}

export function loadLandmarkRecords(): LandmarkRecord[] {
  allRecords ??= PREFECTURES.flatMap(({ code }) => loadPrefectureRecords(code));
  return allRecords;
}

export function findLandmarkRecord(candidate: Landmark): LandmarkRecord | undefined {
  return loadPrefectureRecords(candidate.prefectureCode).find(
    ({ landmark }) =>
      landmark.lat === candidate.lat &&
      landmark.lng === candidate.lng &&
      landmark.station === candidate.station &&
      landmark.municipality?.ja === candidate.municipality?.ja &&
      landmark.municipality?.en === candidate.municipality?.en,
  );
}

export function isBundledLandmark(candidate: Landmark): boolean {
  return findLandmarkRecord(candidate) !== undefined;
}

function loadEncodedLandmarks(): EncodedLandmarks {
  // An import is evaluated at launch.
  return require('./data/landmarks.json') as EncodedLandmarks;
}

function decodePrefecture(encoded: EncodedLandmarks[number]): LandmarkRecord[] {
  const { prefectureCode } = encoded;
  const nameRows = encoded.names.split(ROW_SEPARATOR);
  let municipality: Landmark['municipality'] = null;
  let areaCodes = [prefectureCode];
  let latUnits = 0;
  let lngUnits = 0;

  return encoded.details.split(ROW_SEPARATOR).map((detailRow, index) => {
    const [name = '', nameKey = name, ...aliasKeys] = nameRows[index]?.split(FIELD_SEPARATOR) ?? [];
    const [rowType = '', latOffset, lngOffset, ...fields] = detailRow.split(FIELD_SEPARATOR);
    const isStation = rowType === ROW_TYPES.station;
    const [codes, nameEn, ...readingKeys] = isStation ? ['', '', ...fields] : fields;
    latUnits += Number(latOffset);
    lngUnits += Number(lngOffset);
    if (codes) areaCodes = [prefectureCode, ...codes.split(CODE_SEPARATOR)];
    if (nameEn) municipality = { ja: name, en: nameEn };

    return {
      rowType,
      areaCodes,
      landmark: {
        station: isStation ? `${name}駅` : null,
        municipality,
        prefectureCode,
        lat: latUnits / UNITS_PER_DEGREE,
        lng: lngUnits / UNITS_PER_DEGREE,
      },
      searchKeys: [nameKey, ...readingKeys, ...aliasKeys].map((key) =>
        isStation ? `${key}eki` : key,
      ),
    };
  });
}
