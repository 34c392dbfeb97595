const FULL_WIDTH_ASCII = /[\uff01-\uff5e]/g;
const INVISIBLE_CHARACTERS = /\p{Default_Ignorable_Code_Point}/gu;
const INTEGER = /^(\d+|[1-9]\d{0,2}(,\d{3})+)$/;

/** Converts full-width ASCII only: NFKC on the whole text would also read `10²` as `102`. */
export function convertToHalfWidth(text: string): string {
  return text.replace(FULL_WIDTH_ASCII, (character) => character.normalize('NFKC'));
}

/** For an address, a code or a number, into which pasting can bring invisible characters. */
export function normalizeTypedValue(text: string): string {
  return convertToHalfWidth(text).replace(INVISIBLE_CHARACTERS, '').trim();
}

/** Parses a non-negative integer as people type it (`６０`, `1,000`); `null` for anything else. */
export function parseIntegerInput(text: string): number | null {
  const digits = normalizeTypedValue(text);
  if (!INTEGER.test(digits)) return null;
  const value = Number(digits.replaceAll(',', ''));
  return Number.isSafeInteger(value) ? value : null;
}
