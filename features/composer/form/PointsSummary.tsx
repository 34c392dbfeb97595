import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/shared/components/ui/Icon';
import { Typography } from '@/shared/components/ui/Typography';

export function PointsSummary({ title, caption }: { title: string; caption?: string }): ReactNode {
  return (
    <View className="shrink">
      <View className="flex-row items-center gap-1">
        <Icon name="sparkles" size={17} color="points" />
        <Typography variant="heading" color="points" className="shrink">
          {title}
        </Typography>
      </View>
      {caption !== undefined && (
        <Typography variant="caption" color="text-muted">
          {caption}
        </Typography>
      )}
    </View>
  );
}
