import { toHiragana } from 'wanakana';
import { z } from 'zod';
import { defineCollection } from '../documents';

export const TERM_LISTS = defineCollection('termLists', z.object({ terms: z.array(z.string()) }));
export const BLOCKED_TERM_LIST_ID = 'blocked';

const LATIN_PAIR = /^\p{Script=Latin}{2}$/u;
// A change between hiragana and katakana is always a boundary.
const JAPANESE_PAIR = /^([\p{sc=Han}\p{sc=Hiragana}ー]{2}|[\p{sc=Han}\p{sc=Katakana}ー]{2})$/u;
// Short terms occur inside many harmless words: ばか in ばかり, くず in 紙くず, 死ね in 必死ね.
const MAX_AMBIGUOUS_LENGTH = 3;
// ICU splits the compounds and inflected forms that its dictionary lacks: 野菜|くず, 死|ね|ない.
const COMPOUND_JOINT = /^\p{sc=Han}[\p{sc=Hiragana}\p{sc=Katakana}]$/u;
const INFLECTED_ENDING =
  /^\p{sc=Hiragana}(な[いかくけ]|ま[さしすせそ]|み(?!たい)|んで|[ずぬむるれた])/u;
// ICU reads many insulting compounds as one word: バカヤロウ, オオバカ. These affixes delimit a term.
const ABUSIVE_PREFIX = /(おお|くそ|大|糞|超|お前|貴様|奴|全員)$/;
const ABUSIVE_SUFFIX =
  /^(やろ|っ?たれ|んだら|も[のん]|ども|がき|じじ[いぃー]|ばば[あぁー]|おやじ|おとこ|おんな|野郎|者)/;

function foldWidthAndCase(text: string): string {
  return text
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .normalize('NFKC')
    .toLowerCase()
    .replaceAll('’', "'")
    .replace(/\s+/g, ' ')
    .trim();
}

/** Converts katakana to hiragana, and keeps every index of `text`. */
function foldKana(text: string): string {
  return toHiragana(text, { passRomaji: true, convertLongVowelMark: false });
}

/** Returns the form in which the list stores `term`. */
export function normalizeTerm(term: string): string {
  return foldKana(foldWidthAndCase(term));
}

/** Returns the first part of `text` that matches one of the normalised `terms`, or `null`. */
export function findBlockedTerm(text: string, terms: string[]): string | null {
  const foldedText = foldWidthAndCase(text);
  const searchText = foldKana(foldedText);

  /** Tells whether a word boundary or an abusive affix is on each side of `term` at `start`. */
  function isDelimited(term: string, start: number): boolean {
    const end = start + term.length;
    return (
      (isWordStart(foldedText, start, term) || ABUSIVE_PREFIX.test(searchText.slice(0, start))) &&
      (isWordEnd(foldedText, end, term) || ABUSIVE_SUFFIX.test(searchText.slice(end)))
    );
  }

  for (const term of terms) {
    const start = findOccurrences(searchText, term).find((index) => isDelimited(term, index));
    if (start !== undefined) return foldedText.slice(start, start + term.length);
  }
  return null;
}

function findOccurrences(text: string, term: string): number[] {
  const indexes: number[] = [];
  let index = text.indexOf(term);
  while (index !== -1 && index < text.length) {
    indexes.push(index);
    index = text.indexOf(term, index + 1);
  }
  return indexes;
}

function isWordStart(text: string, index: number, term: string): boolean {
  const isCompound = COMPOUND_JOINT.test(text.charAt(index - 1) + text.charAt(index));
  return !(isAmbiguous(term) && isCompound) && !isInsideWord(text, index, term);
}

function isWordEnd(text: string, index: number, term: string): boolean {
  const isInflected = INFLECTED_ENDING.test(text.slice(index - 1));
  return !(isAmbiguous(term) && isInflected) && !isInsideWord(text, index, term);
}

function isAmbiguous(term: string): boolean {
  return term.length <= MAX_AMBIGUOUS_LENGTH;
}

/** Tells whether an edge of `term` at `index` would split a longer word of `text`. */
function isInsideWord(text: string, index: number, term: string): boolean {
  const adjacentCharacters = text.charAt(index - 1) + text.charAt(index);
  if (LATIN_PAIR.test(adjacentCharacters)) return true;
  if (!JAPANESE_PAIR.test(adjacentCharacters) || !isAmbiguous(term)) return false;

  // Only the server runs this: Hermes has no Intl.Segmenter.
  const words = new Intl.Segmenter('ja', { granularity: 'word' }).segment(text);
  return words.containing(index)?.index !== index;
}
