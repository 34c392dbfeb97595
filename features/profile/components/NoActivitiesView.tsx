import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PostActivityButton } from '@/features/progress/points/PostActivityButton';
import { useAccount } from '@/shared/account/account';
import { EmptyView } from '@/shared/components/ui/EmptyView';

export function NoActivitiesView({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const isOwnProfile = useAccount().uid === userId;
  return (
    <EmptyView
      icons={['heart', 'sparkles', 'leaf']}
      title={t('profile.noActivitiesTitle')}
      message={t(isOwnProfile ? 'profile.noOwnActivities' : 'profile.noMemberActivities')}
    >
      {isOwnProfile && <PostActivityButton />}
    </EmptyView>
  );
}
