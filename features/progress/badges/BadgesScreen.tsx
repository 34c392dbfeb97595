import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BADGES, getBadgeProgress, type BadgeProgress } from '@/domain/badges/badges';
import { useBlockedUserIds } from '@/features/safety/hooks/useBlockedUserIds';
import { useStatistics } from '@/features/users/hooks/useStatistics';
import { useLiveUser, useUserSummary } from '@/features/users/hooks/useUser';
import { useAccount } from '@/shared/account/account';
import { Card } from '@/shared/components/ui/Card';
import { LoadingView } from '@/shared/components/ui/LoadingView';
import { ProgressBar } from '@/shared/components/ui/ProgressBar';
import { ScrollPage } from '@/shared/components/ui/ScrollPage';
import { Skeleton, SkeletonBlock } from '@/shared/components/ui/Skeleton';
import { Typography } from '@/shared/components/ui/Typography';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { BadgeGroup } from './BadgeGroup';

const METRICS = [...new Set(BADGES.map(({ metric }) => metric))];

/**
 * Shows the collection of the `userId` parameter as others see it. Without the parameter, it shows
 * the signed-in user's, below `ownHeader`.
 */
export function BadgesScreen({ ownHeader }: { ownHeader: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { uid } = useAccount();
  const parameters = useLocalSearchParams<{ userId?: string }>();
  const isOwnView = parameters.userId === undefined;
  const userId = parameters.userId ?? uid;
  const { displayName } = useUserSummary(userId);
  const { data: statistics, error, retry } = useStatistics(userId);
  const isBlocked = useBlockedUserIds().has(userId);
  const isUnavailable = useLiveUser(userId).data === null;

  if (isBlocked || isUnavailable) {
    return <Redirect href={{ pathname: '/user/[userId]', params: { userId } }} />;
  }

  return (
    <ScrollPage
      title={
        isOwnView ? t('profile.badgesAndStamps') : t('badges.memberTitle', { name: displayName })
      }
    >
      {isOwnView && ownHeader}
      {statistics ? (
        <BadgeCollection entries={getBadgeProgress(statistics)} />
      ) : (
        <LoadingView error={error} onRetry={retry} skeleton={<CollectionSkeleton />} />
      )}
    </ScrollPage>
  );
}

function BadgeCollection({ entries }: { entries: BadgeProgress[] }): ReactNode {
  const { t } = useTranslation();
  const earnedCount = entries.filter(({ isEarned }) => isEarned).length;
  const summary = t('badges.summary', { earnedCount, totalCount: entries.length });

  return (
    <>
      <Card className="gap-2 p-3.5">
        <Typography variant="subtitle">{summary}</Typography>
        <ProgressBar fraction={earnedCount / entries.length} label={summary} color="highlight" />
      </Card>
      {METRICS.map((metric) => (
        <BadgeGroup
          key={metric}
          metric={metric}
          entries={entries.filter(({ badge }) => badge.metric === metric)}
        />
      ))}
    </>
  );
}

function CollectionSkeleton(): ReactNode {
  return (
    <Skeleton className="gap-3">
      {METRICS.map((metric) => (
        <Card key={metric} className="gap-6 p-3.5 pb-8">
          <SkeletonBlock className="h-4 w-2/5 rounded-full" />
          <View className="flex-row justify-around">
            <SkeletonBlock className="h-[72px] w-[72px] rounded-full" />
            <SkeletonBlock className="h-[72px] w-[72px] rounded-full" />
            <SkeletonBlock className="h-[72px] w-[72px] rounded-full" />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}
