import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PhraseText } from './PhraseText';

interface RowLabelProps {
  label: string;
  description?: string;
  className: string;
}

export function RowLabel({ label, description, className }: RowLabelProps): ReactNode {
  return (
    <View className={className}>
      <PhraseText>{label}</PhraseText>
      {description !== undefined && <PhraseText variant="caption">{description}</PhraseText>}
    </View>
  );
}
