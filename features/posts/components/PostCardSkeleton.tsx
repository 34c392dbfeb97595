import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/shared/components/ui/Card';
import { SkeletonBlock } from '@/shared/components/ui/Skeleton';

export function PostCardSkeleton(): ReactNode {
  return (
    <Card>
      <View className="flex-row items-center gap-2.5 px-3.5 py-3">
        <SkeletonBlock className="h-10 w-10 rounded-full" />
        <View className="flex-1 gap-2">
          <SkeletonBlock className="h-3.5 w-24 rounded-full" />
          <SkeletonBlock className="h-3 w-28 rounded-full" />
        </View>
        <SkeletonBlock className="h-6 w-20 rounded-full" />
      </View>
      <SkeletonBlock className="h-48" />
      <View className="gap-2.5 p-3.5">
        <SkeletonBlock className="h-3 w-40 rounded-full" />
        <SkeletonBlock className="h-3.5 rounded-full" />
        <SkeletonBlock className="h-3.5 w-2/3 rounded-full" />
      </View>
    </Card>
  );
}
