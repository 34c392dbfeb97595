import { signInWithCustomToken } from 'firebase/auth';
import type { User } from '@/domain/users/user';
import { endSession } from '@/features/auth/services/deviceData';
import { closeOutbox, reopenOutbox } from '@/features/composer/outbox/closeOutbox';
import { getOutbox } from '@/features/composer/outbox/outboxStore';
import { createOutboxTransport } from '@/features/composer/outbox/outboxTransport';
import type { Account } from '@/shared/account/account';
import { showToast } from '@/shared/components/ui/toastStore';
import { i18n } from '@/shared/i18n/i18n';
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

/** Signs out first, because only its own session can delete `account`. That closes the screen. */
export async function switchAccount(
  services: AppServices,
  account: Account,
  user: User,
  { email, customToken }: { email: string; customToken: string },
): Promise<void> {
  await signOut(services, account, user);
  await confirmOutcomeBriefly(() =>
    signInWithCustomToken(services.firebase.auth, customToken),
  ).then(
    () => showToast(i18n.t('auth.switched', { email })),
    () => showToast(i18n.t('auth.switchInterrupted'), 'error'),
  );
}
