import { toHiragana, toRomaji } from 'wanakana';

/**
 * Reduces the spellings of one name to one key: kanji stay, and kana and romaji become Hepburn
 * without long vowels. The bundled list holds such keys, so a change needs `npm run build:places`.
 */
export function buildSearchKey(text: string): string {
  const plainText = text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '') // Tōkyō
    .normalize('NFC')
    .toLowerCase()
    .replaceAll('駅', 'えき')
    .replace(/([\u4e00-\u9fff々])[ヶケヵ]/g, '$1が'); // 茅ヶ崎, 茅ケ崎

  // The conversion through kana also reads other romanisations, such as `sibuya`.
  return toRomaji(toHiragana(plainText, { convertLongVowelMark: false }))
    .replace(/[^\p{L}\p{N}]|ー/gu, '')
    .replace(/m(?=[bmp])/g, 'n') // Shimbashi
    .replace(/oh(?=[^aeiouy])/g, 'o') // Ohta
    .replace(/o[ou]+/g, 'o')
    .replace(/uu+/g, 'u');
}
