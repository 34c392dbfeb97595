import { z } from 'zod';

/** A prefecture's 2 digits (JIS X 0401), or a municipality's or ward's 5, which start with them. */
export const areaCodeSchema = z.string().regex(/^(0[1-9]|[1-3]\d|4[0-7])(\d{3})?$/);

export function getPrefectureCode(areaCode: string): string {
  return areaCode.slice(0, 2);
}

export function isPrefectureCode(areaCode: string): boolean {
  return areaCode === getPrefectureCode(areaCode);
}
