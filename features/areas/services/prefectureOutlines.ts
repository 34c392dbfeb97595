export const MAP_WIDTH = 370;
export const MAP_HEIGHT = 348;
/** Separates Okinawa and the Amami Islands, which are drawn at the top left. */
export const INSET_FRAME_PATH = 'M8 140H110L160 90V14';

type PrefectureOutlines = typeof import('@/domain/places/data/prefectureOutlines.json');

/** Returns each prefecture's code and SVG path. */
export function loadPrefectureOutlines(): PrefectureOutlines {
  // An import is evaluated at launch.
  return require('@/domain/places/data/prefectureOutlines.json') as PrefectureOutlines;
}
