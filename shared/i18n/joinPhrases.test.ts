import { joinPhrases } from './joinPhrases';

test.each([
  [['この投稿を', '破棄しますか']],
  [['あと4回です']],
  [['データを', '破棄して', 'ログアウト']],
  [['権限が', 'ありません']],
  [['コメントは', 'ほかの', '人に']],
  [['接続してから', 'お試しください']],
  [['1月9日に', '送金します']],
  [['5ポイントを', 'もらいました']],
])('joinPhrases allows a line break only between %j', (phrases) => {
  const expected = phrases.map((phrase) => [...phrase].join('\u2060')).join('');

  expect(joinPhrases(phrases.join(''))).toBe(expected);
});

test('joinPhrases keeps a number and its unit pt on one line', () => {
  expect(joinPhrases('今回は0 ptです')).toContain('0\u00A0pt');
});

test.each(['Send 1,000 points?', '👨‍👩‍👧', 'か\u3099'])('joinPhrases leaves %s unchanged', (text) => {
  expect(joinPhrases(text)).toBe(text);
});
