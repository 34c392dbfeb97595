import { isDeepStrictEqual } from 'node:util';
import { getRankForPoints } from '@/domain/points/ranks';
import { getScoreListing } from '@/domain/points/scores';
import { USERS } from '@/domain/users/user';
import { defineTrigger } from '../runtime/trigger';
import { syncRank } from './syncRank';
import { syncScoreListing } from './syncScoreListing';

/** Updates what derives from a user document. Most events need no read. */
export const onUserWritten = defineTrigger({
  name: 'onUserWritten',
  collection: USERS,
  handle: async (services, { before, after }) => {
    if (!before || !after) return;
    if (after.rank !== getRankForPoints(after.totalPoints)) {
      await syncRank(services, after.id);
    }
    // A ledger row copies a profile that was read without a lock, so its listing can be outdated.
    if (!isDeepStrictEqual(after.scoreListing ?? getScoreListing(before), getScoreListing(after))) {
      await syncScoreListing(services, after.id);
    }
  },
});
