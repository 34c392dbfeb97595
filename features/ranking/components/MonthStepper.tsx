import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shiftMonth } from '@/domain/time/calendar';
import { PeriodStepper } from '@/shared/components/ui/PeriodStepper';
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
      title={formatDate(`${month}-01`, { year: 'numeric', month: 'long' })}
      caption={isFinal ? t('ranking.finalStandings') : undefined}
      previous={{
        label: t('history.previous.month'),
        onPress: () => onSelect(shiftMonth(month, -1)),
      }}
      next={{
        label: t('history.next.month'),
        isDisabled: !isFinal,
        onPress: () => onSelect(shiftMonth(month, 1)),
      }}
    />
  );
}
