import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getEarnedBadges } from '@/domain/badges/badges';
import { useStatistics } from '@/features/users/hooks/useStatistics';
import { useAccount } from '@/shared/account/account';
import { LinkRow } from '@/shared/components/ui/LinkRow';

export function BadgesRow({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const isOwnProfile = useAccount().uid === userId;
  const { data: statistics } = useStatistics(userId);
  return (
    <LinkRow
      icon="ribbon"
      tone="points"
      label={t(isOwnProfile ? 'profile.badgesAndStamps' : 'badges.title')}
      value={statistics && t('badges.earnedCount', { count: getEarnedBadges(statistics).length })}
      href={{ pathname: '/badges', params: { userId } }}
    />
  );
}
