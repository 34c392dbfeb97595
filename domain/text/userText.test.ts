import { countGraphemes, measureText } from './userText';

test.each([
  ['𠮷田', 2],
  ['👨‍👩‍👧‍👦', 1],
  ['か\u3099', 1],
  ['', 0],
])('countGraphemes(%j) is %i', (text, expected) => {
  expect(countGraphemes(text)).toBe(expected);
});

test.each([' \u3000\n', '\u200b\u200d', '\u3164\u3164', '\u2800'])(
  'measureText counts the invisible text %j as empty',
  (text) => {
    expect(measureText(text)).toBe(0);
  },
);

test('measureText ignores surrounding spaces', () => {
  expect(measureText('\u3000ごみ拾い ')).toBe(4);
});
