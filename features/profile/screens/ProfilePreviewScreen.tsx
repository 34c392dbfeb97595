import type { ReactNode } from 'react';
import { useCurrentUser } from '@/shared/account/currentUser';
import { Banner } from '@/shared/components/ui/Banner';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { BadgesRow } from '../components/BadgesRow';
import { ProfileView } from '../components/ProfileView';

/** The signed-in user's profile, from the documents that other members read. */
export function ProfilePreviewScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  return (
    <ProfileView
      user={user}
      isStacked
      banner={<Banner icon="eye" tone="secondary" message={t('privacy.previewNotice')} />}
    >
      <RowGroup>
        <BadgesRow userId={user.id} />
      </RowGroup>
    </ProfileView>
  );
}
