import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '@/domain/api/errors';
import { POINT_PACKS } from '@/domain/money/packs';
import { useAccount } from '@/shared/account/account';
import { Card } from '@/shared/components/ui/Card';
import { SkeletonRow } from '@/shared/components/ui/RowsSkeleton';
import { Skeleton } from '@/shared/components/ui/Skeleton';
import { showToast } from '@/shared/components/ui/toastStore';
import { translateError } from '@/shared/i18n/errorMessages';
import type { Billing } from '@/shared/services/billing/billing';
import { PackCard } from './PackCard';
import { PacksUnavailableCard } from './PacksUnavailableCard';
import { buyPack } from './purchaseFlow';
import { shopKeys } from './queryKeys';
import { usePurchaseRecovery } from './usePurchaseRecovery';

/** The packs that the store sells, at the store's prices. */
export function PackList({ billing }: { billing: Billing }): ReactNode {
  const { t } = useTranslation();
  const { firebase, queryClient } = useAccount();
  const products = useQuery({ queryKey: shopKeys.products, queryFn: () => billing.listProducts() });
  const purchase = useMutation({
    mutationKey: shopKeys.purchase,
    mutationFn: (productId: string) => buyPack(firebase, billing, productId),
    onSuccess: ({ status, creditedPoints }) =>
      showToast(
        t(`shop.outcomes.${status}`, { count: creditedPoints }),
        status === 'credited' ? 'success' : 'info',
      ),
    onError: (error) =>
      showToast(error instanceof ApiError ? translateError(error) : t('shop.failed'), 'error'),
    // It stays pending until the recovery has listed what is unfinished.
    onSettled: () => queryClient.invalidateQueries({ queryKey: shopKeys.recovery }),
  });
  const unfinishedPurchases = usePurchaseRecovery().data?.unfinishedPurchases ?? [];
  const offers = POINT_PACKS.flatMap((pack) => {
    const product = products.data?.find(({ productId }) => productId === pack.productId);
    return product ? { pack, price: product.price } : [];
  });

  function startPurchase(productId: string): void {
    // A second tap can precede the render that disables the packs.
    if (queryClient.isMutating({ mutationKey: shopKeys.purchase }) === 0)
      purchase.mutate(productId);
  }

  if (offers.length === 0) {
    return products.isFetching ? (
      <PacksSkeleton />
    ) : (
      <PacksUnavailableCard onRetry={() => void products.refetch()} />
    );
  }
  return offers.map(({ pack, price }) => (
    <PackCard
      key={pack.productId}
      pack={pack}
      price={price}
      busyProductId={purchase.isPending ? purchase.variables : null}
      isUnfinished={unfinishedPurchases.some(({ productId }) => productId === pack.productId)}
      onPress={() => startPurchase(pack.productId)}
    />
  ));
}

function PacksSkeleton(): ReactNode {
  return (
    <Skeleton className="gap-3">
      {POINT_PACKS.map(({ productId }) => (
        <Card key={productId} className="py-1.5">
          <SkeletonRow />
        </Card>
      ))}
    </Skeleton>
  );
}
