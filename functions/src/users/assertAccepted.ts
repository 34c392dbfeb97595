import { ApiError } from '@/domain/api/errors';
import { USERS } from '@/domain/users/user';
import { fetchDocument } from '../runtime/database';
import type { ServerServices } from '../runtime/services';

const ERROR_CODES = { acceptsComments: 'comments-disabled', acceptsTips: 'tips-disabled' } as const;

/** Throws if `recipientId` has turned `option` off. */
export async function assertAccepted(
  services: ServerServices,
  recipientId: string,
  option: keyof typeof ERROR_CODES,
): Promise<void> {
  const recipient = await fetchDocument(services, USERS, recipientId);
  if (recipient?.[option] === false) {
    throw new ApiError(ERROR_CODES[option], `${option} of recipientId (${recipientId}) is false`);
  }
}
