import { signInWithCustomToken } from 'firebase/auth';
import type { User } from '@/domain/users/user';
import type { Account } from '@/shared/account/account';
import { showToast } from '@/shared/components/ui/toastStore';
import { i18n } from '@/shared/i18n/i18n';
import { confirmOutcomeBriefly } from '@/shared/outcomes/confirmOutcome';
import type { AppServices } from '@/shared/services/appServices';
import { signOut } from './signOut';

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
