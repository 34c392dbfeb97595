import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { POINT_PACKS } from '@/domain/money/packs';
import { Card } from '@/shared/components/ui/Card';
import { SkeletonRow } from '@/shared/components/ui/RowsSkeleton';
import { Skeleton } from '@/shared/components/ui/Skeleton';
import type { Billing } from '@/shared/services/billing/billing';
import { PackCard } from './PackCard';
import { PacksUnavailableCard } from './PacksUnavailableCard';
import { shopKeys } from './queryKeys';
import { useBuyPack } from './useBuyPack';
import { usePurchaseRecovery } from './usePurchaseRecovery';

/** The packs that the store sells, at the store's prices. */
export function PackList({ billing }: { billing: Billing }): ReactNode {
  const products = useQuery({ queryKey: shopKeys.products, queryFn: () => billing.listProducts() });
  const { busyProductId, startPurchase } = useBuyPack(billing);
  const unfinishedPurchases = usePurchaseRecovery().data?.unfinishedPurchases ?? [];
  const offers = POINT_PACKS.flatMap((pack) => {
    const product = products.data?.find(({ productId }) => productId === pack.productId);
    return product ? { pack, price: product.price } : [];
  });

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
      busyProductId={busyProductId}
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
