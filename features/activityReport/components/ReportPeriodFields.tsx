import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PERIOD_KINDS } from '@/domain/history/period';
import {
  MonthPicker,
  YearPicker,
  type PeriodPickerProps,
} from '@/features/history/components/PeriodPickers';
import { formatPeriodRange } from '@/features/history/services/periodLabels';
import { SegmentedControl } from '@/shared/components/ui/SegmentedControl';
import { Typography } from '@/shared/components/ui/Typography';

export function ReportPeriodFields({ period, onChange }: PeriodPickerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5 px-4 pb-1.5">
      <SegmentedControl
        options={PERIOD_KINDS.map((kind) => ({
          value: kind,
          label: t(`activityReport.kinds.${kind}`),
        }))}
        selectedValue={period.kind}
        onSelect={(kind) => onChange({ ...period, kind })}
      />
      <View className="flex-row flex-wrap items-center gap-x-2">
        <YearPicker period={period} onChange={onChange} />
        {period.kind === 'month' ? (
          <MonthPicker period={period} onChange={onChange} />
        ) : (
          <Typography variant="caption" color="text-muted">
            {formatPeriodRange(period)}
          </Typography>
        )}
      </View>
    </View>
  );
}
