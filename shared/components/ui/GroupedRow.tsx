import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

interface GroupedRowProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualised list. Consecutive rows look like a single RowGroup. */
export function GroupedRow({ isFirst, isLast, children }: GroupedRowProps): ReactNode {
  const topClass = isFirst ? 'rounded-t-card' : 'rounded-t-none';
  const bottomClass = isLast ? 'rounded-b-card' : 'rounded-b-none';
  // Adjacent borders overlap, because FlashList ignores a height change of 1 in a recycled row.
  return (
    <View
      className={`mx-4 -mb-px overflow-hidden border border-border bg-surface ${topClass} ${bottomClass}`}
    >
      {children}
    </View>
  );
}
