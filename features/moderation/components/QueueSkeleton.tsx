import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/shared/components/ui/Card';
import { Skeleton, SkeletonBlock } from '@/shared/components/ui/Skeleton';

export function QueueSkeleton(): ReactNode {
  return (
    <Skeleton className="gap-3 px-4">
      <CaseCardSkeleton />
      <CaseCardSkeleton />
    </Skeleton>
  );
}

function CaseCardSkeleton(): ReactNode {
  return (
    <Card className="gap-3 p-3.5">
      <View className="flex-row items-center justify-between">
        <SkeletonBlock className="h-4 w-16 rounded-full" />
        <SkeletonBlock className="h-6 w-24 rounded-full" />
      </View>
      <SkeletonBlock className="h-20 rounded-input" />
      <SkeletonBlock className="h-3 w-3/5 rounded-full" />
      <SkeletonBlock className="h-11 rounded-input" />
    </Card>
  );
}
