import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createAttestationGateway } from './attestation/attestationGateway';
import { readOperatorEmail, readOperatorName } from './legal/operatorConfiguration';
import { createSmtpMailer, readSmtpConfiguration } from './mail/smtpMailer';
import { readPayoutDelayDays } from './payouts/payoutDelay';
import { readStripeConfiguration } from './payouts/provider/stripeConfiguration';
import { createStripeProvider } from './payouts/provider/stripeProvider';
import { createProductionStores } from './purchases/stores/productionStores';
import { createApnsSender, readApnsConfiguration } from './push/apnsSender';
import { createFcmSender } from './push/fcmSender';
import { readHashKey } from './runtime/keyedHash';
import { readWebOrigin } from './runtime/readWebOrigin';
import type { ServerServices } from './runtime/services';
import { readAppLinkConfiguration } from './web/appLinkConfiguration';

export function createProductionServices(app: App): ServerServices {
  return {
    attestationGateway: createAttestationGateway(app),
    auth: getAuth(app),
    firestore: getFirestore(app),
    getAppLinkConfiguration: readAppLinkConfiguration,
    getHashKey: readHashKey,
    getNow: () => new Date(),
    getOperatorEmail: readOperatorEmail,
    getOperatorName: readOperatorName,
    getPayoutDelayDays: readPayoutDelayDays,
    getWebOrigin: readWebOrigin,
    mailer: createSmtpMailer(readSmtpConfiguration),
    payoutProvider: createStripeProvider(readStripeConfiguration),
    pushSenders: { ios: createApnsSender(readApnsConfiguration), android: createFcmSender(app) },
    stores: createProductionStores(),
  };
}
