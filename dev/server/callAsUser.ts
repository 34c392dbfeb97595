import type { CallableDefinition } from '@/functions/src/runtime/callable';
import type { ServerServices } from '@/functions/src/runtime/services';

/** Runs `callable` in this process on behalf of `uid`. */
export function callAsUser<Result>(
  services: ServerServices,
  uid: string,
  callable: CallableDefinition<Result>,
  data: unknown,
): Promise<Result> {
  return callable.execute(services, { identity: { uid, emailVerified: false }, data, headers: {} });
}
