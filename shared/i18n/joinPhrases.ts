const WORD_JOINER = '\u2060';
const NO_BREAK_SPACE = '\u00A0';

/** A letter, digit or closing bracket, and the kana or kanji after it. */
const CHARACTER_PAIR = /[0-9A-Za-zぁ-ゖァ-ヺー一-鿿」）](?=([ぁ-ゖァ-ヺー一-鿿]))/g;

/** A particle or verb ending, and the first character of the next word. */
const PHRASE_BOUNDARY = /を.|[はが]あ|はほ|[はがにでとのへもやらてたるく](?:[^ぁ-ゖー]|[おご])/;

/** A word that belongs to the next one: a determiner, or the start of a date or an amount. */
const PREFIX = /[こそ別]の(?=[ァ-ヺ一-鿿])|(?:[年月日]|あと)(?=\d)/g;

/**
 * Japanese has no spaces, so a line can break inside a word and leave one character alone. This
 * inserts U+2060 between the characters of each phrase, and leaves other scripts unchanged.
 */
export function joinPhrases(text: string): string {
  return text
    .replace(PREFIX, `$&${WORD_JOINER}`)
    .replace(CHARACTER_PAIR, (character, nextCharacter: string) =>
      PHRASE_BOUNDARY.test(character + nextCharacter) ? character : character + WORD_JOINER,
    )
    .replaceAll(` pt${WORD_JOINER}`, `${NO_BREAK_SPACE}pt${WORD_JOINER}`);
}
