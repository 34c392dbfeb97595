import { normalizeTerm } from './blockedTerms';

// Only threats and slurs that have no harmless meaning belong here, because nobody can remove one.
// Reports handle insults whose meaning depends on the context.

const JAPANESE_THREATS = [
  '死ね',
  '死ねばいい',
  '死んじまえ',
  '死にさらせ',
  '死にやがれ',
  '殺すぞ',
  'ぶっ殺す',
  'ぶち殺す',
  'ぶっころす',
  'ぶちころす',
  '殺してやる',
  'ころしてやる',
  '殺しに行く',
  '自殺しろ',
  '首を吊れ',
  '首吊れ',
  'くたばれ',
  '消え失せろ',
  '消えうせろ',
  '地獄に落ちろ',
  '放火してやる',
  '犯してやる',
  'レイプしてやる',
];

const JAPANESE_SLURS = [
  '気違い',
  'このキチガイ',
  'キチガイ野郎',
  'キチガイども',
  '知恵遅れ',
  'チョン公',
  '支那人',
  '穢多',
  '肉便器',
  'ホモ野郎',
  'オカマ野郎',
];

const ENGLISH_THREATS = [
  'kill yourself',
  'kill urself',
  'kys',
  'hang yourself',
  'go die',
  'hope you die',
  'i will kill you',
  "i'll kill you",
  "i'm going to kill you",
  "i'm gonna kill you",
  'rape you',
];

const ENGLISH_SLURS = ['nigger', 'faggot', 'kike', 'wetback', 'raghead', 'cunt'].flatMap((term) => [
  term,
  `${term}s`,
]);

/** Applies from the first start, in addition to the operator's list. */
export const DEFAULT_BLOCKED_TERMS = [
  ...JAPANESE_THREATS,
  ...JAPANESE_SLURS,
  ...ENGLISH_THREATS,
  ...ENGLISH_SLURS,
].map(normalizeTerm);
