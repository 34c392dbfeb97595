import { FUNCTIONS_REGION } from '@/domain/api/contract';
import type { StripeConfiguration } from '@/functions/src/payouts/provider/stripeConfiguration';
import type { Endpoints } from '../endpoints';

export function getFunctionUrl({ projectId, ports }: Endpoints, functionName: string): string {
  return `http://127.0.0.1:${ports.functions}/${projectId}/${FUNCTIONS_REGION}/${functionName}`;
}

/** Points the real Stripe adapter at the stack's stand-in. */
export function getStripeStandInConfiguration(endpoints: Endpoints): StripeConfiguration {
  return {
    secretKey: 'sk_test_dev',
    webhookSecret: 'whsec_dev',
    returnUrl: getFunctionUrl(endpoints, 'servePayoutReturnPage'),
    requestsCardPayments: false,
    apiAddress: { protocol: 'http', host: '127.0.0.1', port: endpoints.ports.stripe },
  };
}
