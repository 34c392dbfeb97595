import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HoursChart } from '@/features/history/components/HoursChart';
import { EmptySummary } from '@/features/history/export/SummaryPlaceholder';
import { formatShortRange } from '@/features/history/services/periodLabels';
import { Scene } from '@/shared/components/illustrations/Scene';
import { Card } from '@/shared/components/ui/Card';
import { FigureRow } from '@/shared/components/ui/FigureRow';
import { Typography } from '@/shared/components/ui/Typography';
import { useCategoryColors } from '@/shared/theme/useCategoryColors';
import { useIsNarrow } from '@/shared/theme/useIsNarrow';
import { formatHostTotals, formatQuantities, type HostReport } from './hostReport';

export function HostReportSummary({ report }: { report: HostReport }): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const { rows, months, range } = report;
  const onlyEvent = rows.length === 1 ? rows[0]?.event : undefined;
  const category = onlyEvent?.category ?? 'community';
  const { background, foreground } = useCategoryColors(category);
  const quantities = formatQuantities(rows);
  if (rows.length === 0) return <EmptySummary message={t('hostReport.emptyMessage')} />;

  return (
    <Card>
      <View
        className="flex-row items-center gap-2 py-2.5 pl-4 pr-2"
        style={{ backgroundColor: background }}
      >
        <View className="flex-1 gap-0.5">
          <Typography variant="heading">
            {onlyEvent?.title ?? t('hostReport.documentTitle')}
          </Typography>
          <Typography variant="caption">{formatShortRange(range)}</Typography>
          {quantities !== '' && (
            <Typography variant="label" color={foreground}>
              {quantities}
            </Typography>
          )}
        </View>
        <Scene name={category} width={isNarrow ? 92 : 116} />
      </View>
      <FigureRow figures={formatHostTotals(report)} />
      {months.length > 1 && <HoursChart months={months} />}
    </Card>
  );
}
