import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

export { countGraphemes };

// The longest emoji takes 15 UTF-16 code units.
const MAX_CODE_UNITS_PER_GRAPHEME = 16;
// Six marks suffice for Indic and Tibetan clusters. A taller stack covers the adjacent lines.
const EXCESS_MARKS = /((?:\p{M}\p{Cf}*){6})\p{M}[\p{M}\p{Cf}]*/gu;
// Excludes control characters, line separators, and direction overrides and isolates.
const SINGLE_LINE_TEXT = /^[^\p{Cc}\u2028-\u202e\u2066-\u2069]*$/u;
// UTF-8 cannot encode a lone surrogate, which truncating an emoji leaves behind.
export const WELL_FORMED_TEXT = /^[^\ud800-\udfff]*$/u;
const BLANK_TEXT = /^[\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]*$/u;

/** Returns the length that limits and counters use: graphemes after trimming, 0 if blank. */
export function measureText(text: string): number {
  return BLANK_TEXT.test(text) ? 0 : countGraphemes(text.trim());
}

interface TextRules {
  minLength: number;
  maxLength: number;
  /** Issue messages, which the app translates as `validation.<message>`. */
  tooShort?: string;
  tooLong: string;
}

/** Builds the schema of a multi-line field. It trims the text and changes nothing else. */
export function buildTextSchema({
  minLength,
  maxLength,
  tooShort,
  tooLong,
}: TextRules): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength * MAX_CODE_UNITS_PER_GRAPHEME, { error: tooLong, abort: true })
    .regex(WELL_FORMED_TEXT, 'textMalformed')
    .refine((text) => limitCombiningMarks(text) === text, 'textHasTooManyMarks')
    .refine((text) => measureText(text) >= minLength, tooShort)
    .refine((text) => measureText(text) <= maxLength, tooLong);
}

/** Builds the schema of a name, title or label. */
export function buildSingleLineTextSchema(rules: TextRules): z.ZodString {
  return buildTextSchema(rules).regex(SINGLE_LINE_TEXT, 'textHasControlCharacter');
}

/** For display: text from format 1 was stored without this limit. */
export function limitCombiningMarks(text: string): string {
  return text.replace(EXCESS_MARKS, '$1');
}
