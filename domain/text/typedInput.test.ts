import fc from 'fast-check';
import { parseIntegerInput } from './typedInput';

test.each([
  ['60', 60],
  ['６０', 60],
  ['\u300060 ', 60],
  ['1,000', 1000],
  ['１，０００', 1000],
])('parseIntegerInput(%j) is %i', (text, expected) => {
  expect(parseIntegerInput(text)).toBe(expected);
});

test.each(['', '1.5', '1,5', '0,500', '-5', '1e3', '0x10', '6 0', '10²', '9'.repeat(20)])(
  'parseIntegerInput(%j) is null',
  (text) => {
    expect(parseIntegerInput(text)).toBeNull();
  },
);

test('parseIntegerInput reads back every formatted integer', () => {
  fc.assert(
    fc.property(fc.nat(), (value) => {
      expect(parseIntegerInput(value.toLocaleString('ja-JP'))).toBe(value);
    }),
    { seed: 1 },
  );
});
