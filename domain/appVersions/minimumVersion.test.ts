import { isVersionBelow } from './minimumVersion';

test.each([
  ['2.0.0', '2.0.0', false],
  ['2.0.0', '2.0.1', true],
  ['2.9.0', '2.10.0', true],
  ['2.10.0', '2.9.5', false],
  ['3.0.0', '2.5.5', false],
])('isVersionBelow(%s, %s) is %s', (version, minimumVersion, expected) => {
  expect(isVersionBelow(version, minimumVersion)).toBe(expected);
});
