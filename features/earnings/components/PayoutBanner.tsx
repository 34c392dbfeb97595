import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Payout } from '@/domain/money/payout';
import { PAYOUT_STATUS_STYLES } from '@/features/wallet/components/PayoutRow';
import { Banner } from '@/shared/components/ui/Banner';

/** Explains the newest payout, unless it is paid. */
export function PayoutBanner({ payout }: { payout: Payout }): ReactNode {
  const { t } = useTranslation();
  const { status, yenAmount, attemptCount } = payout;
  if (status === 'paid') return null;

  const isDelayed = status === 'requested' && attemptCount > 0;
  const pendingMessage = isDelayed ? t('earnings.payoutDelayed') : t('earnings.payoutPending');
  return (
    <Banner
      {...PAYOUT_STATUS_STYLES[status]}
      title={t(`earnings.payoutTitles.${status}`, { yen: yenAmount })}
      message={status === 'failed' ? t('earnings.payoutFailed') : pendingMessage}
    />
  );
}
