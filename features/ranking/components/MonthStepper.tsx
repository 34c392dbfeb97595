import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shiftMonth } from '@/domain/time/calendar';
import { PeriodStepper } from '@/shared/components/ui/PeriodStepper';
import { Tag } from '@/shared/components/ui/Tag';
import { Typography } from '@/shared/components/ui/Typography';
import { formatDate } from '@/shared/i18n/format';

interface MonthStepperProps {
  /** `YYYY-MM`. */
  month: string;
  isFinal: boolean;
  onSelect: (month: string) => void;
}

export function MonthStepper({ month, isFinal, onSelect }: MonthStepperProps): ReactNode {
  const { t } = useTranslation();
  return (
    <PeriodStepper
      unit="month"
      hasPrevious
      hasNext={isFinal}
      onStep={(offset) => onSelect(shiftMonth(month, offset))}
    >
      <Typography role="heading" variant="strong">
        {formatDate(`${month}-01`, { year: 'numeric', month: 'long' })}
      </Typography>
      {isFinal && <Tag tone="points" label={t('ranking.finalStandings')} />}
    </PeriodStepper>
  );
}
