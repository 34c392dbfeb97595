import { CATEGORIES } from '../posts/categories';
import type { Statistics } from '../users/statistics';
import { calculateLongestStreak } from '../users/streak';

/** In display order. An `id` is stored in `celebrations` documents, so it never changes. */
export const BADGES = [
  { id: 'activities-1', metric: 'activities', target: 1, tier: 'bronze' },
  { id: 'activities-10', metric: 'activities', target: 10, tier: 'silver' },
  { id: 'activities-100', metric: 'activities', target: 100, tier: 'gold' },
  { id: 'hours-10', metric: 'hours', target: 10, tier: 'bronze' },
  { id: 'hours-50', metric: 'hours', target: 50, tier: 'silver' },
  { id: 'hours-100', metric: 'hours', target: 100, tier: 'gold' },
  { id: 'streak-4', metric: 'streak', target: 4, tier: 'bronze' },
  { id: 'streak-12', metric: 'streak', target: 12, tier: 'silver' },
  { id: 'streak-52', metric: 'streak', target: 52, tier: 'gold' },
  { id: 'categories-3', metric: 'categories', target: 3, tier: 'bronze' },
  { id: 'categories-5', metric: 'categories', target: 5, tier: 'silver' },
  { id: 'categories-all', metric: 'categories', target: CATEGORIES.length, tier: 'gold' },
  { id: 'likes-10', metric: 'likes', target: 10, tier: 'bronze' },
  { id: 'likes-100', metric: 'likes', target: 100, tier: 'silver' },
  { id: 'likes-1000', metric: 'likes', target: 1_000, tier: 'gold' },
] as const;

export type BadgeDefinition = (typeof BADGES)[number];
export type BadgeMetric = BadgeDefinition['metric'];

export interface BadgeProgress {
  badge: BadgeDefinition;
  /** The user's current value of the badge's metric. */
  value: number;
  isEarned: boolean;
}

export function getBadgeProgress(statistics: Statistics): BadgeProgress[] {
  const values: Record<BadgeMetric, number> = {
    activities: statistics.postCount,
    hours: Math.floor(statistics.minutes / 60),
    streak: calculateLongestStreak(statistics),
    categories: Object.values(statistics.postCountByCategory).filter((count) => count > 0).length,
    likes: statistics.likeCount,
  };
  return BADGES.map((badge) => {
    const value = values[badge.metric];
    return { badge, value, isEarned: value >= badge.target };
  });
}

export function getEarnedBadges(statistics: Statistics): BadgeDefinition[] {
  return getBadgeProgress(statistics)
    .filter(({ isEarned }) => isEarned)
    .map(({ badge }) => badge);
}
