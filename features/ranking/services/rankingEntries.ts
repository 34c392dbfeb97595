import { compareAsc } from 'date-fns/compareAsc';
import type { OwnPosition } from '@/domain/points/ranking';
import type { Score } from '@/domain/points/scores';

export interface RankingEntry extends Score {
  /** Starts at 1. */
  position: number;
  /** `points` is the user's total, not one month's. */
  isAllTime: boolean;
}

/** Sorts and numbers the loaded scores. Of one user's several scores, the latest counts. */
export function buildRankingEntries(scores: Score[], isAllTime: boolean): RankingEntry[] {
  const oldestFirst = [...scores].sort((first, second) =>
    compareAsc(first.reachedAt, second.reachedAt),
  );
  const latestScores = new Map(oldestFirst.map((score) => [score.userId, score]));
  return [...latestScores.values()]
    .sort(compareScores)
    .map((score, index) => ({ ...score, position: index + 1, isAllTime }));
}

function compareScores(first: Score, second: Score): number {
  return (
    second.points - first.points ||
    compareAsc(first.reachedAt, second.reachedAt) ||
    (first.userId < second.userId ? -1 : 1)
  );
}

/** Returns the position that the list shows for `userId`, if their row is loaded. */
export function findListedPosition(
  entries: RankingEntry[],
  userId: string,
): OwnPosition | undefined {
  const entry = entries.find((candidate) => candidate.userId === userId);
  if (!entry) return undefined;
  const { position, points } = entry;
  const previousEntry = entries[position - 2];
  return { position, points, pointsBehind: previousEntry ? previousEntry.points - points : null };
}
