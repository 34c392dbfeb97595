import { createHmac } from 'node:crypto';
import type { ServerServices } from './services';

/** A function that computes a keyed hash lists this in its `secrets`. */
export const HASH_KEY_SECRET = 'HASH_KEY';

/** Hashes values with too few possibilities for a plain digest to hide, such as a code. */
export function computeKeyedHash(services: ServerServices, values: (string | null)[]): string {
  return createHmac('sha256', services.getHashKey()).update(JSON.stringify(values)).digest('hex');
}
