import type { HttpsOptions, Request } from 'firebase-functions/https';
import { warn } from 'firebase-functions/logger';
import { ApiError } from '@/domain/api/errors';
import { defineHttpEndpoint } from './httpEndpoint';
import type { ServerServices } from './services';

interface WebhookSpecification {
  name: string;
  options?: Pick<HttpsOptions, 'secrets'>;
  /** Must verify the sender's signature, and be idempotent: events repeat and arrive unordered. */
  handle: (services: ServerServices, request: Request) => Promise<void>;
}

/** Defines a provider's endpoint. It answers 400 to a refused event, and 5xx to ask for a retry. */
export function defineWebhook({
  handle,
  ...specification
}: WebhookSpecification): ReturnType<typeof defineHttpEndpoint> {
  return defineHttpEndpoint({
    ...specification,
    handle: async (services, request, response) => {
      try {
        await handle(services, request);
        response.sendStatus(200);
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        warn(`${specification.name} refused an event: ${error.message}`);
        response.sendStatus(error.code === 'provider-unavailable' ? 503 : 400);
      }
    },
  });
}
