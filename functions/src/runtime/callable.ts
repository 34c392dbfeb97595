import type { IncomingHttpHeaders } from 'node:http';
import { getCallableGroup, type CallableGroup, type Contract } from '@/domain/api/contract';
import { submissionSchema } from '@/domain/api/submission';
import type { z } from 'zod';
import type { AccessCheck, Identity } from './access';
import { enforceChangeOrder } from './enforceChangeOrder';
import { enforceDailyLimit } from './enforceDailyLimit';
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
  /** Exempts the call from `dailyLimit`, because an earlier request has already had its effect. */
  markAsRetry: () => void;
}

/** A handler returns nothing if its contract's output is `null`, which is how onCall sends that. */
type HandlerResult<Output extends z.ZodType> = Output extends z.ZodNull ? void : z.input<Output>;

interface CallableSpecification<Input extends z.ZodType, Output extends z.ZodType, Caller> {
  contract: Contract<Input, Output>;
  checkAccess: AccessCheck<Caller>;
  /** Calls per signed-in user and JST day. Retries and server failures are not counted. */
  dailyLimit: number;
  /** Names the value that the call replaces, so that a delayed call cannot undo a later one. */
  getConflictKey?: (input: z.output<Input>) => string;
  handle: (context: CallContext<Caller, z.output<Input>>) => Promise<HandlerResult<Output>>;
}

export interface CallableDefinition<Result> {
  name: string;
  group: CallableGroup;
  inputSchema: z.ZodType;
  /** Runs everything that follows App Check and token verification. */
  execute: (services: ServerServices, request: CallRequest) => Promise<Result>;
}

/** Gives a handler an access check, parsed input and a rate limit. Its group adds App Check. */
export function defineCallable<Input extends z.ZodType, Output extends z.ZodType, Caller>(
  specification: CallableSpecification<Input, Output, Caller>,
): CallableDefinition<HandlerResult<Output>> {
  const { contract, checkAccess, dailyLimit, getConflictKey, handle } = specification;

  async function execute(
    services: ServerServices,
    { identity, data, headers }: CallRequest,
  ): Promise<HandlerResult<Output>> {
    const caller = await checkAccess(identity, services);
    const input = parseInput(contract.input, data);
    const context = { services, caller, input, headers };
    if (!identity) return handle({ ...context, markAsRetry: () => undefined });

    const userId = identity.uid;
    const limit = { userId, callableName: contract.name, dailyLimit, input };
    return enforceDailyLimit(services, limit, (markAsRetry) => {
      if (!getConflictKey) return handle({ ...context, markAsRetry });
      const { submittedAt } = parseInput(submissionSchema, data);
      const change = { userId, conflictKey: getConflictKey(input), submittedAt };
      return enforceChangeOrder(services, change, () => handle({ ...context, markAsRetry }));
    });
  }

  return {
    name: contract.name,
    group: getCallableGroup(contract),
    inputSchema: contract.input,
    execute,
  };
}
