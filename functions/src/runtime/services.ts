import type { BaseAuth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { AttestationGateway } from '../attestation/attestationGateway';
import type { Mailer } from '../mail/mailer';
import type { PayoutProvider } from '../payouts/provider/payoutProvider';
import type { Stores } from '../purchases/stores/stores';
import type { PushSenders } from '../push/pushSender';
import type { AppLinkConfiguration } from '../web/appLinkConfiguration';

/** Everything outside the process that a handler uses. An entry point hands these in. */
export interface ServerServices {
  attestationGateway: AttestationGateway;
  auth: BaseAuth;
  firestore: Firestore;
  getAppLinkConfiguration: () => AppLinkConfiguration;
  getHashKey: () => string;
  getNow: () => Date;
  getOperatorEmail: () => string;
  getOperatorName: () => string;
  getPayoutDelayDays: () => number;
  /** The start of every shared link, without a trailing slash. */
  getWebOrigin: () => string;
  mailer: Mailer;
  payoutProvider: PayoutProvider;
  pushSenders: PushSenders;
  stores: Stores;
}
