import { getPrefectureName } from '@/domain/places/prefectures';
import { getRankForPoints, isHigherRank, type Rank } from '@/domain/points/ranks';
import { useBlockedUserIds } from '@/features/safety/hooks/useBlockedUserIds';
import { useUserSummary } from '@/features/users/hooks/useUser';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { formatPosition } from '../services/formatPosition';
import type { RankingEntry } from '../services/rankingEntries';

interface RankedUser {
  user: ReturnType<typeof useUserSummary>;
  prefectureName: string | null;
  /** Set for a block in either direction. The entry then shows only its position and points. */
  isMasked: boolean;
  accessibilityLabel: string;
}

/** Returns what a medal card or a row shows about the entry's user. */
export function useRankedUser(entry: RankingEntry): RankedUser {
  const { userId, prefecture, position, points } = entry;
  const { t, i18n } = useTranslation();
  const summary = useUserSummary(userId);
  const isMasked = useBlockedUserIds().has(userId);

  const user: RankedUser['user'] = isMasked
    ? { displayName: t('ranking.maskedUser'), avatarUrl: null }
    : { ...summary, rank: getShownRank(entry, summary.rank) };
  const prefectureName =
    isMasked || prefecture === null ? null : getPrefectureName(prefecture, i18n.language);
  const labelParts = [
    formatPosition(position),
    user.displayName,
    user.rank && t('ranks.label', { rank: user.rank }),
    prefectureName,
    t('ranking.points', { count: points }),
  ];
  return {
    user,
    prefectureName,
    isMasked,
    accessibilityLabel: labelParts.filter(Boolean).join(', '),
  };
}

/** The cached profile can be older than the score beside it. */
function getShownRank({ points, isAllTime }: RankingEntry, cachedRank: Rank = 'C'): Rank {
  const scoreRank = getRankForPoints(points);
  return isAllTime || isHigherRank(scoreRank, cachedRank) ? scoreRank : cachedRank;
}
