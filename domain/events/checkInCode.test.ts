import { buildCheckInLink, parseCheckInLink } from './checkInCode';

test.each([
  [buildCheckInLink('river', '048291'), '048291'],
  [buildCheckInLink('beach', '048291'), null],
  [buildCheckInLink('river', 'abc'), null],
  ['https://example.com/event/river', null],
])('parseCheckInLink reads %s as %j', (link, expected) => {
  expect(parseCheckInLink(link, 'river')).toBe(expected);
});
