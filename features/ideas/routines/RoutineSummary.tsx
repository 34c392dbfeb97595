import type { ReactNode } from 'react';
import type { Routine } from '@/domain/habits/routines';
import { formatDuration, joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { DeedSummary } from '../catalog/DeedSummary';

interface RoutineSummaryProps {
  routine: Routine;
  monthPostCount?: number;
}

export function RoutineSummary({ routine, monthPostCount = 0 }: RoutineSummaryProps): ReactNode {
  const { t } = useTranslation();
  const caption = joinDetails(
    formatDuration(routine.minutes),
    routine.audience === 'private' && t('privacy.audience.private.label'),
    monthPostCount > 0 && t('routines.monthCount', { count: monthPostCount }),
  );
  return (
    <DeedSummary
      category={routine.category}
      title={routine.text}
      caption={caption}
      maxLineCount={2}
    />
  );
}
