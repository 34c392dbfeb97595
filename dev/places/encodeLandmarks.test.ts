import encodedLandmarks from '@/domain/places/data/landmarks.json';
import { loadLandmarkRecords } from '@/domain/places/landmarks';
import { listLandmarkNames } from '@/domain/places/place';
import { PREFECTURES } from '@/domain/places/prefectures';
import municipalities from './data/municipalities.json';
import stations from './data/stations.json';
import { encodeLandmarks } from './encodeLandmarks';

function formatPoint({ name, prefectureCode, code, lat, lng }) {
  return [name.replace(/駅$/, ''), prefectureCode ?? code, lat, lng].join();
}

test('landmarks.json equals the output of `npm run build:places`', () => {
  expect(encodedLandmarks).toEqual(encodeLandmarks());
});

test('loadLandmarkRecords restores every name and coordinate of the source', () => {
  const decoded = loadLandmarkRecords().map(({ landmark }) =>
    formatPoint({ ...landmark, name: listLandmarkNames(landmark, 'ja')[0] }),
  );

  expect(decoded.sort()).toEqual(
    [...PREFECTURES, ...municipalities, ...stations].map(formatPoint).sort(),
  );
});

test('every landmark has a reading', () => {
  const records = loadLandmarkRecords();

  expect(records.filter(({ searchKeys }) => !/^[a-z]/.test(searchKeys[1] ?? ''))).toEqual([]);
});
