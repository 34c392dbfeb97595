import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/shared/components/ui/Card';
import { FigureRowSkeleton } from '@/shared/components/ui/FigureRow';
import { Skeleton, SkeletonBlock } from '@/shared/components/ui/Skeleton';

export function StatisticsSkeleton(): ReactNode {
  return (
    <Skeleton className="gap-3">
      <Card>
        <FigureRowSkeleton />
      </Card>
      <Card className="p-3.5">
        <SkeletonBlock className="h-4 w-24 rounded-full" />
        <RadarSkeletonBlock />
      </Card>
    </Skeleton>
  );
}

export function RadarSkeletonBlock(): ReactNode {
  return (
    <View className="h-60 items-center justify-center">
      <SkeletonBlock className="h-28 w-28 rotate-45 rounded-input" />
    </View>
  );
}
