import {
  buildSingleLineTextSchema,
  buildTextSchema,
  countGraphemes,
  limitCombiningMarks,
  measureText,
} from './userText';

const RULES = { minLength: 1, maxLength: 500, tooLong: 'tooLong' };

function getIssue(schema, text) {
  return schema.safeParse(text).error?.issues[0].message;
}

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

test.each([
  ['7,999 marks', `a${'\u0301'.repeat(7_999)}`],
  ['marks between joiners', `a${'\u0301\u200d'.repeat(7)}`],
])('buildTextSchema rejects a letter with %s', (_name, text) => {
  expect(getIssue(buildTextSchema(RULES), text)).toBe('textHasTooManyMarks');
});

test.each(['か\u3099', 'Vie\u0323\u0302t', 'स्त्री', 'น้ำ', '1️⃣', '👩🏽‍❤️‍💋‍👨🏻', '1行目\n2行目'])(
  'buildTextSchema accepts %j',
  (text) => {
    expect(buildTextSchema(RULES).parse(text)).toBe(text);
  },
);

test.each(['a\nb', 'a\u2028b', 'a\u202eb', 'a\u2069b'])(
  'buildSingleLineTextSchema rejects %j',
  (text) => {
    expect(getIssue(buildSingleLineTextSchema(RULES), text)).toBe('textHasControlCharacter');
  },
);

test('limitCombiningMarks keeps 6 of 7,999 marks', () => {
  expect(limitCombiningMarks(`a${'\u0301'.repeat(7_999)}b`)).toBe(`a${'\u0301'.repeat(6)}b`);
});
