import { findNearestLandmark } from './findNearestLandmark';
import { searchPlaces } from './searchPlaces';

test.each([
  [{ lat: 35.96612, lng: 137.81148 }, '奈良井駅'],
  [{ lat: 27.08012, lng: 142.20533 }, '小笠原村'],
])('findNearestLandmark snaps %j to %s', (position, name) => {
  expect(findNearestLandmark(position)).toBe(searchPlaces(name)[0]);
});

test('findNearestLandmark prefers a ward to its designated city', () => {
  const [cityHall] = searchPlaces('札幌市');

  expect(findNearestLandmark(cityHall).municipality.ja).toBe('札幌市中央区');
});

test.each([
  ['the open sea', { lat: 33, lng: 145 }],
  ['Busan', { lat: 35.1796, lng: 129.0756 }],
])('findNearestLandmark returns null for %s', (_, position) => {
  expect(findNearestLandmark(position)).toBeNull();
});
