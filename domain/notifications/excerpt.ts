import { splitGraphemes } from 'unicode-segmenter/grapheme';

// In UTF-16 code units, which also bounds the size of a push.
const MAX_EXCERPT_LENGTH = 80;

/** Returns the start of `text` on one line, cut between graphemes. */
export function buildExcerpt(text: string): string {
  let excerpt = '';
  for (const grapheme of splitGraphemes(text.replace(/[\r\n]+/g, ' '))) {
    if (excerpt.length + grapheme.length > MAX_EXCERPT_LENGTH) return `${excerpt.trimEnd()}…`;
    excerpt += grapheme;
  }
  return excerpt;
}
