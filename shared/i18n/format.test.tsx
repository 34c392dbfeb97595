import { formatDay, formatDuration, formatTime } from './format';

// jest.config.js sets a time zone that is 19 hours behind Asia/Tokyo.

test('formatTime uses Asia/Tokyo, not the time zone of the device', () => {
  expect(formatTime(new Date('2027-03-10T09:10:00+09:00'))).toBe('09:10');
});

test.each([
  ['2026-12-31T23:59:00+09:00', '31 December'],
  ['2027-01-01T00:00:00+09:00', '31 December 2026'],
])('formatDay shows 2026-12-31 at %s as %j', (now, expected) => {
  expect(formatDay('2026-12-31', new Date(now))).toBe(expected);
});

test.each([
  [5, '5 min'],
  [90, '1 h 30 min'],
  [240, '4 h'],
])('formatDuration formats %i minutes as %j', (totalMinutes, expected) => {
  expect(formatDuration(totalMinutes)).toBe(expected);
});
