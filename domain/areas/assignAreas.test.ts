import { searchPlaces } from '../places/searchPlaces';
import { assignAreas } from './assignAreas';

test.each([
  ['鵠沼海岸駅', ['14', '14205']],
  ['横浜市中区', ['14', '14100', '14104']],
  ['横浜市', ['14', '14100']],
  ['渋谷区', ['13', '13113']],
  ['長野県', ['20']],
  ['長久保公園', ['36']],
])('assignAreas puts a post at %s by an author in Tokushima in %j', (query, expected) => {
  const post = { status: 'visible', place: { landmark: searchPlaces(query)[0] ?? null } };

  expect(assignAreas(post, '36').areaCodes).toEqual(expected);
});

test.each([
  ['has no prefecture', {}, null, []],
  ['has moved since publication', { authorPrefecture: '36' }, '13', ['36']],
  ['had no prefecture at publication', { authorPrefecture: null }, '13', []],
  ['keeps it private', { status: 'private' }, '13', []],
])(
  'assignAreas handles a post without a place whose author %s',
  (_, fields, prefecture, expected) => {
    const post = { status: 'visible', place: null, ...fields };

    expect(assignAreas(post, prefecture).areaCodes).toEqual(expected);
  },
);
