import { useTranslation } from 'react-i18next';
import type { User } from '@/domain/users/user';
import { useUser } from './useUser';

type UserSummary = Pick<User, 'displayName' | 'avatarUrl'> & Partial<Pick<User, 'rank'>>;

/** Returns what Avatar and UserName show, with a neutral name for an unknown or deleted user. */
export function useUserSummary(userId: string): UserSummary {
  const { t } = useTranslation();
  const { data: user, isLoading } = useUser(userId);
  return user && user.status !== 'deleted'
    ? user
    : { displayName: isLoading ? '' : t('posts.unknownAuthor'), avatarUrl: null };
}
