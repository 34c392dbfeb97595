import { WEB_FUNCTION_NAME } from '@/domain/web/webOrigin';
import { createSmtpMailer } from '@/functions/src/mail/smtpMailer';
import { createStripeProvider } from '@/functions/src/payouts/provider/stripeProvider';
import type { ServerServices } from '@/functions/src/runtime/services';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { FAKE_STORES } from '../billing/fakeStores';
import type { Endpoints } from '../endpoints';
import { createRecordingPushSenders, printSend } from '../push/recordingPushSenders';
import { getFunctionUrl, getStripeStandInConfiguration } from '../stripe/configuration';
import { DEV_ATTESTATION_GATEWAY } from './devAttestationGateway';
import { retryClosedTransactions } from './retryClosedTransactions';

/** Builds the server's services on a local stack, for the emulator, the seed and the tests. */
export function createDevServerServices({ projectId, ports }: Endpoints): ServerServices {
  // The Admin SDK takes these settings from the environment only.
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `127.0.0.1:${ports.auth}`;
  process.env.FIRESTORE_EMULATOR_HOST = `127.0.0.1:${ports.firestore}`;
  process.env.METADATA_SERVER_DETECTION = 'none';

  const app = initializeApp({ projectId, serviceAccountId: `dev@${projectId}.invalid` }, projectId);
  return {
    attestationGateway: DEV_ATTESTATION_GATEWAY,
    auth: getAuth(app),
    firestore: retryClosedTransactions(getFirestore(app)),
    getAppLinkConfiguration: () => ({
      appUrlPrefix: `http://localhost:${ports.app}/`,
      ios: { teamId: 'DEVTEAM000', bundleId: 'jp.ichizen.dev', appStoreId: '0000000000' },
      android: { packageName: 'jp.ichizen.dev', certificateFingerprints: ['00:11:22'] },
    }),
    getHashKey: () => 'dev',
    getNow: () => new Date(),
    getOperatorEmail: () => 'support@example.com',
    getOperatorName: () => 'Ichizen',
    getPayoutDelayDays: () => 0,
    getWebOrigin: () => getFunctionUrl({ projectId, ports }, WEB_FUNCTION_NAME),
    mailer: createSmtpMailer(() => ({
      fromAddress: 'no-reply@example.com',
      host: '127.0.0.1',
      port: ports.smtp,
    })),
    payoutProvider: createStripeProvider(() => getStripeStandInConfiguration({ projectId, ports })),
    pushSenders: createRecordingPushSenders(printSend),
    stores: FAKE_STORES,
  };
}
