import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RowGroup } from './RowGroup';
import { Skeleton, SkeletonBlock } from './Skeleton';

export function RowsSkeleton({ rowCount = 5 }: { rowCount?: number }): ReactNode {
  return (
    <Skeleton className="px-4">
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <SkeletonRow key={index} />
        ))}
      </RowGroup>
    </Skeleton>
  );
}

/** An image, two lines of text and a trailing value, for use inside a Skeleton. */
export function SkeletonRow(): ReactNode {
  return (
    <View className="flex-row items-center gap-3 px-3.5 py-3">
      <SkeletonBlock className="h-11 w-11 rounded-full" />
      <View className="flex-1 gap-2">
        <SkeletonBlock className="h-3.5 w-3/5 rounded-full" />
        <SkeletonBlock className="h-3 w-2/5 rounded-full" />
      </View>
      <SkeletonBlock className="h-5 w-10 rounded-full" />
    </View>
  );
}
