import { listLandmarkNames } from './place';
import { searchPlaces } from './searchPlaces';

function searchNames(query) {
  return searchPlaces(query).map((landmark) => listLandmarkNames(landmark, 'ja').join(' '));
}

test.each(['渋谷', 'しぶや', 'シブヤ', 'ｼﾌﾞﾔ', 'Shibuya', ' ＳＨＩＢＵＹＡ　', 'sibuya', 'しぶy'])(
  'searchPlaces lists the ward and then the station for %j',
  (query) => {
    expect(searchNames(query).slice(0, 2)).toEqual(['渋谷区 東京都', '渋谷駅 渋谷区 東京都']);
  },
);

test.each([
  '渋谷駅',
  '渋谷 駅',
  'JR渋谷駅',
  'しぶやえき',
  'しぶや駅',
  'Shibuya Station',
  'shibuya-eki',
])('searchPlaces lists the station first for %j', (query) => {
  expect(searchNames(query)[0]).toBe('渋谷駅 渋谷区 東京都');
});

test.each([
  ['Tōkyō', '東京都'],
  ['toukyou', '東京都'],
  ['Yokohama City', '横浜市 神奈川県'],
  ['Shin Osaka', '新大阪駅 大阪市淀川区 大阪府'],
  ['Gumma', '群馬県'],
  ['かわごええき', '川越駅 川越市 埼玉県'],
  ['茅ケ崎', '茅ヶ崎市 神奈川県'],
  ['自由ヶ丘 東京', '自由が丘駅 目黒区 東京都'],
  ['神奈川県藤沢市', '藤沢市 神奈川県'],
  ['Fuchu, Hiroshima', '府中市 広島県'],
  ['Chuo-ku, Hamamatsu', '浜松市中央区 静岡県'],
  ['西８丁目', '西8丁目駅 札幌市中央区 北海道'],
])('searchPlaces reads %j as %s', (query, expected) => {
  expect(searchNames(query)[0]).toBe(expected);
});

test.each([
  ['神奈川県三浦郡葉山町', '葉山町 神奈川県'],
  ['三浦郡葉山', '葉山町 神奈川県'],
  ['福島県郡山市朝日1-23-7', '郡山市 福島県'],
  ['世田谷区太子堂', '世田谷区 東京都'],
  ['〒251-0054 神奈川県藤沢市朝日町１−１', '藤沢市 神奈川県'],
  ['左京区 鴨川デルタ', '京都市左京区 京都府'],
  ['1-2-3 Jingumae, Shibuya-ku, Tokyo', '渋谷区 東京都'],
  ['渋谷駅前', '渋谷駅 渋谷区 東京都'],
  ['しぶやえきまえ', '渋谷駅 渋谷区 東京都'],
  ['徳島中央公園', '徳島市 徳島県'],
  ['上野公園', '上野駅 台東区 東京都'],
  ['小田急線 本厚木', '本厚木駅 厚木市 神奈川県'],
])('searchPlaces finds the place inside %j', (query, expected) => {
  expect(searchNames(query)[0]).toBe(expected);
});

test.each([
  ['川﨑市', '川崎市'],
  ['桧原村', '檜原村'],
  ['横濱', '横浜市'],
  ['塩釜市', '塩竈市'],
  ['お茶の水', '御茶ノ水駅'],
  ['四谷駅', '四ツ谷駅'],
  ['四つ谷', '四ツ谷駅'],
  ['虎の門', '虎ノ門駅'],
  ['三ノ宮', '三ノ宮駅'],
  ['三宮', '三宮駅'],
  ['はりまやばし', 'はりまや橋駅'],
  ['西鉄福岡駅', '西鉄福岡(天神)駅'],
])('searchPlaces matches the spelling %j to %s', (query, expected) => {
  expect(searchNames(query)[0].split(' ')[0]).toBe(expected);
});

test('searchPlaces tells cities of one name apart by prefecture', () => {
  expect(searchNames('府中市').slice(0, 2)).toEqual(['府中市 東京都', '府中市 広島県']);
});

test.each(['', '　', '.*', '長久保公園', '国道134号', 'あ'.repeat(101)])(
  'searchPlaces finds nothing for %j',
  (query) => {
    expect(searchPlaces(query)).toEqual([]);
  },
);

test('searchPlaces returns at most 30 results', () => {
  expect(searchPlaces('a')).toHaveLength(30);
});
