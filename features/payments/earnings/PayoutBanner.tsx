import { differenceInHours } from 'date-fns/differenceInHours';
import type { ReactNode } from 'react';
import type { Payout } from '@/domain/money/payout';
import { getJstDate } from '@/domain/time/calendar';
import { Banner } from '@/shared/components/ui/Banner';
import { formatDay } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNow } from '@/shared/time/useNow';
import { getShownStatus, PAYOUT_STATUS_STYLES } from '../wallet/PayoutRow';

const PAID_BANNER_HOURS = 24;

interface PayoutBannerProps {
  payout: Payout;
  isUnderReview: boolean;
}

/** Explains the newest payout. A paid one shows for PAID_BANNER_HOURS. */
export function PayoutBanner({ payout, isUnderReview }: PayoutBannerProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { yenAmount, attemptCount, nextAttemptAt, paidAt, createdAt } = payout;
  const status = getShownStatus(payout);
  if (status === 'paid' && differenceInHours(now, paidAt ?? createdAt) >= PAID_BANNER_HOURS)
    return null;

  function describeWait(): string {
    if (isUnderReview || !nextAttemptAt) return t('earnings.payoutUnderReview');
    if (attemptCount > 0) return t('earnings.payoutDelayed');
    return t('earnings.payoutScheduled', { date: formatDay(getJstDate(nextAttemptAt), now) });
  }

  const messages = {
    requested: describeWait(),
    processing: t('earnings.payoutPending'),
    paid: t('earnings.confirmNotice'),
    failed: t('earnings.payoutFailed'),
    cancelled: t('earnings.payoutCancelled'),
  };
  return (
    <Banner
      {...PAYOUT_STATUS_STYLES[status]}
      title={t(`earnings.payoutTitles.${status}`, { yen: yenAmount })}
      message={messages[status]}
    />
  );
}
