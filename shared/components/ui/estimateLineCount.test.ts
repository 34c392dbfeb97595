import { estimateLineCount } from './estimateLineCount';

test.each([
  ['a'.repeat(40), 2],
  ['あ'.repeat(40), 4],
  ['a\n\nb', 3],
])('estimateLineCount wraps %j at 10 em into %i lines', (text, expected) => {
  expect(estimateLineCount(text, 10)).toBe(expected);
});
