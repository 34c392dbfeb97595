import type Stripe from 'stripe';
import { z } from 'zod';
import { readProviderConfiguration } from '../../runtime/providerConfiguration';

export const STRIPE_SECRETS = ['STRIPE_SECRET_KEY', 'STRIPE_WEBHOOK_SECRET'];

const environmentSchema = z.object({
  STRIPE_SECRET_KEY: z.string().regex(/^[sr]k_(live|test)_/),
  STRIPE_WEBHOOK_SECRET: z.string().startsWith('whsec_'),
  STRIPE_RETURN_URL: z.url({ protocol: /^https$/ }),
  STRIPE_REQUEST_CARD_PAYMENTS: z.stringbool().default(false),
});

export interface StripeConfiguration {
  secretKey: string;
  webhookSecret: string;
  returnUrl: string;
  /** Stripe grants transfers to some platforms' accounts only together with card payments. */
  requestsCardPayments: boolean;
  /** Defaults to Stripe's own API. */
  apiAddress?: Pick<Stripe.StripeConfig, 'host' | 'port' | 'protocol'>;
}

export function readStripeConfiguration(): StripeConfiguration {
  const environment = readProviderConfiguration(environmentSchema);
  return {
    secretKey: environment.STRIPE_SECRET_KEY,
    webhookSecret: environment.STRIPE_WEBHOOK_SECRET,
    returnUrl: environment.STRIPE_RETURN_URL,
    requestsCardPayments: environment.STRIPE_REQUEST_CARD_PAYMENTS,
  };
}
