import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SkeletonBlock } from './Skeleton';
import { Typography } from './Typography';

/** A few totals side by side, each above its label. */
export function FigureRow({ figures }: { figures: { label: string; value: string }[] }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2 px-2 py-3.5">
      {figures.map(({ label, value }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}, ${value}`}
          className="grow items-center"
        >
          <Typography variant="subtitle">{value}</Typography>
          <Typography variant="caption">{label}</Typography>
        </View>
      ))}
    </View>
  );
}

export function FigureRowSkeleton(): ReactNode {
  return (
    <View className="flex-row justify-around py-4">
      <SkeletonBlock className="h-10 w-16 rounded-input" />
      <SkeletonBlock className="h-10 w-16 rounded-input" />
      <SkeletonBlock className="h-10 w-16 rounded-input" />
    </View>
  );
}
