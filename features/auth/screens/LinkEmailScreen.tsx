import type { ReactNode } from 'react';
import { useCurrentUser } from '@/shared/account/currentUser';
import { Button } from '@/shared/components/ui/Button';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { ScrollPage } from '@/shared/components/ui/ScrollPage';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { goBack } from '@/shared/navigation/goBack';
import { LinkEmailFlow } from '../components/LinkEmailFlow';

export function LinkEmailScreen(): ReactNode {
  const { t } = useTranslation();
  const { emailVerified } = useCurrentUser();

  return (
    <ScrollPage title={t('auth.linkEmail')}>
      {emailVerified ? (
        <EmptyView scene="postbox" title={t('auth.linkedTitle')} message={t('auth.linkedMessage')}>
          <Button label={t('ui.done')} icon="checkmark" onPress={goBack} />
        </EmptyView>
      ) : (
        <LinkEmailFlow />
      )}
    </ScrollPage>
  );
}
