import type { HeroRow } from '@/domain/points/ledger';
import type { Post } from '@/domain/posts/post';
import { getJstDate } from '@/domain/time/calendar';

const LIKE_REASONS: HeroRow['reason'][] = ['like-added', 'like-removed'];

/** One line of Point History. `amount` is the sum of its ledger rows; the rest is the newest's. */
export interface PointEntry extends HeroRow {
  rowCount: number;
}

/** Merges the likes that one post gained on one JST day, and likewise those that it lost. */
export function buildPointEntries(rows: HeroRow[]): PointEntry[] {
  const entriesByKey = new Map<string, PointEntry>();
  for (const row of rows) {
    const key = LIKE_REASONS.includes(row.reason)
      ? [row.reason, row.refId, row.month, getJstDate(row.createdAt)].join('/')
      : row.id;
    const entry = entriesByKey.get(key) ?? { ...row, amount: 0, rowCount: 0 };
    entry.amount += row.amount;
    entry.rowCount += 1;
    entriesByKey.set(key, entry);
  }
  return [...entriesByKey.values()];
}

/** Splits the row that reverses a deleted `post` for one month. Activity points are in its first. */
export function splitReversal(
  { amount, month }: HeroRow,
  { pointsAwarded, earnedPoints }: Post,
): { activityPoints: number; likePoints: number } {
  const [firstMonth] = Object.keys(earnedPoints).sort();
  // A smaller amount reverses a like that raced with the deletion.
  const activityPoints = month === firstMonth && -amount >= pointsAwarded ? pointsAwarded : 0;
  return { activityPoints, likePoints: -amount - activityPoints };
}
