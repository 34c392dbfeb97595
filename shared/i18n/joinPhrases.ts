const WORD_JOINER = '\u2060';

/** A letter, digit or closing bracket, and the kana or kanji after it. */
const CHARACTER_PAIR = /[0-9A-Za-zぁ-ゖァ-ヺー一-鿿」）](?=([ぁ-ゖァ-ヺー一-鿿]))/g;

/** A particle or verb ending, and the first character of the next word. */
const PHRASE_BOUNDARY = /を.|[はが]あ|[はがにでとのへもやらてたるく](?:[^ぁ-ゖー]|[おご])/;
/** The year or month of a date that continues. */
const DATE_UNIT = /[年月](?=\d)/g;

/**
 * Japanese has no spaces, so a line can break inside a word and leave one character alone. This
 * inserts U+2060 between the characters of each phrase, and leaves other scripts unchanged.
 */
export function joinPhrases(text: string): string {
  return text
    .replace(CHARACTER_PAIR, (character, nextCharacter: string) =>
      PHRASE_BOUNDARY.test(character + nextCharacter) ? character : character + WORD_JOINER,
    )
    .replace(DATE_UNIT, `$&${WORD_JOINER}`);
}
