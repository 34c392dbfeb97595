import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useHomePath } from '@/features/auth/hooks/useSession';
import { Button } from '@/shared/components/ui/Button';
import { CenteredPage } from '@/shared/components/ui/CenteredPage';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { useTranslation } from '@/shared/i18n/useTranslation';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  const homePath = useHomePath();
  return (
    <CenteredPage>
      <EmptyView
        scene="signpost"
        title={t('shell.notFoundTitle')}
        message={t('shell.notFoundMessage')}
      >
        <Button label={t('shell.goHome')} icon="home" onPress={() => router.dismissTo(homePath)} />
      </EmptyView>
    </CenteredPage>
  );
}
