import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { MIN_PAYOUT_POINTS, PLATFORM_FEE_PERCENT } from '@/domain/money/payout';
import type { Wallet } from '@/domain/money/wallet';
import { BrandBackdrop } from '@/shared/components/brand/BrandBackdrop';
import { Card } from '@/shared/components/ui/Card';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { ProgressBar } from '@/shared/components/ui/ProgressBar';
import { Skeleton, SkeletonBlock } from '@/shared/components/ui/Skeleton';
import { Typography } from '@/shared/components/ui/Typography';
import { formatNumber } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useIsOnline } from '@/shared/network/connectivity';
import type { LiveResult } from '@/shared/query/useLiveQuery';
import { FeeBreakdown } from './FeeBreakdown';

/** The received balance, with its fee or its progress toward the minimum. `children` is the action. */
export function ReceivedBalanceCard({
  wallet,
  children,
}: PropsWithChildren<{ wallet: LiveResult<Wallet> }>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const balance = wallet.data?.receivedBalance;
  const hasMinimum = balance !== undefined && balance >= MIN_PAYOUT_POINTS;
  const label = hasMinimum ? t('earnings.readyBalance') : t('earnings.balance');
  const balanceText = balance === undefined ? '–' : formatNumber(balance);
  const unit = t('earnings.unit', { count: balance ?? 0 });

  function renderDetails(): ReactNode {
    if (balance === undefined) {
      return wallet.error || !isOnline ? <PayoutTerms /> : <DetailsSkeleton />;
    }
    return hasMinimum ? <FeeBreakdown points={balance} /> : <MinimumProgress balance={balance} />;
  }

  return (
    <Card>
      <View accessible aria-label={`${label}, ${balanceText} ${unit}`} className="px-5 py-[22px]">
        <BrandBackdrop />
        <Typography color="on-media">{label}</Typography>
        <View className="flex-row flex-wrap items-baseline gap-x-1.5">
          <Typography variant="display" color="on-media">
            {balanceText}
          </Typography>
          <Typography variant="heading" color="on-media">
            {unit}
          </Typography>
        </View>
      </View>
      <View className="gap-3 p-4">
        {renderDetails()}
        {children}
      </View>
    </Card>
  );
}

function MinimumProgress({ balance }: { balance: number }): ReactNode {
  const { t } = useTranslation();
  const remaining = t('earnings.remaining', { count: MIN_PAYOUT_POINTS - balance });
  return (
    <View className="gap-2">
      <PhraseText variant="strong">{remaining}</PhraseText>
      <ProgressBar fraction={balance / MIN_PAYOUT_POINTS} label={remaining} />
      <PayoutTerms />
    </View>
  );
}

function PayoutTerms(): ReactNode {
  const { t } = useTranslation();
  return (
    <PhraseText variant="caption">
      {t('earnings.terms', { minimum: MIN_PAYOUT_POINTS, percent: PLATFORM_FEE_PERCENT })}
    </PhraseText>
  );
}

function DetailsSkeleton(): ReactNode {
  return (
    <Skeleton className="gap-3 py-1">
      <SkeletonBlock className="h-4 w-3/5 rounded-full" />
      <SkeletonBlock className="h-3 rounded-full" />
      <SkeletonBlock className="h-3 w-4/5 rounded-full" />
    </Skeleton>
  );
}
