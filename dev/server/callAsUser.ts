import type { Identity } from '@/functions/src/runtime/access';
import type { CallableDefinition } from '@/functions/src/runtime/callable';
import type { ServerServices } from '@/functions/src/runtime/services';

/** Returns the claims of a session that starts now. */
export function buildIdentity(uid: string, { emailVerified } = { emailVerified: false }): Identity {
  return { uid, emailVerified, signedInAt: new Date() };
}

/** Runs `callable` in this process on behalf of `uid`. */
export function callAsUser<Result>(
  services: ServerServices,
  uid: string,
  callable: CallableDefinition<Result>,
  data: unknown,
): Promise<Result> {
  return callable.execute(services, { identity: buildIdentity(uid), data, headers: {} });
}
