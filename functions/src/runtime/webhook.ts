import type { HttpsOptions, Request } from 'firebase-functions/https';
import { defineHttpEndpoint } from './httpEndpoint';
import type { ServerServices } from './services';

interface WebhookSpecification {
  name: string;
  options?: Pick<HttpsOptions, 'secrets'>;
  /** Must verify the sender's signature, and be idempotent: events repeat and arrive unordered. */
  handle: (services: ServerServices, request: Request) => Promise<void>;
}

/** Defines a provider's endpoint. It returns 400 to a rejected event, and 5xx to ask for a retry. */
export function defineWebhook({
  handle,
  ...specification
}: WebhookSpecification): ReturnType<typeof defineHttpEndpoint> {
  return defineHttpEndpoint({
    ...specification,
    handle: async (services, request, response) => {
      await handle(services, request);
      response.sendStatus(200);
    },
  });
}
