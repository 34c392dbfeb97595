const NUMBER = '[\\d０-９]+';
const KANJI_NUMBER = '[〇一二三四五六七八九十百千]+';
const DASH = '[-‐‑–—−－ーｰの]';

const HOUSE_NUMBER = new RegExp(
  [
    `〒?\\s*${NUMBER}(?:${DASH}${NUMBER})+`, // 4-1-1, and a postal code
    `(?:${NUMBER}|${KANJI_NUMBER})(?:丁目|番地|[-\\s]?chome)`,
    `${NUMBER}番(?![出町丁線館街札])`,
    `^〒?\\s*${NUMBER}(?:[\\s,]|$)`, // 279 Yamashita-cho
    `(?<=[\\u3040-\\u9fff]\\s*)(?<![第道])${NUMBER}(?![\\d０-９番条世])`, // 山下町279, not 国道134号
  ].join('|'),
  'i',
);

/** Removes the numbers of an address, and what follows them, such as a building and a room. */
export function removeHouseNumber(text: string): string {
  const parts = text.trim().split(HOUSE_NUMBER);
  return parts.map((part) => part.trim()).find((part) => /\p{L}/u.test(part)) ?? '';
}
