import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { isUserHidden } from '@/domain/moderation/visibility';
import type { User } from '@/domain/users/user';
import { ProfileTipButton } from '@/features/payments/tips/ProfileTipButton';
import { UserMenu } from '@/features/safety/components/UserMenu';
import { useBlockedUserIds } from '@/features/safety/hooks/useBlockedUserIds';
import { BlockedProfileScreen } from '@/features/safety/screens/BlockedProfileScreen';
import { useLiveUser } from '@/features/users/hooks/useUser';
import { useCurrentUser } from '@/shared/account/currentUser';
import { Button } from '@/shared/components/ui/Button';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { LoadingView } from '@/shared/components/ui/LoadingView';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { ScrollPage } from '@/shared/components/ui/ScrollPage';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { goBack } from '@/shared/navigation/goBack';
import { BadgesRow } from '../components/BadgesRow';
import { HeaderButton } from '../components/HeaderButton';
import { ProfileView } from '../components/ProfileView';
import { StatisticsSkeleton } from '../components/StatisticsSkeleton';
import { OwnProfileScreen } from './OwnProfileScreen';

export function UserProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const viewer = useCurrentUser();
  const isBlocked = useBlockedUserIds().has(userId);
  const { data: user, error, retry } = useLiveUser(userId);

  if (userId === viewer.id) return <OwnProfileScreen isStacked />;
  if (isBlocked) return <BlockedProfileScreen userId={userId} />;
  if (user && canViewProfile(viewer, user)) return <MemberProfile user={user} />;

  return (
    <ScrollPage title={t('shell.tabs.profile')}>
      {error || user === undefined ? (
        <LoadingView error={error} onRetry={retry} skeleton={<StatisticsSkeleton hasHeader />} />
      ) : (
        <EmptyView
          scene="signpost"
          title={t('profile.unavailableTitle')}
          message={t('profile.unavailableMessage')}
        >
          <Button label={t('profile.goBack')} variant="soft" onPress={goBack} />
        </EmptyView>
      )}
    </ScrollPage>
  );
}

/** Only moderators see a user who is suspended or under review. */
function canViewProfile(viewer: User, user: User): boolean {
  if (user.status === 'deleted') return false;
  return viewer.role === 'moderator' || !isUserHidden(user);
}

/** The profile of anyone but the signed-in user. */
function MemberProfile({ user }: { user: User }): ReactNode {
  return (
    <ProfileView
      user={user}
      isStacked
      headerActions={<UserMenu userId={user.id} MenuButton={HeaderButton} />}
    >
      <ProfileTipButton user={user} />
      <RowGroup>
        <BadgesRow userId={user.id} />
      </RowGroup>
    </ProfileView>
  );
}
