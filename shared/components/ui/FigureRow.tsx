import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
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
          className="grow items-center justify-between"
        >
          <FigureValue value={value} />
          <Typography variant="caption">{label}</Typography>
        </View>
      ))}
    </View>
  );
}

/** Sets the units smaller than the numbers, so that "228 h 30 min" reads as one figure. */
function FigureValue({ value }: { value: string }): ReactNode {
  return (
    <Typography variant="subtitle">
      {value.split(/([^\d+,.]+)/).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} className="text-[14px]">
            {part}
          </Text>
        ),
      )}
    </Typography>
  );
}

export function FigureRowSkeleton({ figureCount = 3 }: { figureCount?: number }): ReactNode {
  return (
    <View className="flex-row justify-around py-4">
      {Array.from({ length: figureCount }, (_, index) => (
        <SkeletonBlock key={index} className="h-10 w-16 rounded-input" />
      ))}
    </View>
  );
}
