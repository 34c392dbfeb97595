import { z } from 'zod';

/** In ascending order. */
export const RANKS = ['C', 'B', 'A', 'S'] as const;
export const rankSchema = z.enum(RANKS);
export type Rank = z.infer<typeof rankSchema>;

export const RANK_THRESHOLDS: Record<Rank, number> = { C: 0, B: 1_000, A: 5_000, S: 20_000 };

export function getRankForPoints(totalPoints: number): Rank {
  return RANKS.findLast((rank) => totalPoints >= RANK_THRESHOLDS[rank]) ?? 'C';
}

export function isHigherRank(rank: Rank, otherRank: Rank): boolean {
  return RANK_THRESHOLDS[rank] > RANK_THRESHOLDS[otherRank];
}

/** Returns `null` for the top rank. */
export function getNextRank(rank: Rank): Rank | null {
  return RANKS.find((candidate) => isHigherRank(candidate, rank)) ?? null;
}

interface RankProgress {
  rank: Rank;
  nextRank: Rank | null;
  remainingPoints: number;
  /** From 0 at the threshold of `rank` to 1 at that of `nextRank`. 1 at the top rank. */
  fraction: number;
}

export function getRankProgress(totalPoints: number): RankProgress {
  const rank = getRankForPoints(totalPoints);
  const nextRank = getNextRank(rank);
  if (!nextRank) return { rank, nextRank, remainingPoints: 0, fraction: 1 };

  const lowerThreshold = RANK_THRESHOLDS[rank];
  const upperThreshold = RANK_THRESHOLDS[nextRank];
  return {
    rank,
    nextRank,
    remainingPoints: upperThreshold - totalPoints,
    fraction: (totalPoints - lowerThreshold) / (upperThreshold - lowerThreshold),
  };
}
