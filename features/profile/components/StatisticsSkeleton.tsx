import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/shared/components/ui/Card';
import { FigureRowSkeleton } from '@/shared/components/ui/FigureRow';
import { Skeleton, SkeletonBlock } from '@/shared/components/ui/Skeleton';

/** `hasHeader` adds the avatar, name and rank, for a profile whose user is loading too. */
export function StatisticsSkeleton({ hasHeader }: { hasHeader?: boolean }): ReactNode {
  return (
    <Skeleton className="gap-3">
      {hasHeader && <HeaderSkeletonBlock />}
      <View className="-my-3.5">
        <FigureRowSkeleton />
      </View>
      <Card>
        <RadarSkeletonBlock />
      </Card>
    </Skeleton>
  );
}

function HeaderSkeletonBlock(): ReactNode {
  return (
    <View className="gap-3 pb-4">
      <View className="flex-row items-center gap-3">
        <SkeletonBlock className="h-[74px] w-[74px] rounded-[26px]" />
        <View className="flex-1 gap-2.5">
          <SkeletonBlock className="h-6 w-3/5 rounded-full" />
          <SkeletonBlock className="h-4 w-2/5 rounded-full" />
        </View>
      </View>
      <SkeletonBlock className="h-16 rounded-card" />
    </View>
  );
}

export function RadarSkeletonBlock(): ReactNode {
  return (
    <View className="h-[168px] items-center justify-center">
      <SkeletonBlock className="h-20 w-20 rotate-45 rounded-input" />
    </View>
  );
}
