import type { ReactNode } from 'react';
import { getEarnedBadges } from '@/domain/badges/badges';
import { useStatistics } from '@/features/users/hooks/useStatistics';
import { useAccount } from '@/shared/account/account';
import { LinkRow } from '@/shared/components/ui/LinkRow';
import { useTranslation } from '@/shared/i18n/useTranslation';

/** Without `userId`, it opens the account's own badges and stamps. */
export function BadgesRow({ userId }: { userId?: string }): ReactNode {
  const { t } = useTranslation();
  const { uid } = useAccount();
  const { data: statistics } = useStatistics(userId ?? uid);
  return (
    <LinkRow
      icon="ribbon"
      tone="points"
      label={t(userId ? 'badges.title' : 'profile.badgesAndStamps')}
      value={statistics && t('badges.earnedCount', { count: getEarnedBadges(statistics).length })}
      href={userId ? { pathname: '/badges', params: { userId } } : '/badges'}
    />
  );
}
