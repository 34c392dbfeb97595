import { buildPlaceFields, formatPlaceName } from './place';
import { searchPlaces } from './searchPlaces';

function buildPlace({ query = '', label = null, isNearby = false }) {
  return { landmark: searchPlaces(query)[0] ?? null, label, isNearby };
}

test.each([
  [{ query: '奈良井駅', isNearby: true }, '奈良井駅付近', 'Near 奈良井駅, Shiojiri'],
  [{ query: '渋谷駅' }, '渋谷駅', '渋谷駅, Shibuya'],
  [{ query: '藤沢市' }, '神奈川県藤沢市', 'Fujisawa, Kanagawa'],
  [{ query: '浜松市中央区' }, '静岡県浜松市中央区', 'Chuo-ku, Hamamatsu, Shizuoka'],
  [{ query: '富山市' }, '富山県富山市', 'Toyama'],
  [{ query: '北海道' }, '北海道', 'Hokkaido'],
  [
    { query: '鵠沼海岸駅', label: 'Kugenuma Beach' },
    'Kugenuma Beach（藤沢市）',
    'Kugenuma Beach, Fujisawa',
  ],
  [{ label: 'Kugenuma Beach' }, 'Kugenuma Beach', 'Kugenuma Beach'],
])('formatPlaceName shows %j as %s and %s', (fields, ...expected) => {
  const place = buildPlace(fields);

  expect([formatPlaceName(place, 'ja'), formatPlaceName(place, 'en')]).toEqual(expected);
});

test('buildPlaceFields gives a label alone no coordinates', () => {
  expect(buildPlaceFields(buildPlace({ label: '松川' }))).toMatchObject({
    placeName: '松川',
    lat: null,
    lng: null,
  });
});

test('formatPlaceName puts a stored label with line breaks on one line', () => {
  const place = { label: 'Kugenuma\n\n\nBeach', landmark: null, isNearby: false };

  expect(formatPlaceName(place, 'en')).toBe('Kugenuma Beach');
});
