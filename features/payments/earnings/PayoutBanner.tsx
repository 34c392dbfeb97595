import { differenceInHours } from 'date-fns/differenceInHours';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Payout } from '@/domain/money/payout';
import { Banner } from '@/shared/components/ui/Banner';
import { useNow } from '@/shared/time/useNow';
import { PAYOUT_STATUS_STYLES } from '../wallet/PayoutRow';

const PAID_BANNER_HOURS = 24;

/** Explains the newest payout. A paid one shows for PAID_BANNER_HOURS after its request. */
export function PayoutBanner({ payout }: { payout: Payout }): ReactNode {
  const { t } = useTranslation();
  const { status, yenAmount, attemptCount, createdAt } = payout;
  const ageHours = differenceInHours(useNow(), createdAt);
  if (status === 'paid' && ageHours >= PAID_BANNER_HOURS) return null;

  const messages = {
    requested: attemptCount > 0 ? t('earnings.payoutDelayed') : t('earnings.payoutPending'),
    processing: t('earnings.payoutPending'),
    paid: t('earnings.confirmNotice'),
    failed: t('earnings.payoutFailed'),
  };
  return (
    <Banner
      {...PAYOUT_STATUS_STYLES[status]}
      title={t(`earnings.payoutTitles.${status}`, { yen: yenAmount })}
      message={messages[status]}
    />
  );
}
