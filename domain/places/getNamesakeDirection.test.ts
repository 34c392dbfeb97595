import { getNamesakeDirection } from './getNamesakeDirection';
import { loadLandmarkRecords } from './landmarks';
import { listLandmarkNames } from './place';
import { searchPlaces } from './searchPlaces';

test('getNamesakeDirection gives the two 尼崎駅 opposite directions', () => {
  const stations = searchPlaces('尼崎駅').slice(0, 2);

  expect(stations.map(getNamesakeDirection).sort()).toEqual(['north', 'south']);
});

test('no two landmarks have the same names and direction', () => {
  const rows = loadLandmarkRecords().map(({ landmark }) =>
    [...listLandmarkNames(landmark, 'ja'), getNamesakeDirection(landmark)].join(),
  );

  expect(new Set(rows).size).toBe(rows.length);
});
