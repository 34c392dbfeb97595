import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getEarnedBadges } from '@/domain/badges/badges';
import { useStatistics } from '@/features/users/hooks/useStatistics';
import { LinkRow } from '@/shared/components/ui/LinkRow';

export function BadgesRow({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const { data: statistics } = useStatistics(userId);
  return (
    <LinkRow
      icon="ribbon"
      tone="points"
      label={t('badges.title')}
      value={statistics && t('badges.earnedCount', { count: getEarnedBadges(statistics).length })}
      onPress={() => router.navigate({ pathname: '/badges', params: { userId } })}
    />
  );
}
