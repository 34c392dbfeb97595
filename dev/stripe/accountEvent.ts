import { randomUUID } from 'node:crypto';
import Stripe from 'stripe';

interface SignedEvent {
  body: string;
  headers: Record<string, string>;
}

/** Builds the webhook request that Stripe sends when a capability of an account changes. */
export function buildAccountEvent(accountId: string, secret: string, isLive = false): SignedEvent {
  const body = JSON.stringify({
    id: `evt_${randomUUID()}`,
    object: 'v2.core.event',
    type: 'v2.core.account[configuration.recipient].capability_status_updated',
    livemode: isLive,
    created: new Date().toISOString(),
    related_object: {
      id: accountId,
      type: 'v2.core.account',
      url: `/v2/core/accounts/${accountId}`,
    },
  });
  const signature = Stripe.webhooks.generateTestHeaderString({ payload: body, secret });
  return { body, headers: { 'content-type': 'application/json', 'stripe-signature': signature } };
}
