import { ApiError } from '@/domain/api/errors';
import { defineCollection, instantSchema } from '@/domain/documents';
import { z } from 'zod';
import { fetchDocument, getCollection } from '../runtime/database';
import { computeKeyedHash } from '../runtime/keyedHash';
import type { ServerServices } from '../runtime/services';

/** The addresses of accounts that were deleted while suspended. The id is a keyed hash. */
const BANNED_ADDRESSES = defineCollection(
  'bannedAddresses',
  z.object({ expiresAt: instantSchema }),
);

export async function banAddress(
  services: ServerServices,
  email: string,
  expiresAt: Date,
): Promise<void> {
  await getCollection(services, BANNED_ADDRESSES).doc(getBanId(services, email)).set({ expiresAt });
}

export async function assertAddressNotBanned(
  services: ServerServices,
  email: string,
): Promise<void> {
  const ban = await fetchDocument(services, BANNED_ADDRESSES, getBanId(services, email));
  if (ban && ban.expiresAt > services.getNow()) {
    throw new ApiError('address-banned', `email is banned until ${ban.expiresAt.toISOString()}`);
  }
}

function getBanId(services: ServerServices, email: string): string {
  return computeKeyedHash(services, [BANNED_ADDRESSES.path, email]);
}
