import type { ReactNode } from 'react';
import { isPayoutPending, MIN_PAYOUT_POINTS } from '@/domain/money/payout';
import type { Wallet } from '@/domain/money/wallet';
import { VerifyEmailPrompt } from '@/features/auth/components/VerifyEmailPrompt';
import { useAccount } from '@/shared/account/account';
import { useCurrentUser } from '@/shared/account/currentUser';
import { Card } from '@/shared/components/ui/Card';
import { Page } from '@/shared/components/ui/Page';
import { PageBody } from '@/shared/components/ui/PageBody';
import { PageHeader } from '@/shared/components/ui/PageHeader';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useLiveQuery, type LiveResult } from '@/shared/query/useLiveQuery';
import { ConnectionBanner } from '../wallet/ConnectionBanner';
import { useWallet } from '../wallet/useWallet';
import { WalletRecordList } from '../wallet/WalletRecordList';
import { buildLatestPayoutQuery } from '../wallet/walletRepository';
import { CashOutButton } from './CashOutButton';
import { PayoutAccountCard } from './PayoutAccountCard';
import { PayoutBanner } from './PayoutBanner';
import { ReceivedBalanceCard } from './ReceivedBalanceCard';
import { usePayoutAccount } from './usePayoutAccount';

export function EarningsScreen(): ReactNode {
  const { t } = useTranslation();
  const { emailVerified } = useCurrentUser();
  const wallet = useWallet();
  return (
    <Page>
      <PageHeader title={t('earnings.title')} />
      {emailVerified ? (
        <VerifiedEarnings wallet={wallet} />
      ) : (
        <UnverifiedEarnings wallet={wallet} />
      )}
    </Page>
  );
}

function UnverifiedEarnings({ wallet }: { wallet: LiveResult<Wallet> }): ReactNode {
  const { t } = useTranslation();
  return (
    <PageBody>
      <ConnectionBanner subscriptions={[wallet]} offlineMessage={t('earnings.offline')} />
      <ReceivedBalanceCard wallet={wallet} />
      <Card className="p-4">
        <VerifyEmailPrompt reason="earnings" />
      </Card>
    </PageBody>
  );
}

function VerifiedEarnings({ wallet }: { wallet: LiveResult<Wallet> }): ReactNode {
  const { t } = useTranslation();
  const latestPayout = useLiveQuery(buildLatestPayoutQuery(useAccount()));
  const balance = wallet.data?.receivedBalance;
  const payout = latestPayout.data;

  const payoutAccount = usePayoutAccount(payout?.status === 'failed' ? payout.id : null);
  const isUnderReview = Boolean(wallet.data?.refundedPurchaseIds.length);
  const isLoaded = balance !== undefined && payout !== undefined;
  const canCashOut =
    isLoaded &&
    balance >= MIN_PAYOUT_POINTS &&
    payoutAccount.data?.status === 'enabled' &&
    !(payout && isPayoutPending(payout));

  return (
    <WalletRecordList listNames={['tipsReceived', 'payouts']}>
      <ConnectionBanner
        subscriptions={[wallet, payoutAccount, latestPayout]}
        offlineMessage={t('earnings.offline')}
      />
      {payout && <PayoutBanner payout={payout} isUnderReview={isUnderReview} />}
      <ReceivedBalanceCard wallet={wallet}>
        <CashOutButton
          balance={balance ?? 0}
          latestPayout={payout ?? null}
          isUnderReview={isUnderReview}
          isDisabled={!canCashOut}
        />
      </ReceivedBalanceCard>
      {payoutAccount.data !== undefined && <PayoutAccountCard payoutAccount={payoutAccount.data} />}
    </WalletRecordList>
  );
}
