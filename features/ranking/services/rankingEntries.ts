import type { Score } from '@/domain/points/scores';

export interface RankingEntry extends Score {
  /** Starts at 1. */
  position: number;
}

/** Numbers the loaded scores. A user who lost points between two pages keeps the later row. */
export function buildRankingEntries(scores: Score[]): RankingEntry[] {
  const latestScores = new Map(scores.map((score) => [score.userId, score]));
  return scores
    .filter((score) => latestScores.get(score.userId) === score)
    .map((score, index) => ({ ...score, position: index + 1 }));
}
