import { formatPersonName } from './personName';

test.each([
  ['こはる', 'こはるさん'],
  ['Mei', 'Meiさん'],
  ['さんま', 'さんまさん'],
  ['たけちゃん', 'たけちゃん'],
  ['山田さん', '山田さん'],
  ['佐藤先生', '佐藤先生'],
])('formatPersonName formats %s in Japanese as %s', (name, expected) => {
  expect(formatPersonName(name, 'ja')).toBe(expected);
});

test('formatPersonName adds no honorific in English', () => {
  expect(formatPersonName('こはる', 'en')).toBe('こはる');
});

test('formatPersonName isolates a right-to-left name, without its honorific', () => {
  expect(formatPersonName('سارة', 'ja')).toBe('\u2068سارة\u2069さん');
});
