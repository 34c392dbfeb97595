import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '@/shared/account/currentUser';
import { Page } from '@/shared/components/ui/Page';
import { PageHeader } from '@/shared/components/ui/PageHeader';
import { Tag } from '@/shared/components/ui/Tag';
import { ModerationQueue } from '../components/ModerationQueue';

export function ModerationScreen(): ReactNode {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  if (role !== 'moderator') return <Redirect href="/" />;

  return (
    <Page>
      <PageHeader title={t('moderation.title')}>
        <Tag icon="shield" tone="secondary" label={t('moderation.staff')} />
      </PageHeader>
      <ModerationQueue />
    </Page>
  );
}
