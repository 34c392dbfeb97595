import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '@/shared/account/currentUser';

interface SignOutWarning {
  message: string;
  isDataLost: boolean;
}

/** Describes what leaving the current account costs. */
export function useSignOutWarning(): SignOutWarning {
  const { t } = useTranslation();
  const { emailVerified, totalPoints } = useCurrentUser();
  const message = emailVerified
    ? t('auth.linkedWarning')
    : t('auth.unlinkedWarning', { count: totalPoints });
  return { message, isDataLost: !emailVerified };
}
