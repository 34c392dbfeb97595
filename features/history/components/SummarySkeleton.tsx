import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/shared/components/ui/Card';
import { FigureRowSkeleton } from '@/shared/components/ui/FigureRow';
import { Skeleton, SkeletonBlock } from '@/shared/components/ui/Skeleton';

const TILE_COUNT = 12;

export function SummarySkeleton(): ReactNode {
  return (
    <Skeleton>
      <Card>
        <FigureRowSkeleton />
        <View className="flex-row flex-wrap px-2.5 pb-2.5">
          {Array.from({ length: TILE_COUNT }, (_, index) => (
            <View key={index} className="w-1/4 p-[3px]">
              <SkeletonBlock className="h-14 rounded-input" />
            </View>
          ))}
        </View>
      </Card>
    </Skeleton>
  );
}
