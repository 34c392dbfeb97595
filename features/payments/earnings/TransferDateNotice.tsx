import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/shared/components/ui/Banner';
import { IconButton } from '@/shared/components/ui/IconButton';
import { translateError } from '@/shared/i18n/errorMessages';
import { formatDay } from '@/shared/i18n/format';
import { useNow } from '@/shared/time/useNow';

interface TransferDateNoticeProps {
  transferDate: UseQueryResult<string>;
  isUnderReview: boolean;
}

export function TransferDateNotice({
  transferDate,
  isUnderReview,
}: TransferDateNoticeProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { data: date, error, refetch } = transferDate;

  if (date) {
    const key = isUnderReview ? 'earnings.transferAfterReview' : 'earnings.transferDate';
    return (
      <Banner icon="calendar" tone="secondary" message={t(key, { date: formatDay(date, now) })} />
    );
  }
  if (!error) return <Banner icon="calendar" tone="secondary" message={t('ui.loading')} />;
  return (
    <Banner icon="alert-circle" tone="danger" message={translateError(error)}>
      <IconButton
        icon="refresh"
        color="danger"
        label={t('ui.retry')}
        onPress={() => void refetch()}
      />
    </Banner>
  );
}
