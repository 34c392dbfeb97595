import { getMonthOfDate } from '@/domain/time/calendar';
import { AREA_CODES_BY_PLACE } from '../places';
import { findDocument, selectDocuments, sumField } from './aggregation';

function listTotalIds({ activityDate, areaCodes }) {
  return areaCodes.map((areaCode) => `${getMonthOfDate(activityDate)}_${areaCode}`);
}

export const AREA_INVARIANTS = {
  *"each visible post is in its place's areas, or else in its author's prefecture"({ posts }) {
    for (const post of selectDocuments(posts, { status: 'visible' })) {
      const expectedCodes = AREA_CODES_BY_PLACE[post.placeName] ?? [post.authorPrefecture];
      yield [post.id, post.areaCodes, expectedCodes.filter((areaCode) => areaCode !== null)];
    }
  },

  *"each area's total equals its visible posts of the month"({ posts, areaTotals }) {
    const visiblePosts = selectDocuments(posts, { status: 'visible' });
    const ids = [...areaTotals.map(({ id }) => id), ...visiblePosts.flatMap(listTotalIds)];
    for (const id of new Set(ids)) {
      const { minutes, postCount } = findDocument(areaTotals, id) ?? {};
      const areaPosts = visiblePosts.filter((post) => listTotalIds(post).includes(id));
      yield [id, [minutes, postCount], [sumField(areaPosts, 'minutes'), areaPosts.length]];
    }
  },
};
