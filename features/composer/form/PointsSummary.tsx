import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Typography } from '@/shared/components/ui/Typography';

export function PointsSummary({ title, caption }: { title: string; caption?: string }): ReactNode {
  return (
    <View className="shrink">
      <Typography variant="heading" color="points">
        {title}
      </Typography>
      {caption !== undefined && <Typography variant="caption">{caption}</Typography>}
    </View>
  );
}
