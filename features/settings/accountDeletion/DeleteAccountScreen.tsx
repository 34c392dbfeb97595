import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWallet } from '@/features/payments/wallet/useWallet';
import { ErrorView } from '@/shared/components/ui/ErrorView';
import { Page } from '@/shared/components/ui/Page';
import { PageBody } from '@/shared/components/ui/PageBody';
import { PageHeader } from '@/shared/components/ui/PageHeader';
import { RowsSkeleton } from '@/shared/components/ui/RowsSkeleton';
import { useIsOnline } from '@/shared/network/connectivity';
import { DeleteAccountButton } from './DeleteAccountButton';
import { DeletionConsequences } from './DeletionConsequences';
import { UnfinishedPurchaseWarning } from './UnfinishedPurchaseWarning';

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
