import { webOriginSchema } from './webOrigin';

test.each([
  ['https://ichizen.example.jp', 'https://ichizen.example.jp'],
  [' https://ichizen.example.jp/ ', 'https://ichizen.example.jp'],
  ['http://ichizen.example.jp', undefined],
  ['https://example.jp/ichizen', undefined],
])('webOriginSchema parses %j as %j', (text, expected) => {
  expect(webOriginSchema.safeParse(text).data).toBe(expected);
});
