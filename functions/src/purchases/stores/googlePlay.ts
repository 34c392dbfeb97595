import { ApiError } from '@/domain/api/errors';
import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import { z } from 'zod';
import type { GooglePlay, StoreRefund, StoreTransaction } from './stores';

const STATES = { PURCHASED: 'paid', PENDING: 'pending', CANCELLED: 'cancelled' } as const;

const lineItemSchema = z.object({
  productId: z.string(),
  productOfferDetails: z.object({
    // listRefunds misses a partial refund of a larger quantity. Google refunds what is rejected here.
    quantity: z.literal(1).default(1),
    refundableQuantity: z.int().optional(),
  }),
});

const purchaseSchema = z.object({
  productLineItem: z.tuple([lineItemSchema]),
  purchaseStateContext: z.object({ purchaseState: z.enum(['PURCHASED', 'PENDING', 'CANCELLED']) }),
  obfuscatedExternalAccountId: z.string().optional(),
  testPurchaseContext: z.object({}).optional(),
});

const voidedPurchaseSchema = z.object({
  purchaseToken: z.string(),
  voidedTimeMillis: z.coerce.number(),
});

const unknownTokenErrorSchema = z.object({ status: z.literal([400, 404, 410]) });

export interface GooglePlayConnection {
  packageName: string;
  purchases: androidpublisher_v3.Resource$Purchases;
}

export function createGooglePlay(connect: () => Promise<GooglePlayConnection>): GooglePlay {
  return {
    async verifyReceipt(token) {
      const { packageName, purchases } = await connect();
      // Unlike products.get, this needs no product id from the client, and always returns one.
      const { data } = await purchases.productsv2
        .getproductpurchasev2({ packageName, token })
        .catch((error: unknown) => {
          const isUnknownToken = unknownTokenErrorSchema.safeParse(error).success;
          const code = isUnknownToken ? 'receipt-invalid' : 'provider-unavailable';
          throw new ApiError(code, `the Google Play request failed: ${String(error)}`);
        });
      return convertPurchase(token, data);
    },

    async consumePurchase({ productId, storeTxId }) {
      const { packageName, purchases } = await connect();
      await purchases.products.consume({ packageName, productId, token: storeTxId });
    },

    async listRefunds() {
      const { packageName, purchases } = await connect();
      const refunds: StoreRefund[] = [];
      let pageToken: string | undefined;
      do {
        const { data } = await purchases.voidedpurchases.list({ packageName, token: pageToken });
        refunds.push(...(data.voidedPurchases ?? []).map(convertVoidedPurchase));
        pageToken = data.tokenPagination?.nextPageToken ?? undefined;
      } while (pageToken);
      return refunds;
    },
  };
}

function convertPurchase(
  token: string,
  data: androidpublisher_v3.Schema$ProductPurchaseV2,
): StoreTransaction {
  const { data: purchase, error } = purchaseSchema.safeParse(data);
  if (error) throw new ApiError('receipt-invalid', `the purchase is unsupported: ${error.message}`);

  const [{ productId, productOfferDetails }] = purchase.productLineItem;
  const isRefunded =
    purchase.purchaseStateContext.purchaseState === 'PURCHASED' &&
    productOfferDetails.refundableQuantity === 0;
  return {
    storeTxId: token,
    productId,
    quantity: productOfferDetails.quantity,
    accountToken: purchase.obfuscatedExternalAccountId,
    state: isRefunded ? 'cancelled' : STATES[purchase.purchaseStateContext.purchaseState],
    isTest: purchase.testPurchaseContext !== undefined,
    refund: null,
  };
}

function convertVoidedPurchase(data: androidpublisher_v3.Schema$VoidedPurchase): StoreRefund {
  const { purchaseToken, voidedTimeMillis } = voidedPurchaseSchema.parse(data);
  return { storeTxId: purchaseToken, fraction: 1, decidedAt: new Date(voidedTimeMillis) };
}
