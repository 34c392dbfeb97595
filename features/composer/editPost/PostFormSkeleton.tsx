import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CATEGORIES } from '@/domain/posts/categories';
import { SkeletonBlock } from '@/shared/components/ui/Skeleton';
import { useIsNarrow } from '@/shared/theme/useIsNarrow';

export function PostFormSkeleton(): ReactNode {
  const widthClass = useIsNarrow() ? 'w-1/3' : 'w-1/4';

  return (
    <View className="gap-3">
      <View className="-m-[3px] flex-row flex-wrap">
        {CATEGORIES.map((category) => (
          <View key={category} className={`p-[3px] ${widthClass}`}>
            <SkeletonBlock className="h-16 rounded-input" />
          </View>
        ))}
      </View>
      <SkeletonBlock className="h-28 rounded-input" />
      <View className="flex-row gap-2">
        <SkeletonBlock className="h-11 flex-1 rounded-input" />
        <SkeletonBlock className="h-11 flex-1 rounded-input" />
      </View>
      <SkeletonBlock className="h-3.5 w-24 rounded-full" />
      <SkeletonBlock className="h-11 rounded-input" />
      <SkeletonBlock className="h-40 rounded-card" />
    </View>
  );
}
