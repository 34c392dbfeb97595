import encodedLandmarks from './data/landmarks.json';
import type { Landmark } from './place';

// data/landmarks.json has two parallel texts for each prefecture. `names` holds the Japanese
// fields, and `details` the ASCII ones, which Hermes stores in half the space.
export const ROW_SEPARATOR = ';';
export const FIELD_SEPARATOR = '|';
/** Coordinates are integers in this unit, each relative to the previous row's. */
export const UNITS_PER_DEGREE = 10_000;

/** A station follows the row of its municipality. A designated city is divided into wards. */
export const ROW_TYPES = { prefecture: 'p', designatedCity: 'd', municipality: 'm', station: 's' };

export interface LandmarkRecord {
  landmark: Landmark;
  /** One of ROW_TYPES. */
  rowType: string;
  /** The Japanese name, then each reading, as buildSearchKey returns them. */
  searchKeys: string[];
}

let records: LandmarkRecord[] | undefined;

/** Decodes the bundled list on the first call. */
export function loadLandmarkRecords(): LandmarkRecord[] {
  records ??= encodedLandmarks.flatMap(decodePrefecture);
  return records;
}

export function isBundledLandmark(candidate: Landmark): boolean {
  return loadLandmarkRecords().some(
    ({ landmark }) =>
      landmark.lat === candidate.lat &&
      landmark.lng === candidate.lng &&
      landmark.station === candidate.station &&
      landmark.municipality?.ja === candidate.municipality?.ja &&
      landmark.municipality?.en === candidate.municipality?.en &&
      landmark.prefectureCode === candidate.prefectureCode,
  );
}

function decodePrefecture(encoded: (typeof encodedLandmarks)[number]): LandmarkRecord[] {
  const nameRows = encoded.names.split(ROW_SEPARATOR);
  let municipality: Landmark['municipality'] = null;
  let latUnits = 0;
  let lngUnits = 0;

  return encoded.details.split(ROW_SEPARATOR).map((detailRow, index) => {
    const [name = '', nameKey = name] = nameRows[index]?.split(FIELD_SEPARATOR) ?? [];
    const [rowType = '', latOffset, lngOffset, nameEn, ...readingKeys] =
      detailRow.split(FIELD_SEPARATOR);
    const isStation = rowType === ROW_TYPES.station;
    latUnits += Number(latOffset);
    lngUnits += Number(lngOffset);
    if (nameEn) municipality = { ja: name, en: nameEn };

    return {
      rowType,
      landmark: {
        station: isStation ? `${name}駅` : null,
        municipality,
        prefectureCode: encoded.prefectureCode,
        lat: latUnits / UNITS_PER_DEGREE,
        lng: lngUnits / UNITS_PER_DEGREE,
      },
      searchKeys: [nameKey, ...readingKeys].map((key) => (isStation ? `${key}eki` : key)),
    };
  });
}
