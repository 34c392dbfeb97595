import { useTranslation } from 'react-i18next';
import { useUnsentPosts } from '@/features/outbox/hooks/useUnsentPosts';
import { useCurrentUser } from '@/shared/account/currentUser';

interface SignOutWarning {
  message: string;
  isDataLost: boolean;
}

/** Describes what leaving the current account costs. */
export function useSignOutWarning(): SignOutWarning {
  const { t } = useTranslation();
  const { emailVerified, totalPoints } = useCurrentUser();
  const unsentCount = useUnsentPosts().length;
  const message = emailVerified
    ? t('auth.linkedWarning')
    : t('auth.unlinkedWarning', { count: totalPoints });
  if (unsentCount === 0) return { message, isDataLost: !emailVerified };

  const unsentWarning = t('auth.unsentWarning', { count: unsentCount });
  return { message: `${message}\n\n${unsentWarning}`, isDataLost: true };
}
