import { buildTestPlace } from '../support/places';

/** Keyed by `placeName`. The areas overlap, so that concurrent posts write the same totals. */
export const AREA_CODES_BY_PLACE = {
  鵠沼海岸駅: ['14', '14205'],
  神奈川県横浜市中区: ['14', '14100', '14104'],
  神奈川県横浜市: ['14', '14100'],
  東京都: ['13'],
};

export const PLACES = [null, null, ...Object.keys(AREA_CODES_BY_PLACE).map(buildTestPlace)];
