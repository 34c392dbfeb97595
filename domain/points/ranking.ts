import { z } from 'zod';
import { prefectureCodeSchema } from '../places/prefectures';
import { ALL_TIME_PERIOD, type Score } from './scores';

export const monthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);

/** Selects one ranking. A `null` prefecture means nationwide. */
const rankingScopeSchema = z.object({
  period: z.union([z.literal(ALL_TIME_PERIOD), monthSchema]),
  prefecture: prefectureCodeSchema.nullable(),
});
export type RankingScope = z.infer<typeof rankingScopeSchema>;

type ScoreFilter = [field: string, operator: '==' | '>', value: unknown];

/** The app's list and the server's count both build their query from these filters. */
export function getRankingFilters({ prefecture }: RankingScope): ScoreFilter[] {
  const filters: ScoreFilter[] = [
    ['isListed', '==', true],
    ['points', '>', 0],
  ];
  return prefecture === null ? filters : [...filters, ['prefecture', '==', prefecture]];
}

/** Tells whether `score` matches getRankingFilters. */
export function isRanked(score: Score, prefecture: string | null): boolean {
  return (
    score.isListed && score.points > 0 && (prefecture === null || prefecture === score.prefecture)
  );
}

/** Firestore breaks a remaining tie by ascending document id, which is the user's id. */
export const RANKING_ORDER = [
  ['points', 'desc'],
  ['reachedAt', 'asc'],
] as const;

const ownPositionSchema = z.object({
  /** Starts at 1. */
  position: z.int(),
  points: z.int(),
  /** The distance to `position - 1`: 0 in a tie, and `null` at position 1. */
  pointsBehind: z.int().nullable(),
});
export type OwnPosition = z.infer<typeof ownPositionSchema>;

export const getOwnPositionContract = {
  name: 'getOwnPosition',
  input: rankingScopeSchema,
  /** `null` if the caller is not in that ranking. */
  output: ownPositionSchema.nullable(),
};
