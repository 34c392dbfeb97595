import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Typography } from '@/shared/components/ui/Typography';

const LINE_CLASSES = 'flex-row flex-wrap items-center justify-between gap-x-3';

interface Line {
  label: string;
  value: string;
}

/** An amount, what is taken from it, and what remains. */
export function AmountBreakdown({
  gross,
  deduction,
  net,
}: Record<'gross' | 'deduction' | 'net', Line>): ReactNode {
  return (
    <View className="gap-2">
      <View accessible className={LINE_CLASSES}>
        <Typography>{gross.label}</Typography>
        <Typography>{gross.value}</Typography>
      </View>
      <View accessible className={LINE_CLASSES}>
        <Typography color="text-muted">{deduction.label}</Typography>
        <Typography color="text-muted">{`−${deduction.value}`}</Typography>
      </View>
      <View accessible className={`${LINE_CLASSES} border-t border-border pt-2`}>
        <Typography variant="strong">{net.label}</Typography>
        <Typography variant="subtitle" className="grow text-right">
          {net.value}
        </Typography>
      </View>
    </View>
  );
}
