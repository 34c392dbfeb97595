import type { ReactNode } from 'react';
import { ReminderRow } from '@/features/ideas/reminder/ReminderLinks';
import { ModerationRow } from '@/features/moderation/components/ModerationRow';
import { BlockedUsersRow } from '@/features/safety/components/BlockedUsersRow';
import { useCurrentUser } from '@/shared/account/currentUser';
import { LinkRow } from '@/shared/components/ui/LinkRow';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { ScrollPage } from '@/shared/components/ui/ScrollPage';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { DeleteAccountRow } from '../accountDeletion/DeleteAccountRow';
import { AccountCard } from '../components/AccountCard';
import { AppearanceRow, LanguageRow } from '../components/PreferenceRows';
import { PushSection } from '../components/PushSection';
import { SignOutRow } from '../signOut/SignOutRow';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  return (
    <ScrollPage title={t('settings.title')}>
      <AccountCard />
      <PushSection />

      <RowGroup title={t('settings.accountTitle')}>
        <LinkRow icon="person" tone="secondary" label={t('profile.edit')} href="/edit-profile" />
        <LinkRow icon="lock-closed" tone="secondary" label={t('privacy.title')} href="/privacy" />
        <BlockedUsersRow />
        {role === 'moderator' && <ModerationRow />}
      </RowGroup>

      <RowGroup title={t('settings.appTitle')}>
        <ReminderRow />
        <LanguageRow />
        <AppearanceRow />
        <LinkRow
          icon="information-circle"
          tone="secondary"
          label={t('about.title')}
          href="/about"
        />
      </RowGroup>

      <RowGroup>
        <SignOutRow />
        <DeleteAccountRow />
      </RowGroup>
    </ScrollPage>
  );
}
