import { findBlockedTerm, normalizeTerm } from './blockedTerms';

const TERMS = ['ass', 'Free  Money', 'バカ', 'アホ', 'クソ', '死ね', 'くたばれ', 'c++'].map(
  normalizeTerm,
);

test.each([
  ['What an ass.', 'ass'],
  ['ASS', 'ass'],
  ['ＡＳＳ', 'ass'],
  ['a\u200bss', 'ass'],
  ['ass_king99', 'ass'],
  ['あいつはassだ', 'ass'],
  ['First class ass', 'ass'],
  ['free\u3000money', 'free money'],
  ['FREE\nMONEY', 'free money'],
  ['おまえはばかだ', 'ばか'],
  ['このバカ野郎', 'バカ'],
  ['バカヤロウ', 'バカ'],
  ['このバカヤローが', 'バカ'],
  ['バカタレ', 'バカ'],
  ['オオバカ', 'バカ'],
  ['おおばかもの', 'ばか'],
  ['アホンダラ', 'アホ'],
  ['クソババア', 'クソ'],
  ['くそったれ', 'くそ'],
  ['ﾊﾞｶだな', 'バカ'],
  ['ハ\u3099カ', 'バカ'],
  ['𠮷田😀死ねよ', '死ね'],
  ['死ネ', '死ネ'],
  ['さっさとクタバレヤ', 'クタバレ'],
  ['I write C++', 'c++'],
])('findBlockedTerm matches %j at %j', (text, expected) => {
  expect(findBlockedTerm(text, TERMS)).toBe(expected);
});

test.each([
  'Assisted a class on the grass',
  'A bad pass',
  'ＣＬＡＳＳ',
  'assé',
  '始めたばかりです',
  'バカンスに行く',
  'そればかりやろうとする',
  'アホウドリ',
  'やくそくどおり',
  'ccc',
  '',
])('findBlockedTerm accepts %j', (text) => {
  expect(findBlockedTerm(text, TERMS)).toBeNull();
});
