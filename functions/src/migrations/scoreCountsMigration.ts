import type { Migration } from './migration';

/** Marks each score of format 1 as changed, so that positions and refreshScoreHistograms count it. */
export const SCORE_COUNTS_MIGRATION: Migration = {
  id: 'score-counts',
  collectionId: 'scores',
  migrateBatch(_services, transaction, scores) {
    for (const score of scores) {
      if (score.get('isCounted') === undefined) transaction.update(score.ref, { isCounted: false });
    }
  },
};
