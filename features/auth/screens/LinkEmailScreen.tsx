import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '@/shared/account/currentUser';
import { Button } from '@/shared/components/ui/Button';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { Page } from '@/shared/components/ui/Page';
import { PageBody } from '@/shared/components/ui/PageBody';
import { PageHeader } from '@/shared/components/ui/PageHeader';
import { goBack } from '@/shared/navigation/goBack';
import { LinkEmailFlow } from '../components/LinkEmailFlow';

export function LinkEmailScreen(): ReactNode {
  const { t } = useTranslation();
  const { emailVerified } = useCurrentUser();

  return (
    <Page>
      <PageHeader title={t('auth.linkEmail')} />
      <PageBody>
        {emailVerified ? (
          <EmptyView
            scene="postbox"
            title={t('auth.linkedTitle')}
            message={t('auth.linkedMessage')}
          >
            <Button label={t('auth.done')} icon="checkmark" onPress={goBack} />
          </EmptyView>
        ) : (
          <LinkEmailFlow />
        )}
      </PageBody>
    </Page>
  );
}
