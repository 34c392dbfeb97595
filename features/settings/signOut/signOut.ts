import type { User } from '@/domain/users/user';
import { endSession } from '@/features/auth/services/deviceData';
import { closeOutbox, reopenOutbox } from '@/features/composer/outbox/closeOutbox';
import { getOutbox } from '@/features/composer/outbox/outboxStore';
import { createOutboxTransport } from '@/features/composer/outbox/outboxTransport';
import type { Account } from '@/shared/account/account';
import { confirmOutcomeBriefly } from '@/shared/outcomes/confirmOutcome';
import type { AppServices } from '@/shared/services/appServices';
import { requestAccountDeletion } from '../accountDeletion/requestAccountDeletion';

/**
 * Deletes an unlinked account, to which nobody could return. That needs a connection, as do a post
 * that the server may hold and a device that is registered for push.
 */
export async function signOut(
  services: AppServices,
  account: Account,
  { emailVerified }: User,
): Promise<void> {
  const outbox = getOutbox(account);
  try {
    await confirmOutcomeBriefly(() => closeOutbox(outbox, createOutboxTransport(services)));
    if (emailVerified) await confirmOutcomeBriefly(() => services.push.unregister());
    else await requestAccountDeletion(account, { isUnlinkedOnly: true });
  } catch (error) {
    reopenOutbox(outbox);
    throw error;
  }
  await endSession(services, account);
}
