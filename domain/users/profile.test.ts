import { displayNameSchema } from './profile';

test.each(['𠮷'.repeat(20), '林さん', 'ﾀﾛｳ', '<b>Al</b>'])(
  'displayNameSchema keeps %s unchanged',
  (name) => {
    expect(displayNameSchema.parse(name)).toBe(name);
  },
);

test.each([
  ['one grapheme', '𠮷', 'displayNameTooShort'],
  ['invisible characters', '\u200b\u200b\u200b', 'displayNameTooShort'],
  ['21 graphemes', '𠮷'.repeat(21), 'displayNameTooLong'],
  ['unbounded combining marks', `ab${'\u0301'.repeat(1000)}`, 'displayNameTooLong'],
  ['a line break', 'Taro\nYamada', 'textHasControlCharacter'],
])('displayNameSchema rejects %s', (_description, name, expected) => {
  expect(displayNameSchema.safeParse(name).error.issues[0].message).toBe(expected);
});
