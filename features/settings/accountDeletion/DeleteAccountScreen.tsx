import type { ReactNode } from 'react';
import { isPayoutPending } from '@/domain/money/payout';
import { hasUnconfirmedPurchase } from '@/features/payments/shop/purchaseFlow';
import { usePurchaseRecovery } from '@/features/payments/shop/usePurchaseRecovery';
import { useWallet } from '@/features/payments/wallet/useWallet';
import { buildLatestPayoutQuery } from '@/features/payments/wallet/walletRepository';
import { useAccount } from '@/shared/account/account';
import { useCurrentUser } from '@/shared/account/currentUser';
import { Banner } from '@/shared/components/ui/Banner';
import { Button } from '@/shared/components/ui/Button';
import { Dialog } from '@/shared/components/ui/Dialog';
import { ErrorView } from '@/shared/components/ui/ErrorView';
import { Page } from '@/shared/components/ui/Page';
import { PageBody } from '@/shared/components/ui/PageBody';
import { PageHeader } from '@/shared/components/ui/PageHeader';
import { RowsSkeleton } from '@/shared/components/ui/RowsSkeleton';
import { useOverlay } from '@/shared/components/ui/useOverlay';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useIsOnline } from '@/shared/network/connectivity';
import { useLiveQuery } from '@/shared/query/useLiveQuery';
import { DeletionConsequences } from './DeletionConsequences';
import { useDeleteAccount } from './useDeleteAccount';

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page>
      <PageHeader title={t('accountDeletion.title')} />
      <DeleteAccountBody />
    </Page>
  );
}

/** Offers the deletion only once it can show the balances that it forfeits. */
function DeleteAccountBody(): ReactNode {
  const { data: wallet, error, retry } = useWallet();
  const isOnline = useIsOnline();

  if (wallet) {
    return (
      <PageBody footer={<DeleteAccountButton />}>
        <UnfinishedPurchaseWarning />
        <PendingPayoutWarning />
        <DeletionConsequences wallet={wallet} />
      </PageBody>
    );
  }
  if (!error && isOnline) return <RowsSkeleton />;
  return (
    <PageBody>
      <ErrorView error={error} onRetry={retry} />
    </PageBody>
  );
}

/** Its recovery also tells the server of a pending purchase, which then rejects the deletion. */
function UnfinishedPurchaseWarning(): ReactNode {
  const { t } = useTranslation();
  const { data: recovery } = usePurchaseRecovery();
  if (!recovery?.unfinishedPurchases.length) return null;

  const message = hasUnconfirmedPurchase(recovery)
    ? t('accountDeletion.unconfirmedPurchase')
    : t('errors.purchase-pending');
  return <Banner icon="warning" message={message} />;
}

function PendingPayoutWarning(): ReactNode {
  const { t } = useTranslation();
  const isSuspended = useCurrentUser().status === 'suspended';
  const { data: payout } = useLiveQuery(buildLatestPayoutQuery(useAccount()));
  if (!payout || !isPayoutPending(payout)) return null;

  const message = isSuspended
    ? t('accountDeletion.cancelledPayout', { points: payout.points })
    : t('accountDeletion.pendingPayout');
  return <Banner icon="warning" message={message} />;
}

function DeleteAccountButton(): ReactNode {
  const { t } = useTranslation();
  const deletion = useDeleteAccount();
  const dialog = useOverlay();

  function openDialog(): void {
    deletion.reset();
    dialog.open();
  }

  return (
    <>
      <Button
        label={t('accountDeletion.start')}
        variant="danger"
        icon="trash"
        isBusy={deletion.isPending}
        onPress={openDialog}
      />
      <Dialog
        {...dialog.props}
        title={t('accountDeletion.confirmTitle')}
        message={t('accountDeletion.confirmMessage')}
        confirmLabel={t('accountDeletion.confirm')}
        isDestructive
        isBusy={deletion.isPending || deletion.isSuccess}
        error={deletion.error}
        onConfirm={deletion.mutate}
      />
    </>
  );
}
