import * as logger from 'firebase-functions/logger';
import type { IncomingHttpHeaders } from 'node:http';
import type { z } from 'zod';
import type { Contract } from '@/domain/api/contract';
import { ApiError } from '@/domain/api/errors';
import { convertToHttpsError, parseInput } from './callable';
import type { FunctionDefinition } from './definition';
import { defineHttpEndpoint } from './httpEndpoint';
import type { ServerServices } from './services';

interface JsonEndpointSpecification<Input extends z.ZodType, Output extends z.ZodType> {
  contract: Contract<Input, Output>;
  options?: { secrets: string[] };
  handle: (context: {
    services: ServerServices;
    input: z.output<Input>;
    headers: IncomingHttpHeaders;
  }) => Promise<z.input<Output>>;
}

/** Serves a contract over POST without App Check. A refusal's body matches errorDetailsSchema. */
export function defineJsonEndpoint<Input extends z.ZodType, Output extends z.ZodType>({
  contract,
  options,
  handle,
}: JsonEndpointSpecification<Input, Output>): FunctionDefinition {
  return defineHttpEndpoint({
    name: contract.name,
    options,
    async handle(services, { method, body, headers }, response) {
      if (method !== 'POST') return void response.set('Allow', 'POST').sendStatus(405);
      try {
        response.json(await handle({ services, input: parseInput(contract.input, body), headers }));
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        logger.warn(`${contract.name} refused a request: ${error.message}`);
        const { httpErrorCode, details } = convertToHttpsError(error);
        response.status(httpErrorCode.status).json(details);
      }
    },
  });
}
