import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ProgressBar } from '@/shared/components/ui/ProgressBar';
import { Typography } from '@/shared/components/ui/Typography';
import { formatNumber } from '@/shared/i18n/format';
import type { Progress } from './mapWithProgress';

export function ProgressLine({
  label,
  doneCount,
  totalCount,
}: Progress & { label: string }): ReactNode {
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Typography variant="caption">{label}</Typography>
        {totalCount > 0 && (
          <Typography variant="label">{`${formatNumber(doneCount)} / ${formatNumber(totalCount)}`}</Typography>
        )}
      </View>
      <ProgressBar fraction={doneCount / Math.max(1, totalCount)} label={label} />
    </View>
  );
}
