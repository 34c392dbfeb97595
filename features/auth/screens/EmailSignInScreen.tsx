import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/shared/components/ui/Page';
import { PageBody } from '@/shared/components/ui/PageBody';
import { PageHeader } from '@/shared/components/ui/PageHeader';
import { EmailCodeFlow } from '../components/EmailCodeFlow';
import { useEmailCodeRequests } from '../hooks/useEmailCodeRequests';
import { signInStorage } from '../services/deviceData';

export function EmailSignInScreen(): ReactNode {
  const { t } = useTranslation();
  const requests = useEmailCodeRequests();

  return (
    <Page>
      <PageHeader title={t('auth.signInWithEmail')} onExit={() => router.dismissTo('/welcome')} />
      <PageBody>
        <EmailCodeFlow
          storage={signInStorage}
          addressMessage={t('auth.signInMessage')}
          requestCode={requests.requestSignInCode}
          verifyCode={requests.verifySignInCode}
          onVerified={({ customToken }) => requests.signIn(customToken)}
        />
      </PageBody>
    </Page>
  );
}
