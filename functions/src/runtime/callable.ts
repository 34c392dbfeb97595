import type { IncomingHttpHeaders } from 'node:http';
import type { Contract } from '@/domain/api/contract';
import { ApiError } from '@/domain/api/errors';
import { fromUnixTime } from 'date-fns/fromUnixTime';
import { onCall, type CallableOptions } from 'firebase-functions/https';
import type { z } from 'zod';
import type { AccessCheck, Identity } from './access';
import type { FunctionDefinition } from './definition';
import { enforceDailyLimit } from './enforceDailyLimit';
import { convertToHttpsError, logRejection } from './httpsErrors';
import { parseInput } from './parseInput';
import type { ServerServices } from './services';

interface CallRequest {
  identity: Identity | null;
  data: unknown;
  headers: IncomingHttpHeaders;
}

interface CallContext<Caller, Input> {
  services: ServerServices;
  caller: Caller;
  input: Input;
  headers: IncomingHttpHeaders;
}

interface CallableSpecification<Input extends z.ZodType, Output extends z.ZodType, Caller> {
  contract: Contract<Input, Output>;
  checkAccess: AccessCheck<Caller>;
  /** Calls per signed-in user and JST day. */
  dailyLimit: number;
  options?: Pick<CallableOptions, 'concurrency' | 'memory' | 'secrets' | 'timeoutSeconds'>;
  handle: (context: CallContext<Caller, z.output<Input>>) => Promise<z.input<Output>>;
}

export interface CallableDefinition<Result> extends FunctionDefinition {
  inputSchema: z.ZodType;
  /** Runs everything that follows App Check and token verification. */
  execute: (services: ServerServices, request: CallRequest) => Promise<Result>;
}

/** Gives a handler App Check, an access check, parsed input, a rate limit and error mapping. */
export function defineCallable<Input extends z.ZodType, Output extends z.ZodType, Caller>(
  specification: CallableSpecification<Input, Output, Caller>,
): CallableDefinition<z.input<Output>> {
  const { contract, checkAccess, dailyLimit, options, handle } = specification;

  async function execute(
    services: ServerServices,
    { identity, data, headers }: CallRequest,
  ): Promise<z.input<Output>> {
    const caller = await checkAccess(identity, services);
    const input = parseInput(contract.input, data);
    if (identity) {
      const limit = { userId: identity.uid, callableName: contract.name, dailyLimit };
      await enforceDailyLimit(services, limit);
    }
    return handle({ services, caller, input, headers });
  }

  function createFunction(services: ServerServices): unknown {
    return onCall({ ...options, enforceAppCheck: true }, async ({ auth, data, rawRequest }) => {
      const identity = auth
        ? {
            uid: auth.uid,
            emailVerified: auth.token.email_verified === true,
            signedInAt: fromUnixTime(auth.token.auth_time),
          }
        : null;
      try {
        return await execute(services, { identity, data, headers: rawRequest.headers });
      } catch (error) {
        // onCall logs any other error, and returns `internal` without its message.
        if (!(error instanceof ApiError)) throw error;
        logRejection(contract.name, error);
        throw convertToHttpsError(error);
      }
    });
  }

  return { name: contract.name, inputSchema: contract.input, execute, createFunction };
}
