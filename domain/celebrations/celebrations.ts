import { z } from 'zod';
import { getEarnedBadges, type BadgeDefinition } from '../badges/badges';
import { defineCollection } from '../documents';
import { isHigherRank, RANKS, type Rank } from '../points/ranks';
import type { Statistics } from '../users/statistics';

/** The celebrations that an account has seen on any device. The document's id is the uid. */
const celebrationRecordSchema = z.object({ shownIds: z.array(z.string()) });

export const CELEBRATIONS = defineCollection('celebrations', celebrationRecordSchema);

export type Celebration =
  { id: string; type: 'rank' } | { id: string; type: 'badge'; badge: BadgeDefinition };

/** Returns what the user has earned and not seen: the rank first, then badges in display order. */
export function getPendingCelebrations(
  rank: Rank,
  statistics: Statistics,
  shownIds: string[],
): Celebration[] {
  const badgeCelebrations = getEarnedBadges(statistics)
    .map((badge): Celebration => ({ id: badge.id, type: 'badge', badge }))
    .filter(({ id }) => !shownIds.includes(id));

  const highestShownRank =
    RANKS.findLast((candidate) => shownIds.includes(getRankCelebrationId(candidate))) ?? 'C';
  if (!isHigherRank(rank, highestShownRank)) return badgeCelebrations;
  return [{ id: getRankCelebrationId(rank), type: 'rank' }, ...badgeCelebrations];
}

function getRankCelebrationId(rank: Rank): string {
  return `rank-${rank}`;
}
