import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { HiddenProfileBanner } from '@/features/moderation/components/HiddenProfileBanner';
import { RankShareSheet } from '@/features/progress/points/RankShareSheet';
import { useOwnStatistics } from '@/features/users/hooks/useOwnStatistics';
import { useCurrentUser } from '@/shared/account/currentUser';
import { LinkRow } from '@/shared/components/ui/LinkRow';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { useOverlay } from '@/shared/components/ui/useOverlay';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { BadgesRow } from '../components/BadgesRow';
import { HeaderButton } from '../components/HeaderButton';
import { ProfileView } from '../components/ProfileView';

/** The Profile tab. `isStacked` is set when the user opens their own name from another screen. */
export function OwnProfileScreen({ isStacked = false }: { isStacked?: boolean }): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { data: ownStatistics } = useOwnStatistics();
  const headerActions = (
    <HeaderButton
      icon="settings-outline"
      label={t('settings.title')}
      onPress={() => router.navigate('/settings')}
    />
  );

  return (
    <ProfileView
      user={user}
      isStacked={isStacked}
      ownStatistics={ownStatistics}
      headerActions={headerActions}
      banner={<HiddenProfileBanner />}
    >
      <RowGroup>
        <BadgesRow />
        <LinkRow
          icon="receipt"
          tone="points"
          label={t('pointHistory.title')}
          href="/point-history"
        />
        <ShareRankRow />
      </RowGroup>
      <RowGroup>
        <LinkRow icon="wallet" tone="success" label={t('earnings.title')} href="/earnings" />
        <LinkRow icon="gift" tone="secondary" label={t('shop.title')} href="/shop" />
      </RowGroup>
      <RowGroup>
        <LinkRow icon="pencil" label={t('profile.edit')} href="/edit-profile" />
      </RowGroup>
    </ProfileView>
  );
}

function ShareRankRow(): ReactNode {
  const { t } = useTranslation();
  const sheet = useOverlay();
  return (
    <>
      <LinkRow icon="share" tone="points" label={t('shareCards.rankTitle')} onPress={sheet.open} />
      <RankShareSheet {...sheet.props} />
    </>
  );
}
