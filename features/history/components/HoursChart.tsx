import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { MonthTotals } from '@/domain/history/activityTotals';
import { FontScaleLimit } from '@/shared/components/ui/FontScaleLimit';
import { Typography } from '@/shared/components/ui/Typography';
import { formatDate, formatDuration } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { buildAxisLabels } from '../services/periodLabels';
import { formatBarHours } from '../services/totalsLabels';

const MAX_BAR_HEIGHT = 84;
const MIN_BAR_HEIGHT = 3;
// With more bars, a bar has no room for its own month and hours.
const MAX_LABELLED_BAR_COUNT = 13;

/** Hours by month, with the confirmed share in green. Screen readers read it as a list. */
export function HoursChart({ months }: { months: MonthTotals[] }): ReactNode {
  const { t } = useTranslation();
  const maxMinutes = Math.max(1, ...months.map(({ minutes }) => minutes));
  const isDense = months.length > MAX_LABELLED_BAR_COUNT;

  function renderBar({ month, minutes, confirmedMinutes }: MonthTotals): ReactNode {
    const name = formatDate(`${month}-01`, { year: 'numeric', month: 'long' });
    return (
      <View
        key={month}
        accessible
        aria-label={`${name}, ${formatDuration(minutes)}`}
        className="flex-1 items-center justify-end gap-0.5"
      >
        {!isDense && (
          <Typography variant="tiny" color="text-muted">
            {formatBarHours(minutes)}
          </Typography>
        )}
        <View
          className={`w-[78%] max-w-12 justify-end overflow-hidden rounded-t-md ${minutes > 0 ? 'bg-petal' : 'bg-surface-muted'}`}
          style={{ height: Math.max(MIN_BAR_HEIGHT, (minutes / maxMinutes) * MAX_BAR_HEIGHT) }}
        >
          {confirmedMinutes > 0 && <View className="h-px bg-surface" />}
          <View
            className="bg-success"
            style={{ height: (confirmedMinutes / maxMinutes) * MAX_BAR_HEIGHT }}
          />
        </View>
      </View>
    );
  }

  return (
    <View className="gap-1 px-3 pb-3">
      <FontScaleLimit value={1}>
        <View className="flex-row">{months.map(renderBar)}</View>
        <View aria-hidden className="flex-row">
          {buildAxisLabels(months, isDense ? 'year' : 'narrow').map(
            ({ label, barCount }, index) => (
              <Typography
                key={index}
                variant="tiny"
                color="text-muted"
                className="text-center tracking-[-0.6px]"
                style={{ flex: barCount }}
              >
                {label}
              </Typography>
            ),
          )}
        </View>
      </FontScaleLimit>
      <View aria-hidden className="flex-row flex-wrap justify-center gap-x-4 pt-1">
        <LegendItem swatchClass="bg-petal" label={t('history.hoursByMonth')} />
        {months.some(({ confirmedMinutes }) => confirmedMinutes > 0) && (
          <LegendItem swatchClass="bg-success" label={t('history.confirmedTime')} />
        )}
      </View>
    </View>
  );
}

function LegendItem({ swatchClass, label }: { swatchClass: string; label: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className={`h-2 w-2 rounded-full ${swatchClass}`} />
      <Typography variant="tiny" color="text-muted">
        {label}
      </Typography>
    </View>
  );
}
