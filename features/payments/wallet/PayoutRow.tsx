import type { ReactNode } from 'react';
import type { Payout } from '@/domain/money/payout';
import { IconTile } from '@/shared/components/ui/IconTile';
import { Tag } from '@/shared/components/ui/Tag';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { RecordRow } from './RecordRow';

export const PAYOUT_STATUS_STYLES = {
  requested: { icon: 'time', tone: 'points' },
  processing: { icon: 'paper-plane', tone: 'secondary' },
  paid: { icon: 'checkmark-circle', tone: 'success' },
  failed: { icon: 'alert-circle', tone: 'danger' },
  cancelled: { icon: 'close-circle', tone: 'danger' },
} as const;

export function getShownStatus({ status, isCancelled }: Payout): keyof typeof PAYOUT_STATUS_STYLES {
  return isCancelled ? 'cancelled' : status;
}

export function PayoutRow({ payout }: { payout: Payout }): ReactNode {
  const { t } = useTranslation();
  const { points, yenAmount, createdAt } = payout;
  const status = getShownStatus(payout);
  const { icon, tone } = PAYOUT_STATUS_STYLES[status];

  return (
    <RecordRow
      image={<IconTile icon={icon} tone={tone} size={40} />}
      title={t('wallet.yen', { yen: yenAmount })}
      detail={t(payout.status === 'failed' ? 'wallet.pointsReturned' : 'wallet.points', {
        count: points,
      })}
      createdAt={createdAt}
    >
      <Tag label={t(`wallet.statuses.${status}`)} tone={tone} />
    </RecordRow>
  );
}
