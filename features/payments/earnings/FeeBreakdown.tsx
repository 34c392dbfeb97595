import type { ReactNode } from 'react';
import { calculateFeeYen, calculatePayoutYen, PLATFORM_FEE_PERCENT } from '@/domain/money/payout';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { AmountBreakdown } from '../wallet/AmountBreakdown';

export function FeeBreakdown({ points }: { points: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <AmountBreakdown
      gross={{
        label: t('wallet.points', { count: points }),
        value: t('wallet.yen', { yen: points }),
      }}
      deduction={{
        label: t('earnings.fee', { percent: PLATFORM_FEE_PERCENT }),
        value: t('wallet.yen', { yen: calculateFeeYen(points) }),
      }}
      net={{
        label: t('earnings.total'),
        value: t('wallet.yen', { yen: calculatePayoutYen(points) }),
      }}
    />
  );
}
