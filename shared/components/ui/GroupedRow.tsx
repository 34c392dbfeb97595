import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

interface GroupedRowProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualised list. Consecutive rows look like a single RowGroup. */
export function GroupedRow({ isFirst, isLast, children }: GroupedRowProps): ReactNode {
  const topClasses = isFirst ? 'rounded-t-card border-t' : 'rounded-t-none border-t-0';
  const bottomClass = isLast ? 'rounded-b-card' : 'rounded-b-none';
  return (
    <View
      className={`mx-4 overflow-hidden border-x border-b border-border bg-surface ${topClasses} ${bottomClass}`}
    >
      {children}
    </View>
  );
}
