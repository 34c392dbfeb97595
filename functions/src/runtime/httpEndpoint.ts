import { ApiError } from '@/domain/api/errors';
import { onRequest, type HttpsFunction, type HttpsOptions } from 'firebase-functions/https';
import type { FunctionDefinition } from './definition';
import { convertToHttpsError, logRejection } from './httpsErrors';
import type { ServerServices } from './services';

interface HttpEndpointSpecification {
  name: string;
  options?: Pick<HttpsOptions, 'secrets'>;
  handle: (
    services: ServerServices,
    ...exchange: Parameters<HttpsFunction>
  ) => Promise<void> | void;
}

/**
 * Defines a public HTTP function. It has no App Check, so the handler verifies its own input. An
 * ApiError becomes its HTTP status, with a body that matches errorDetailsSchema.
 */
export function defineHttpEndpoint(
  specification: HttpEndpointSpecification,
): HttpEndpointSpecification & FunctionDefinition {
  const { name, options = {} } = specification;

  const handle: HttpEndpointSpecification['handle'] = async (services, request, response) => {
    try {
      await specification.handle(services, request, response);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      logRejection(name, error);
      const { httpErrorCode, details } = convertToHttpsError(error);
      response.status(httpErrorCode.status).json(details);
    }
  };

  return {
    name,
    handle,
    createFunction: (services) =>
      onRequest(options, (request, response) => handle(services, request, response)),
  };
}
