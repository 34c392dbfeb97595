import { typedMinutesSchema } from './postForm';

test.each(['45', '４５', ' 45 ', '45分', '４５分間', '45 min', '45 Minutes'])(
  'typedMinutesSchema reads %j as 45',
  (text) => {
    expect(typedMinutesSchema.parse(text)).toBe(45);
  },
);

test.each([
  ['', 'minutesRequired'],
  ['1.5', 'minutesNotInteger'],
  ['1時間', 'minutesNotInteger'],
  ['4', 'minutesOutOfRange'],
  ['721', 'minutesOutOfRange'],
])('typedMinutesSchema rejects %j with %s', (text, expected) => {
  expect(typedMinutesSchema.safeParse(text).error.issues[0].message).toBe(expected);
});
