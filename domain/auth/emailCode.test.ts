import { codeSchema, emailSchema } from './emailCode';

test.each([
  [' Taro@Example.COM ', 'taro@example.com'],
  ['　ｔａｒｏ＠ｅｘａｍｐｌｅ．ｃｏｍ', 'taro@example.com'],
  ['taro\u200b@example.com\u200b', 'taro@example.com'],
  ['taroーy＠example。com', 'taro-y@example.com'],
  ['taro.y+deeds@mail.example.com', 'taro.y+deeds@mail.example.com'],
])('emailSchema reads %j as %j', (text, expected) => {
  expect(emailSchema.parse(text)).toBe(expected);
});

test.each([
  [' ', 'emailRequired'],
  ['taro', 'emailInvalid'],
  ['taro@example', 'emailInvalid'],
  ['たろう@example.com', 'emailInvalid'],
  ['Taro <taro@example.com>', 'emailInvalid'],
  ['hana,taro@example.com', 'emailInvalid'],
  ['taro@example.com\nSubject: Hello', 'emailInvalid'],
  ['taro..yamada@docomo.ne.jp', 'emailMisplacedDot'],
  ['taro.@docomo.ne.jp', 'emailMisplacedDot'],
  ['taro@example.com, hana@example.com', 'emailMultiple'],
  ['taro@example.com、hana＠example.com', 'emailMultiple'],
])('emailSchema rejects %j as %s', (text, expected) => {
  expect(emailSchema.safeParse(text).error.issues).toMatchObject([{ message: expected }]);
});

test.each([
  '012345',
  '０１２３４５',
  ' 012 345\n',
  '012-345',
  '012\u200b345',
  '【Ichizen】認証コード：012345',
])('codeSchema reads %j as 012345', (text) => {
  expect(codeSchema.parse(text)).toBe('012345');
});

test.each(['', '12345', '1234567', '12345a'])('codeSchema rejects %j', (text) => {
  expect(codeSchema.safeParse(text).error.issues).toMatchObject([{ message: 'codeInvalid' }]);
});
