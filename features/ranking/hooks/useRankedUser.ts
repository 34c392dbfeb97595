import { useTranslation } from 'react-i18next';
import { getPrefectureName } from '@/domain/places/prefectures';
import { useBlockedUserIds } from '@/features/safety/hooks/useBlockedUserIds';
import { useUserSummary } from '@/features/users/hooks/useUserSummary';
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
export function useRankedUser({ userId, prefecture, position, points }: RankingEntry): RankedUser {
  const { t, i18n } = useTranslation();
  const summary = useUserSummary(userId);
  const isMasked = useBlockedUserIds().has(userId);

  const user = isMasked ? { displayName: t('ranking.maskedUser'), avatarUrl: null } : summary;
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
