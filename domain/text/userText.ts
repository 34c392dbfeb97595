import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

export { countGraphemes };

// The longest emoji takes 15 UTF-16 code units. The limit stops unbounded combining marks.
const MAX_CODE_UNITS_PER_GRAPHEME = 16;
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

/** Builds the schema of a free-text field. It trims the text and changes nothing else. */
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
    .refine((text) => measureText(text) >= minLength, tooShort)
    .refine((text) => measureText(text) <= maxLength, tooLong);
}
