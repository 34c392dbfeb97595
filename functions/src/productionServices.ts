import { webOriginSchema } from '@/domain/web/webOrigin';
import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { createAttestationGateway } from './attestation/attestationGateway';
import { createSmtpMailer, readSmtpConfiguration } from './mail/smtpMailer';
import { readPayoutDelayDays } from './payouts/payoutDelay';
import { readStripeConfiguration } from './payouts/provider/stripeConfiguration';
import { createStripeProvider } from './payouts/provider/stripeProvider';
import { createProductionStores } from './purchases/stores/productionStores';
import { createApnsSender, readApnsConfiguration } from './push/apnsSender';
import { createFcmSender } from './push/fcmSender';
import { HASH_KEY_SECRET } from './runtime/keyedHash';
import { readVariable } from './runtime/providerConfiguration';
import type { ServerServices } from './runtime/services';
import { readAppLinkConfiguration } from './web/appLinkConfiguration';

export function createProductionServices(app: App): ServerServices {
  return {
    attestationGateway: createAttestationGateway(app),
    auth: getAuth(app),
    firestore: getFirestore(app),
    getAppLinkConfiguration: readAppLinkConfiguration,
    getHashKey: () => readVariable(HASH_KEY_SECRET, z.string().min(32)),
    getNow: () => new Date(),
    // A valid address has no character that HTML would need escaped.
    getOperatorEmail: () => readVariable('OPERATOR_EMAIL', z.email()),
    getOperatorName: () => readVariable('OPERATOR_NAME', z.string().min(1)),
    getPayoutDelayDays: readPayoutDelayDays,
    getWebOrigin: () => readVariable('WEB_ORIGIN', webOriginSchema),
    mailer: createSmtpMailer(readSmtpConfiguration),
    payoutProvider: createStripeProvider(readStripeConfiguration),
    pushSenders: { ios: createApnsSender(readApnsConfiguration), android: createFcmSender(app) },
    stores: createProductionStores(),
  };
}
