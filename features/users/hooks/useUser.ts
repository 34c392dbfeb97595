import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { User } from '@/domain/users/user';
import { useAccount } from '@/shared/account/account';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useLiveQuery, type LiveResult } from '@/shared/query/useLiveQuery';
import { buildLiveUserQuery, userCache } from '../services/userRepository';

/** Returns a user's cached profile. A list preloads its page's users first. */
export function useUser(userId: string): UseQueryResult<User | null> {
  return useQuery(userCache.buildQuery(useAccount(), userId));
}

/** Like useUser, and keeps the profile current while the screen is focused. */
export function useLiveUser(userId: string): LiveResult<User | null> {
  return useLiveQuery(buildLiveUserQuery(useAccount(), userId), { isEnabled: useIsFocused() });
}

type UserSummary = Pick<User, 'displayName' | 'avatarUrl'> & Partial<Pick<User, 'rank'>>;

/** Returns what Avatar and UserName show, with a neutral name for an unknown or deleted user. */
export function useUserSummary(userId: string): UserSummary {
  const { t } = useTranslation();
  const { data: user, isLoading } = useUser(userId);
  return user && user.status !== 'deleted'
    ? user
    : { displayName: isLoading ? '' : t('posts.unknownAuthor'), avatarUrl: null };
}
