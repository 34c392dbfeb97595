import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { SectionLabel } from './SectionLabel';

/** A card of a few rows with dividers between them. The parent's gap separates it from `title`. */
export function RowGroup({ title, children }: PropsWithChildren<{ title?: string }>): ReactNode {
  return (
    <>
      {title !== undefined && <SectionLabel>{title}</SectionLabel>}
      <Card>
        {/* The negative margin moves the first row's divider under the card's border. */}
        <View className="-mt-px">
          {Children.map(
            children,
            (row) => row && <View className="border-t border-border">{row}</View>,
          )}
        </View>
      </Card>
    </>
  );
}
