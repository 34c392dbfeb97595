import { FUNCTIONS_REGION } from '@/domain/api/contract';
import { setGlobalOptions } from 'firebase-functions/options';
import { FUNCTION_DEFINITIONS } from './definitions';
import { defineCallableGroups } from './runtime/callableGroups';
import type { ServerServices } from './runtime/services';

setGlobalOptions({
  region: FUNCTIONS_REGION,
  // An instance serves 80 requests concurrently, each of which can hold several copies of a 1 MB photo.
  memory: '512MiB',
  // Bounds the cost of the endpoints that need no App Check token.
  maxInstances: 10,
});

/** Binds every function to `services`, and returns the Cloud Functions by name. */
export function createFunctions(services: ServerServices): Record<string, unknown> {
  const definitions = [
    ...defineCallableGroups(FUNCTION_DEFINITIONS.filter((definition) => 'execute' in definition)),
    ...FUNCTION_DEFINITIONS.filter((definition) => 'createFunction' in definition),
  ];
  return Object.fromEntries(
    definitions.map(({ name, createFunction }) => [name, createFunction(services)]),
  );
}
