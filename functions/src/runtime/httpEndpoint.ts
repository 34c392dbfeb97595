import { onRequest, type HttpsFunction, type HttpsOptions } from 'firebase-functions/https';
import type { FunctionDefinition } from './definition';
import type { ServerServices } from './services';

interface HttpEndpointSpecification {
  name: string;
  options?: Pick<HttpsOptions, 'cors' | 'memory' | 'secrets' | 'timeoutSeconds'>;
  handle: (
    services: ServerServices,
    ...exchange: Parameters<HttpsFunction>
  ) => Promise<void> | void;
}

/** Defines a public HTTP function. It has no App Check, so the handler verifies its own input. */
export function defineHttpEndpoint(
  specification: HttpEndpointSpecification,
): HttpEndpointSpecification & FunctionDefinition {
  const { options = {}, handle } = specification;
  return {
    ...specification,
    createFunction: (services) =>
      onRequest(options, (request, response) => handle(services, request, response)),
  };
}
