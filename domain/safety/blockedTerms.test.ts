import { findBlockedTerm, normalizeTerm } from './blockedTerms';

const TERMS = [
  'ass',
  'Free  Money',
  'バカ',
  'アホ',
  'クソ',
  'クズ',
  'ハゲ',
  '死ね',
  'くたばれ',
  'c++',
].map(normalizeTerm);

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
  ['お前クズだな', 'クズ'],
  ['人間のくず', 'くず'],
  ['大バカ者', 'バカ'],
  ['このハゲ', 'ハゲ'],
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
  '紙くずを拾いました',
  '野菜クズを堆肥にしました',
  'はげみになります',
  'はげましの言葉',
  '死ねない',
  'ccc',
  '',
])('findBlockedTerm accepts %j', (text) => {
  expect(findBlockedTerm(text, TERMS)).toBeNull();
});
