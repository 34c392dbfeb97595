import { findLandmarkRecord, loadPrefectureRecords } from '../places/landmarks';
import { listLandmarkNames, type Landmark } from '../places/place';
import { getPrefectureName } from '../places/prefectures';
import { getPrefectureCode, isPrefectureCode } from './areaCode';

/** Returns the codes of the prefecture, designated city and municipality of `landmark`, widest first. */
export function listAreaCodes(landmark: Landmark): string[] {
  return findLandmarkRecord(landmark)?.areaCodes ?? [landmark.prefectureCode];
}

/** Returns the code of the narrowest area that contains `landmark`. */
export function getAreaCode(landmark: Landmark): string {
  return listAreaCodes(landmark).at(-1) ?? landmark.prefectureCode;
}

/** A municipality that the bundled list lacks has the name of its prefecture. */
export function getAreaName(areaCode: string, language: string): string {
  const prefectureCode = getPrefectureCode(areaCode);
  const record = isPrefectureCode(areaCode)
    ? undefined
    : loadPrefectureRecords(prefectureCode).find(({ areaCodes }) => areaCodes.at(-1) === areaCode);
  const [name] = record ? listLandmarkNames(record.landmark, language) : [];
  return name ?? getPrefectureName(prefectureCode, language);
}
