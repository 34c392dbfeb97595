import type { ReactNode } from 'react';
import { FigureRow, FigureRowSkeleton } from '@/shared/components/ui/FigureRow';
import { Skeleton } from '@/shared/components/ui/Skeleton';
import { formatNumber, formatTotalTime } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import type { AreaFigures } from '../services/areaRepository';

/** `figures` is `undefined` while it loads. */
export function AreaFigureRow({ figures }: { figures: AreaFigures | undefined }): ReactNode {
  const { t } = useTranslation();
  if (!figures) {
    return (
      <Skeleton>
        <FigureRowSkeleton figureCount={2} />
      </Skeleton>
    );
  }
  return (
    <FigureRow
      figures={[
        { label: t('history.timeGiven'), value: formatTotalTime(figures.minutes) },
        { label: t('history.activities'), value: formatNumber(figures.postCount) },
      ]}
    />
  );
}
