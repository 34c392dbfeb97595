import { joinPhrases } from './joinPhrases';

test.each([
  [['この', '投稿を', '破棄しますか']],
  [['データを', '破棄して', 'ログアウト']],
  [['権限が', 'ありません']],
  [['接続してから', 'お試しください']],
  [['2027年1月23日に', '送金します']],
  [['5ポイントを', 'もらいました']],
])('joinPhrases allows a line break only between %j', (phrases) => {
  const expected = phrases.map((phrase) => [...phrase].join('\u2060')).join('');

  expect(joinPhrases(phrases.join(''))).toBe(expected);
});

test.each(['Send 1,000 points?', '👨‍👩‍👧', 'か\u3099'])('joinPhrases leaves %s unchanged', (text) => {
  expect(joinPhrases(text)).toBe(text);
});
