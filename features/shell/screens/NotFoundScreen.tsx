import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/features/auth/hooks/useSession';
import { Button } from '@/shared/components/ui/Button';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { Page } from '@/shared/components/ui/Page';
import { PageBody } from '@/shared/components/ui/PageBody';

const HOME_PATHS = {
  ready: '/',
  'signed-out': '/welcome',
  'needs-profile': '/profile-setup',
  connecting: '/connecting',
};

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  const { status } = useSession();
  return (
    <Page>
      <PageBody>
        <EmptyView
          icons={['help', 'compass', 'map']}
          title={t('shell.notFoundTitle')}
          message={t('shell.notFoundMessage')}
        >
          <Button
            label={t('shell.goHome')}
            icon="home"
            onPress={() => router.dismissTo(HOME_PATHS[status])}
          />
        </EmptyView>
      </PageBody>
    </Page>
  );
}
