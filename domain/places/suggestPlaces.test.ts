import { formatPlaceName } from './place';
import { suggestPlaces } from './suggestPlaces';

function listLabels(query) {
  return suggestPlaces(query).flatMap(({ label }) => label ?? []);
}

test.each([
  ['藤沢市 長久保公園', '長久保公園（藤沢市）'],
  ['藤沢市の長久保公園', '長久保公園（藤沢市）'],
  ['長久保公園　藤沢', '長久保公園（藤沢市）'],
  ['Nagakubo Park, Fujisawa', 'Nagakubo Park（藤沢市）'],
  ['鎌倉市役所', '鎌倉市役所（鎌倉市）'],
  ['神奈川県三浦郡葉山町', '神奈川県葉山町'],
  ['ふじさわ', '神奈川県藤沢市'],
  ['長久保公園', '長久保公園'],
])('suggestPlaces offers %j as %s first', (query, expected) => {
  expect(formatPlaceName(suggestPlaces(query)[0], 'ja')).toBe(expected);
});

test.each([
  ['東京都世田谷区太子堂4-1-1 さくら荘201', ['太子堂']],
  ['〒251-0054 藤沢市朝日町１ー１', ['朝日町']],
  ['徳島市幸町二丁目五番地', ['幸町']],
  ['横浜市中区山下町279', ['山下町']],
  ['横浜市中区山下町279号', ['山下町']],
  ['横浜市中区山下町279さくら荘', ['山下町']],
  ['1-2-3 Jingumae, Shibuya-ku, Tokyo', ['Jingumae']],
  ['4-1-1', []],
])('suggestPlaces offers no house number of %j as a label', (query, expected) => {
  expect(listLabels(query)).toEqual(expected);
});

test.each(['国道134号', '第2児童公園', '3番出口', '21世紀の森'])(
  'suggestPlaces keeps the number in the name %j',
  (query) => {
    expect(listLabels(query)).toContain(query);
  },
);
