import { findBlockedTerm } from './blockedTerms';
import { DEFAULT_BLOCKED_TERMS } from './defaultBlockedTerms';

test.each([
  '死ね',
  '田中死ね',
  'お前なんか死ねばいいのに',
  '死ねカス',
  'ブッ殺すぞ',
  'このｷﾁｶﾞｲが',
  'Kill  yourself',
  'I’ll kill you',
])('DEFAULT_BLOCKED_TERMS rejects %j', (text) => {
  expect(findBlockedTerm(text, DEFAULT_BLOCKED_TERMS)).not.toBeNull();
});

test.each([
  'まだ死ねない',
  '孫の顔を見るまでは死ねません',
  '安心して死ねると言われました',
  'みんな必死ね',
  '雰囲気違いますね',
  '聞きちがいでした',
  '赤ちゃんころんで泣いていた',
  'A little weeding will not kill you',
  'Cleaned up under the skyscrapers',
  'Litter pick in Scunthorpe',
])('DEFAULT_BLOCKED_TERMS accepts %j', (text) => {
  expect(findBlockedTerm(text, DEFAULT_BLOCKED_TERMS)).toBeNull();
});
