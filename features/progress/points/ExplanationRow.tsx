import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { Typography } from '@/shared/components/ui/Typography';

interface ExplanationRowProps {
  icon: ReactNode;
  title: string;
  description: string;
  value?: string | number;
}

/** One rule in a sheet that explains ranks, points or scores. */
export function ExplanationRow({
  icon,
  title,
  description,
  value,
}: ExplanationRowProps): ReactNode {
  return (
    <View accessible className="flex-row items-center gap-3 px-3.5 py-2.5">
      {icon}
      <View className="flex-1">
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Typography variant="strong">{title}</Typography>
          <Typography variant="strong" color="points">
            {value}
          </Typography>
        </View>
        <PhraseText variant="caption">{description}</PhraseText>
      </View>
    </View>
  );
}
