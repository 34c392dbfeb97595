import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/shared/components/ui/Card';
import { FigureRowSkeleton } from '@/shared/components/ui/FigureRow';
import { Skeleton, SkeletonBlock } from '@/shared/components/ui/Skeleton';

export function StatisticsSkeleton(): ReactNode {
  return (
    <Skeleton className="gap-3">
      <View className="-my-3.5">
        <FigureRowSkeleton />
      </View>
      <Card>
        <RadarSkeletonBlock />
      </Card>
    </Skeleton>
  );
}

export function RadarSkeletonBlock(): ReactNode {
  return (
    <View className="h-[168px] items-center justify-center">
      <SkeletonBlock className="h-20 w-20 rotate-45 rounded-input" />
    </View>
  );
}
