import { toHiragana, toRomaji } from 'wanakana';
import { replaceKanjiVariants } from './kanjiVariants';

const NAME_SUFFIXES = '都 府 県 市 区 町 村 to fu ken shi ku machi cho mura son eki'.split(' ');
const NAME_SUFFIX = new RegExp(`(${NAME_SUFFIXES.join('|')})$`);
const MAX_SUFFIX_LENGTH = Math.max(...NAME_SUFFIXES.map(({ length }) => length));

/**
 * Reduces the spellings of one name to one key: kanji stay, and kana and romaji become Hepburn
 * without long vowels. The bundled list holds such keys, so a change needs `npm run build:places`.
 */
export function buildSearchKey(text: string): string {
  const plainText = replaceKanjiVariants(text)
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '') // Tōkyō
    .normalize('NFC')
    .toLowerCase()
    .replace(/[ヶヵ]|(?<=[ぁ-ん\u4e00-\u9fff々])ケ(?![ァ-ー])/g, 'が') // ひばりヶ丘, 茅ケ崎
    .replace(/(?<=[\u4e00-\u9fff々])[がのノ之乃つツっッ](?=[\u4e00-\u9fff]|$)/g, '') // 三ノ宮, 四ツ谷
    .replaceAll('御', 'お')
    .replaceAll('駅', 'えき');

  // The conversion through kana also reads other romanisations, such as `sibuya`.
  return toRomaji(toHiragana(plainText, { convertLongVowelMark: false }))
    .replace(/[^\p{L}\p{N}]|ー/gu, '')
    .replace(/m(?=[bmp])/g, 'n') // Shimbashi
    .replace(/oh(?=[^aeiouy])/g, 'o') // Ohta
    .replace(/o[ou]+/g, 'o')
    .replace(/uu+/g, 'u');
}

/** Returns the key of 渋谷 for that of 渋谷区 or 渋谷駅. */
export function removeNameSuffix(key: string): string {
  return key.replace(NAME_SUFFIX, '');
}

/** Tells whether nothing but a name's suffix follows the first `length` characters of `key`. */
export function isWholeName(key: string, length: number): boolean {
  if (key.length - length > MAX_SUFFIX_LENGTH) return false;
  return key.length === length || NAME_SUFFIXES.includes(key.slice(length));
}
