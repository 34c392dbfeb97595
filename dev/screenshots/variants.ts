export interface Variant {
  name: string;
  language: 'en' | 'ja';
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
}

const REGULAR_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };

/** Covers every pair of language, colour scheme and width. */
export const VARIANTS: Variant[] = [
  { name: 'en-light-390', language: 'en', colorScheme: 'light', viewport: REGULAR_PHONE },
  { name: 'ja-dark-390', language: 'ja', colorScheme: 'dark', viewport: REGULAR_PHONE },
  { name: 'ja-light-320', language: 'ja', colorScheme: 'light', viewport: SMALL_PHONE },
  { name: 'en-dark-320', language: 'en', colorScheme: 'dark', viewport: SMALL_PHONE },
];
