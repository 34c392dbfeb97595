import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/shared/components/ui/Banner';
import { IconButton } from '@/shared/components/ui/IconButton';
import { hasUnconfirmedPurchase } from './purchaseFlow';
import { usePurchaseRecovery } from './usePurchaseRecovery';

export function UnfinishedPurchaseBanner(): ReactNode {
  const { t } = useTranslation();
  const { data: recovery, refetch } = usePurchaseRecovery();
  if (!recovery?.unfinishedPurchases.length) return null;

  return (
    <Banner
      icon="time"
      message={t(hasUnconfirmedPurchase(recovery) ? 'shop.unconfirmed' : 'shop.pending')}
    >
      <IconButton
        icon="refresh"
        color="points"
        label={t('ui.retry')}
        onPress={() => void refetch()}
      />
    </Banner>
  );
}
