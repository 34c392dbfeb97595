import type { Language } from './settings';

const HONORIFIC_SUFFIX = /(?:さん|ちゃん|くん|さま|サン|チャン|クン|様|君|氏|殿|先生|先輩)$/;

/** The right-to-left scripts and the bidirectional control characters. */
const BIDIRECTIONAL_CHARACTER =
  /[\u0590-\u08FF\u200F\u202A-\u202E\u2066-\u2069\uFB1D-\uFDFF\uFE70-\uFEFC\u{10800}-\u{10FFF}\u{1E800}-\u{1EFFF}]/u;

/**
 * Formats a member's `name` for use inside a sentence. Japanese adds さん unless `name` ends in an
 * honorific.
 */
export function formatPersonName(name: string, language: Language): string {
  // The name is empty while its profile loads.
  if (name === '') return name;
  const isolatedName = isolateDirection(name);
  return language === 'ja' && !HONORIFIC_SUFFIX.test(name) ? `${isolatedName}さん` : isolatedName;
}

/** Wraps `text` in U+2068 and U+2069 if it could reorder the sentence around it. */
export function isolateDirection(text: string): string {
  return BIDIRECTIONAL_CHARACTER.test(text) ? `\u2068${text}\u2069` : text;
}
