import { z } from 'zod';
import prefectures from './data/prefectures.json';

interface Prefecture {
  /** JIS X 0401 code, `01` to `47`. */
  code: string;
  name: string;
  kana: string;
  nameEn: string;
  lat: number;
  lng: number;
}

export const PREFECTURES: Prefecture[] = prefectures;

export const prefectureCodeSchema = z.enum(PREFECTURES.map(({ code }) => code));

export function getPrefectureName(code: string, language: string): string {
  const prefecture = PREFECTURES.find((candidate) => candidate.code === code);
  if (!prefecture) throw new RangeError(`code (${code}) is not a prefecture code`);
  return language === 'ja' ? prefecture.name : prefecture.nameEn;
}
