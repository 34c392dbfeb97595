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
