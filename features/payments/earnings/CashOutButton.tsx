import type { UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Payout } from '@/domain/money/payout';
import { Banner } from '@/shared/components/ui/Banner';
import { Button } from '@/shared/components/ui/Button';
import { Footnote } from '@/shared/components/ui/Footnote';
import { IconButton } from '@/shared/components/ui/IconButton';
import { InlineError } from '@/shared/components/ui/InlineError';
import { Sheet } from '@/shared/components/ui/Sheet';
import { useOverlay } from '@/shared/components/ui/useOverlay';
import { translateError } from '@/shared/i18n/errorMessages';
import { formatDay } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNow } from '@/shared/time/useNow';
import { FeeBreakdown } from './FeeBreakdown';
import { useRequestPayout } from './useRequestPayout';
import { useTransferDate } from './useTransferDate';

interface CashOutButtonProps {
  balance: number;
  latestPayout: Payout | null;
  isUnderReview: boolean;
  isDisabled: boolean;
}

/** "Request cash-out", with the sheet that shows the fee and the date, and asks for confirmation. */
export function CashOutButton({
  balance,
  latestPayout,
  isUnderReview,
  isDisabled,
}: CashOutButtonProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useOverlay();
  // Fixed when the sheet opens: a retry reuses the id, and a new tip does not change the points.
  const [request, setRequest] = useState({ id: '', points: 0 });

  const { mutate, reset, error, isPending } = useRequestPayout(request, latestPayout);
  const transferDate = useTransferDate(!isDisabled);

  function openSheet(): void {
    reset();
    if (transferDate.isError) void transferDate.refetch();
    setRequest({ id: randomUUID(), points: balance });
    sheet.open();
  }

  return (
    <>
      <Button
        label={t('earnings.request')}
        isDisabled={isDisabled}
        isBusy={isPending}
        onPress={openSheet}
      />
      <Sheet
        {...sheet.props}
        title={t('earnings.confirmTitle', { count: request.points })}
        isBusy={isPending}
      >
        <View className="rounded-card bg-canvas p-4">
          <FeeBreakdown points={request.points} />
        </View>
        <TransferDateNotice transferDate={transferDate} isUnderReview={isUnderReview} />
        <Footnote>{t('earnings.confirmNotice')}</Footnote>
        <InlineError error={error} />
        <Button
          label={t('earnings.confirm')}
          isBusy={isPending}
          isDisabled={!transferDate.data}
          onPress={() => mutate(undefined, { onSuccess: sheet.close })}
        />
        <Button
          label={t('ui.cancel')}
          variant="neutral"
          isDisabled={isPending}
          onPress={sheet.close}
        />
      </Sheet>
    </>
  );
}

interface TransferDateNoticeProps {
  transferDate: UseQueryResult<string>;
  isUnderReview: boolean;
}

function TransferDateNotice({ transferDate, isUnderReview }: TransferDateNoticeProps): ReactNode {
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
