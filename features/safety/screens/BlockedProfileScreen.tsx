import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useUserSummary } from '@/features/users/hooks/useUser';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { Page } from '@/shared/components/ui/Page';
import { PageBody } from '@/shared/components/ui/PageBody';
import { PageHeader } from '@/shared/components/ui/PageHeader';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { UnblockButton } from '../components/UnblockButton';
import { UserMenu } from '../components/UserMenu';
import { useOutgoingBlockIds } from '../hooks/useBlockedUserIds';

/** Replaces a profile when either side blocks the other. Reporting and blocking stay available. */
export function BlockedProfileScreen({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const { displayName } = useUserSummary(userId);
  const isOwnBlock = useOutgoingBlockIds().includes(userId);

  return (
    <Page>
      <PageHeader title={t('shell.tabs.profile')}>
        <View className="-mr-2.5">
          <UserMenu userId={userId} />
        </View>
      </PageHeader>
      <PageBody>
        <EmptyView
          scene="box"
          title={
            isOwnBlock
              ? t('safety.blockedProfileTitle', { name: displayName })
              : t('profile.unavailableTitle')
          }
          message={t('safety.blockedProfileMessage')}
        >
          {isOwnBlock && <UnblockButton userId={userId} />}
        </EmptyView>
      </PageBody>
    </Page>
  );
}
