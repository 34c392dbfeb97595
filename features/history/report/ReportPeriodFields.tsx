import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PERIOD_KINDS } from '@/domain/history/period';
import { FontScaleLimit } from '@/shared/components/ui/FontScaleLimit';
import { SegmentedControl } from '@/shared/components/ui/SegmentedControl';
import { Typography } from '@/shared/components/ui/Typography';
import { MAX_BAR_FONT_SCALE } from '@/shared/theme/tokens';
import { MonthPicker, YearPicker, type PeriodPickerProps } from '../components/PeriodPickers';
import { formatPeriodRange } from '../services/periodLabels';

export function ReportPeriodFields({ period, onChange }: PeriodPickerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FontScaleLimit value={MAX_BAR_FONT_SCALE}>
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
            <Typography variant="caption" color="text-muted" className="py-1">
              {formatPeriodRange(period)}
            </Typography>
          )}
        </View>
      </View>
    </FontScaleLimit>
  );
}
