import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasUnconfirmedPurchase } from '@/features/payments/shop/purchaseFlow';
import { usePurchaseRecovery } from '@/features/payments/shop/usePurchaseRecovery';
import { Banner } from '@/shared/components/ui/Banner';

/** Its recovery also tells the server of a pending purchase, which then rejects the deletion. */
export function UnfinishedPurchaseWarning(): ReactNode {
  const { t } = useTranslation();
  const { data: recovery } = usePurchaseRecovery();
  if (!recovery?.unfinishedPurchases.length) return null;

  const message = hasUnconfirmedPurchase(recovery)
    ? t('accountDeletion.unconfirmedPurchase')
    : t('errors.purchase-pending');
  return <Banner icon="warning" message={message} />;
}
