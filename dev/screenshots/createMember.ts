import { randomUUID } from 'node:crypto';
import type { ServerServices } from '@/functions/src/runtime/services';
import { createProfile } from '@/functions/src/users/createProfile';
import { buildIdentity } from '../server/callAsUser';

/** Creates an account whose profile is called Aoi, and resolves to its uid. */
export async function createMember(
  server: ServerServices,
  { emailVerified } = { emailVerified: false },
): Promise<string> {
  const { uid } = await server.auth.createUser(
    emailVerified ? { email: `${randomUUID()}@example.com`, emailVerified } : {},
  );
  const data = { displayName: 'Aoi', prefecture: null };
  const identity = buildIdentity(uid, { emailVerified });
  await createProfile.execute(server, { identity, data, headers: {} });
  return uid;
}
