import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { buildPostActivity } from '@/domain/history/activity';
import { ActivityRow } from '@/features/history/components/ActivityRow';
import { usePostFeed } from '@/features/posts/feed/usePostFeed';
import { usePostListeners } from '@/features/posts/feed/usePostListeners';
import { useBlockedUserIds } from '@/features/safety/hooks/useBlockedUserIds';
import { BlockedProfileScreen } from '@/features/safety/screens/BlockedProfileScreen';
import { useUserSummary } from '@/features/users/hooks/useUser';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { Page } from '@/shared/components/ui/Page';
import { PageHeader } from '@/shared/components/ui/PageHeader';
import { RowList } from '@/shared/components/ui/RowList';
import { formatDate } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';

/** All of a member's public posts, by month. */
export function UserActivitiesScreen(): ReactNode {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const isBlocked = useBlockedUserIds().has(userId);
  return isBlocked ? <BlockedProfileScreen userId={userId} /> : <UserActivities userId={userId} />;
}

function UserActivities({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const { displayName } = useUserSummary(userId);
  const posts = usePostFeed({ scope: 'author', authorId: userId });
  const viewabilityProps = usePostListeners(posts.items?.map(({ id }) => id) ?? []);

  return (
    <Page>
      <PageHeader title={t('profile.activitiesTitle', { name: displayName })} />
      <RowList
        source={posts}
        listProps={{ ...viewabilityProps, onScroll: posts.onScroll }}
        getKey={(post) => post.id}
        getSectionTitle={(post) =>
          formatDate(post.activityDate, { month: 'long', year: 'numeric' })
        }
        renderRow={(post) => <ActivityRow activity={buildPostActivity(post)} />}
        emptyView={
          <EmptyView
            scene="calendar"
            title={t('profile.noActivitiesTitle')}
            message={t('profile.noMemberActivities')}
          />
        }
      />
    </Page>
  );
}
