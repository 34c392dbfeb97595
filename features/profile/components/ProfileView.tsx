import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { User } from '@/domain/users/user';
import { ActivityRow } from '@/features/history/components/ActivityRow';
import { usePostListeners } from '@/features/posts/feed/usePostListeners';
import { PostActivityButton } from '@/features/progress/points/PostActivityButton';
import { useStatistics } from '@/features/users/hooks/useStatistics';
import { useAccount } from '@/shared/account/account';
import { BrandBackdrop } from '@/shared/components/brand/BrandBackdrop';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { LightStatusBar } from '@/shared/components/ui/LightStatusBar';
import { RowList } from '@/shared/components/ui/RowList';
import { Typography } from '@/shared/components/ui/Typography';
import { formatDate } from '@/shared/i18n/format';
import { goBack } from '@/shared/navigation/goBack';
import { useRecentPosts } from '../hooks/useRecentPosts';
import { HeaderButton } from './HeaderButton';
import { ProfileHeader } from './ProfileHeader';
import { StatisticsCards } from './StatisticsCards';

const NAVIGATION_BAR_HEIGHT = 56;
const ESTIMATED_HEADER_HEIGHT = 240;

interface ProfileViewProps extends PropsWithChildren {
  user: User;
  /** Adds a fixed bar with a back button, and moves `headerActions` into it. */
  isStacked: boolean;
  /** HeaderButtons. */
  headerActions?: ReactNode;
}

/** A profile's header, statistics and activities. `children` go between the last two. */
export function ProfileView({
  user,
  isStacked,
  headerActions,
  children,
}: ProfileViewProps): ReactNode {
  const { t } = useTranslation();
  const statistics = useStatistics(user.id);
  const posts = useRecentPosts(user.id, statistics.data?.postCount);
  const viewabilityProps = usePostListeners(posts.items?.map(({ id }) => id) ?? []);
  const barHeight = useSafeAreaInsets().top + (isStacked ? NAVIGATION_BAR_HEIGHT : 0);
  const [headerHeight, setHeaderHeight] = useState(ESTIMATED_HEADER_HEIGHT);

  /** The fixed bar and the scrolling header each clip their part of one backdrop. */
  function renderBackdrop(top: number): ReactNode {
    return (
      <View className="absolute inset-x-0" style={{ top, height: barHeight + headerHeight }}>
        <BrandBackdrop />
      </View>
    );
  }

  const header = (
    <View>
      <View
        className="overflow-hidden"
        onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
      >
        {renderBackdrop(-barHeight)}
        <ProfileHeader user={user} statistics={statistics.data}>
          {!isStacked && headerActions}
        </ProfileHeader>
      </View>
      <View className="-mt-7 gap-3 rounded-t-sheet bg-canvas px-4 pb-1 pt-4">
        <StatisticsCards statistics={statistics} />
        {children}
        <Typography role="heading" variant="heading" className="mt-2">
          {t('profile.recentActivities')}
        </Typography>
      </View>
    </View>
  );

  return (
    <View className="flex-1 bg-canvas">
      <LightStatusBar />
      <View className="justify-end overflow-hidden" style={{ height: barHeight }}>
        {renderBackdrop(0)}
        {isStacked && (
          <View className="flex-row justify-between px-4 py-1.5">
            <HeaderButton icon="chevron-back" label={t('ui.back')} onPress={goBack} />
            <View className="flex-row gap-2">{headerActions}</View>
          </View>
        )}
      </View>
      <RowList
        testID="profile-list"
        source={posts}
        listProps={{ ...viewabilityProps, onScroll: posts.onScroll }}
        header={header}
        getKey={(post) => post.id}
        getSectionTitle={(post) =>
          formatDate(post.activityDate, { month: 'long', year: 'numeric' })
        }
        renderRow={(post) => <ActivityRow post={post} />}
        emptyView={<NoActivitiesView userId={user.id} />}
      />
    </View>
  );
}

function NoActivitiesView({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const isOwnProfile = useAccount().uid === userId;
  return (
    <EmptyView
      scene="environment"
      title={t('profile.noActivitiesTitle')}
      message={t(isOwnProfile ? 'profile.noOwnActivities' : 'profile.noMemberActivities')}
    >
      {isOwnProfile && <PostActivityButton />}
    </EmptyView>
  );
}
