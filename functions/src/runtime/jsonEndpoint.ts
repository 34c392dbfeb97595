import type { IncomingHttpHeaders } from 'node:http';
import type { Contract } from '@/domain/api/contract';
import type { z } from 'zod';
import type { FunctionDefinition } from './definition';
import { defineHttpEndpoint } from './httpEndpoint';
import { parseInput } from './parseInput';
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

/** Serves a contract over POST without App Check. */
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
      response.json(await handle({ services, input: parseInput(contract.input, body), headers }));
    },
  });
}
