import { ApiError } from '@/domain/api/errors';
import type {
  JWSTransactionDecodedPayload,
  SignedDataVerifier,
} from '@apple/app-store-server-library';
import { z } from 'zod';
import type { AppStore, StoreTransaction } from './stores';

// `revocationPercentage` is in thousandths of a percent.
const FULL_REVOCATION = 100_000;

const transactionSchema = z.object({
  transactionId: z.string(),
  productId: z.string(),
  quantity: z.int().positive(),
  environment: z.string(),
  appAccountToken: z.string().toLowerCase().optional(),
  revocationDate: z.number().optional(),
  revocationPercentage: z.number().default(FULL_REVOCATION),
});

export interface AppStoreConfiguration {
  rootCertificates: Buffer[];
  bundleId: string;
  appAppleId: number;
  /** Whether Apple is asked, over OCSP, if a signing certificate is revoked. */
  hasOnlineChecks: boolean;
}

export function createAppStore(readConfiguration: () => AppStoreConfiguration): AppStore {
  return {
    verifyReceipt: (receipt) =>
      decodeSignedData(readConfiguration(), async (verifier) =>
        convertTransaction(await verifier.verifyAndDecodeTransaction(receipt)),
      ),

    parseRefundNotification: (signedPayload) =>
      decodeSignedData(readConfiguration(), async (verifier) => {
        const { notificationType, signedDate, data } =
          await verifier.verifyAndDecodeNotification(signedPayload);
        if (!data?.signedTransactionInfo || !signedDate) return null;

        const { storeTxId, refund } = convertTransaction(
          await verifier.verifyAndDecodeTransaction(data.signedTransactionInfo),
        );
        return notificationType === 'REFUND_REVERSED'
          ? { storeTxId, fraction: 0, decidedAt: new Date(signedDate) }
          : refund;
      }),
  };
}

/**
 * Runs `decode` for Production and then for Sandbox. The environment is never taken from the data,
 * because the library skips the signature check for its Xcode and LocalTesting environments.
 */
async function decodeSignedData<Result>(
  { rootCertificates, hasOnlineChecks, bundleId, appAppleId }: AppStoreConfiguration,
  decode: (verifier: SignedDataVerifier) => Promise<Result>,
): Promise<Result> {
  const { Environment, SignedDataVerifier, VerificationException, VerificationStatus } =
    await import('@apple/app-store-server-library');

  for (const environment of [Environment.PRODUCTION, Environment.SANDBOX]) {
    try {
      return await decode(
        new SignedDataVerifier(
          rootCertificates,
          hasOnlineChecks,
          environment,
          bundleId,
          appAppleId,
        ),
      );
    } catch (error) {
      if (!(error instanceof VerificationException)) throw error;
      if (error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) {
        throw new ApiError('provider-unavailable', "Apple's OCSP responder is unreachable");
      }
    }
  }
  throw new ApiError(
    'receipt-invalid',
    `the data is not signed by Apple for bundleId (${bundleId})`,
  );
}

function convertTransaction(payload: JWSTransactionDecodedPayload): StoreTransaction {
  const transaction = transactionSchema.parse(payload);
  const { transactionId: storeTxId, revocationDate, revocationPercentage } = transaction;
  const fraction = revocationPercentage / FULL_REVOCATION;
  return {
    storeTxId,
    productId: transaction.productId,
    quantity: transaction.quantity,
    accountToken: transaction.appAccountToken,
    state: 'paid',
    isTest: transaction.environment !== 'Production',
    refund: revocationDate ? { storeTxId, fraction, decidedAt: new Date(revocationDate) } : null,
  };
}
