import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  CODE_SEPARATOR,
  FIELD_SEPARATOR,
  ROW_SEPARATOR,
  ROW_TYPES,
  UNITS_PER_DEGREE,
} from '@/domain/places/landmarks';
import { PREFECTURES } from '@/domain/places/prefectures';
import { buildSearchKey } from '@/domain/places/searchKey';
import { z } from 'zod';
import stationReadings from './data/stationReadings.json';

const ADDED_READINGS = new Map(Object.entries(stationReadings));

const pointSchema = z.object({ name: z.string(), lat: z.number(), lng: z.number() });

const municipalitySchema = pointSchema.extend({
  code: z.string(),
  prefectureCode: z.string(),
  parentCode: z.string().optional(),
  kana: z.string(),
  romaji: z.string(),
});

const stationSchema = pointSchema
  .extend({
    municipalityCode: z.string(),
    readings: z.array(z.string()),
  })
  .transform((station) => ({
    ...station,
    // The official names of a few tram stops end in 駅, which the decoder appends to every station.
    name: station.name.replace(/駅$/, ''),
    readings: station.readings.concat(ADDED_READINGS.get(station.name) ?? []),
  }));

interface Row extends z.infer<typeof pointSchema> {
  rowType: string;
  readings: string[];
  /** A municipality's codes and English name. Empty for a prefecture, and absent for a station. */
  areaFields?: [codes: string, nameEn: string];
}

interface EncodedRows {
  names: string;
  details: string;
}

/** Encodes the source lists in the format that domain/places/landmarks.ts decodes. */
export function encodeLandmarks(): (EncodedRows & { prefectureCode: string })[] {
  const municipalities = readSource('municipalities.json', municipalitySchema);
  const stations = readSource('stations.json', stationSchema);
  const designatedCityCodes = new Set(municipalities.map(({ parentCode }) => parentCode));

  function listMunicipalityRows(municipality: z.infer<typeof municipalitySchema>): Row[] {
    const { code, parentCode, kana, romaji } = municipality;
    const codes = parentCode ? [parentCode, code] : [code];
    return [
      {
        ...municipality,
        rowType: designatedCityCodes.has(code) ? ROW_TYPES.designatedCity : ROW_TYPES.municipality,
        readings: [kana],
        areaFields: [codes.join(CODE_SEPARATOR), formatEnglishName(romaji)],
      },
      ...stations
        .filter(({ municipalityCode }) => municipalityCode === code)
        .map((station) => ({ ...station, rowType: ROW_TYPES.station })),
    ];
  }

  return PREFECTURES.map((prefecture) => ({
    prefectureCode: prefecture.code,
    ...encodeRows([
      {
        ...prefecture,
        rowType: ROW_TYPES.prefecture,
        readings: [prefecture.kana],
        areaFields: ['', ''],
      },
      ...municipalities
        .filter(({ prefectureCode }) => prefectureCode === prefecture.code)
        .flatMap(listMunicipalityRows),
    ]),
  }));
}

function readSource<Item>(fileName: string, schema: z.ZodType<Item>): Item[] {
  return z.array(schema).parse(JSON.parse(readFileSync(join(__dirname, 'data', fileName), 'utf8')));
}

/** `Shiojiri-shi` becomes `Shiojiri`, and `Hamamatsu-shi Chuo-ku` becomes `Chuo-ku, Hamamatsu`. */
function formatEnglishName(romaji: string): string {
  const [municipality = '', ...wards] = romaji.split(' ');
  return [...wards, municipality.replace(/-\w+$/, '')].join(', ');
}

function encodeRows(rows: Row[]): EncodedRows {
  const nameRows = rows.map(({ name }) => [
    ...new Set([name, buildSearchKey(name), ...listAliases(name).map(buildSearchKey)]),
  ]);
  const detailRows = rows.map((row, index) => [
    row.rowType,
    Math.round((row.lat - (rows[index - 1]?.lat ?? 0)) * UNITS_PER_DEGREE),
    Math.round((row.lng - (rows[index - 1]?.lng ?? 0)) * UNITS_PER_DEGREE),
    ...(row.areaFields ?? []),
    ...new Set(row.readings.map(buildSearchKey)),
  ]);
  return { names: joinRows(nameRows), details: joinRows(detailRows) };
}

/** `西鉄福岡(天神)` is also `西鉄福岡` and `天神`. */
function listAliases(name: string): string[] {
  return /^(.+)\((.+)\)$/.exec(name)?.slice(1) ?? [];
}

function joinRows(rows: (string | number)[][]): string {
  return rows.map((fields) => fields.join(FIELD_SEPARATOR)).join(ROW_SEPARATOR);
}
