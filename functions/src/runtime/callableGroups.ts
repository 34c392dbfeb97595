import { basename } from 'node:path';
import type { CallableGroup } from '@/domain/api/contract';
import { ApiError } from '@/domain/api/errors';
import { fromUnixTime } from 'date-fns/fromUnixTime';
import { onCall, type CallableOptions, type CallableRequest } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { SMTP_PASSWORD_SECRET } from '../mail/smtpMailer';
import { STRIPE_SECRETS } from '../payouts/provider/stripeConfiguration';
import type { Identity } from './access';
import type { CallableDefinition } from './callable';
import type { FunctionDefinition } from './definition';
import { convertToHttpsError, logRejection } from './httpsErrors';
import { HASH_KEY_SECRET } from './keyedHash';
import type { ServerServices } from './services';

const OPTIONS_BY_GROUP: Record<CallableGroup, CallableOptions> = {
  api: {},
  emailApi: { secrets: [HASH_KEY_SECRET, SMTP_PASSWORD_SECRET] },
  payoutApi: { secrets: STRIPE_SECRETS },
  photoApi: { memory: '1GiB', concurrency: 4, timeoutSeconds: 120 },
};

/** Defines one function per group, which serves its callables at `/<group>/<callable name>`. */
export function defineCallableGroups(
  callables: CallableDefinition<unknown>[],
): FunctionDefinition[] {
  return Object.entries(OPTIONS_BY_GROUP).map(([name, options]) => {
    const groupCallables = callables.filter(({ group }) => group === name);
    return {
      name,
      createFunction: (services) =>
        onCall({ ...options, enforceAppCheck: true }, (request) =>
          dispatchRequest(services, groupCallables, request),
        ),
    };
  });
}

async function dispatchRequest(
  services: ServerServices,
  callables: CallableDefinition<unknown>[],
  { auth, data, rawRequest: { path, headers } }: CallableRequest<unknown>,
): Promise<unknown> {
  const name = basename(path);
  try {
    const callable = callables.find((candidate) => candidate.name === name);
    if (!callable) throw new ApiError('update-required', `callable (${name}) is not in this group`);
    return await callable.execute(services, { identity: getIdentity(auth), data, headers });
  } catch (error) {
    if (error instanceof ApiError) {
      logRejection(name, error);
      throw convertToHttpsError(error);
    }
    // The client SDK reports onCall's own `internal` like a failed connection, which the app retries.
    logger.error(`${name} failed`, error);
    throw convertToHttpsError(new ApiError('internal', String(error)));
  }
}

function getIdentity(auth: CallableRequest['auth']): Identity | null {
  if (!auth) return null;
  return {
    uid: auth.uid,
    emailVerified: auth.token.email_verified === true,
    signedInAt: fromUnixTime(auth.token.auth_time),
  };
}
