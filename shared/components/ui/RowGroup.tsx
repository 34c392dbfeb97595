import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';

/** A card of a few rows with dividers between them. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
  return (
    <Card>
      {/* The negative margin moves the first row's divider under the card's border. */}
      <View className="-mt-px">
        {Children.map(
          children,
          (row) => row && <View className="border-t border-border">{row}</View>,
        )}
      </View>
    </Card>
  );
}
