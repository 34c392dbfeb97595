import { PREFECTURES } from '@/domain/places/prefectures';
import { getMainlandBounds } from './prefectureOutlines';

test('getMainlandBounds returns positive values for every prefecture', () => {
  const values = PREFECTURES.flatMap(({ code }) => Object.values(getMainlandBounds(code)));

  expect(Math.min(...values)).toBeGreaterThan(0);
});

test('getMainlandBounds puts Tokyo north of Kanagawa, despite its southern islands', () => {
  expect(getMainlandBounds('13').centerY).toBeLessThan(getMainlandBounds('14').centerY);
});
