import { listCountedKeys } from '../counts';
import type { LikeHistogram } from './likeHistogram';
import { sumRecentDays, type Statistics } from './statistics';
import { getPastWeekStart } from './streak';

/** Clockwise from the top of the chart. */
export const RADAR_AXES = ['contribution', 'continuity', 'popularity', 'speed'] as const;
export type RadarAxis = (typeof RADAR_AXES)[number];

/** Integers from 0 to MAX_RADAR_SCORE. */
export type RadarScores = Record<RadarAxis, number>;
export const MAX_RADAR_SCORE = 100;

export const CONTINUITY_WEEK_COUNT = 12;

export function calculateRadarScores(
  statistics: Statistics,
  histogram: LikeHistogram,
  now: Date,
): RadarScores {
  const { minutes, likeCount, postCount, promptPostCount } = sumRecentDays(statistics, now);
  const firstWeekStart = getPastWeekStart(now, CONTINUITY_WEEK_COUNT - 1);
  const activeWeeks = listCountedKeys(statistics.postCountByWeek);
  const recentWeeks = activeWeeks.filter((weekStart) => weekStart >= firstWeekStart);
  return {
    contribution: Math.min(MAX_RADAR_SCORE, Math.round(minutes / 60)),
    continuity: calculatePercentage(recentWeeks.length, CONTINUITY_WEEK_COUNT),
    popularity: calculatePopularity(likeCount, statistics.histogramLikeCount, histogram),
    speed: calculatePercentage(promptPostCount, postCount),
  };
}

/** Returns the percentage of the other active users who have fewer likes than `likeCount`. */
function calculatePopularity(
  likeCount: number,
  ownBin: number | null,
  { userCountByLikeCount }: LikeHistogram,
): number {
  if (likeCount <= 0) return 0;

  let otherUserCount = 0;
  let lowerUserCount = 0;
  for (const [bin, userCount] of Object.entries(userCountByLikeCount)) {
    const binUserCount = Number(bin) === ownBin ? userCount - 1 : userCount;
    otherUserCount += binUserCount;
    if (Number(bin) < likeCount) lowerUserCount += binUserCount;
  }
  if (otherUserCount === 0) return MAX_RADAR_SCORE;
  return calculatePercentage(lowerUserCount, otherUserCount);
}

function calculatePercentage(count: number, total: number): number {
  return total === 0 ? 0 : Math.round((count * 100) / total);
}
