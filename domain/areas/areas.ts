import {
  findLandmarkRecord,
  loadPrefectureRecords,
  type LandmarkRecord,
} from '../places/landmarks';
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

/** Returns `areaCode` after the codes of the areas that contain it. */
export function listEnclosingCodes(areaCode: string): string[] {
  return findAreaRecord(areaCode)?.areaCodes ?? [getPrefectureCode(areaCode), areaCode];
}

export function findAreaLandmark(areaCode: string): Landmark | undefined {
  return findAreaRecord(areaCode)?.landmark;
}

/** A municipality that the bundled list lacks has the name of its prefecture. */
export function getAreaName(areaCode: string, language: string): string {
  const landmark = isPrefectureCode(areaCode) ? undefined : findAreaLandmark(areaCode);
  const [name] = landmark ? listLandmarkNames(landmark, language) : [];
  return name ?? getPrefectureName(getPrefectureCode(areaCode), language);
}

/** An area's own record precedes those of its stations. */
function findAreaRecord(areaCode: string): LandmarkRecord | undefined {
  return loadPrefectureRecords(getPrefectureCode(areaCode)).find(
    ({ areaCodes }) => areaCodes.at(-1) === areaCode,
  );
}
