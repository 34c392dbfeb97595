import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useUserSummary } from '@/features/users/hooks/useUser';
import { Avatar } from '@/shared/components/ui/Avatar';
import { Banner } from '@/shared/components/ui/Banner';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { Page } from '@/shared/components/ui/Page';
import { PageHeader } from '@/shared/components/ui/PageHeader';
import { RowList } from '@/shared/components/ui/RowList';
import { Typography } from '@/shared/components/ui/Typography';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { UnblockButton } from '../components/UnblockButton';
import { useBlockedUsers } from '../hooks/useBlockedUsers';

export function BlockedUsersScreen(): ReactNode {
  const { t } = useTranslation();
  const users = useBlockedUsers();
  const explanation = (
    <Banner
      icon="ban"
      tone="secondary"
      message={t('safety.blockedUsersNote')}
      className="mx-4 mb-3"
    />
  );

  return (
    <Page>
      <PageHeader title={t('safety.blockedUsers')} />
      <RowList
        testID="blocked-user-list"
        source={users}
        header={users.items?.length ? explanation : undefined}
        getKey={(userId) => userId}
        renderRow={(userId) => <BlockedUserRow key={userId} userId={userId} />}
        emptyView={
          <EmptyView
            scene="tea"
            title={t('safety.noBlocksTitle')}
            message={t('safety.noBlocksMessage')}
          />
        }
      />
    </Page>
  );
}

function BlockedUserRow({ userId }: { userId: string }): ReactNode {
  const user = useUserSummary(userId);
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-3 px-3.5 py-2.5">
      <Avatar user={user} size={44} />
      <Typography variant="strong" className="min-w-[104px] flex-1">
        {user.displayName}
      </Typography>
      <UnblockButton userId={userId} isCompact />
    </View>
  );
}
