import { router } from 'expo-router';
import { signInWithCustomToken } from 'firebase/auth';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { requestSignInCodeContract, verifySignInCodeContract } from '@/domain/auth/emailCode';
import { Page } from '@/shared/components/ui/Page';
import { PageBody } from '@/shared/components/ui/PageBody';
import { PageHeader } from '@/shared/components/ui/PageHeader';
import { callFunction } from '@/shared/firebase/callFunction';
import { useServices } from '@/shared/services/appServices';
import { EmailCodeFlow } from '../components/EmailCodeFlow';
import { signInStorage } from '../services/deviceData';

export function EmailSignInScreen(): ReactNode {
  const { t } = useTranslation();
  const { firebase } = useServices();

  return (
    <Page>
      <PageHeader title={t('auth.signInWithEmail')} onExit={() => router.dismissTo('/welcome')} />
      <PageBody>
        <EmailCodeFlow
          storage={signInStorage}
          addressMessage={t('auth.signInMessage')}
          requestCode={(request) => callFunction(firebase, requestSignInCodeContract, request)}
          verifyCode={(attempt) => callFunction(firebase, verifySignInCodeContract, attempt)}
          onVerified={({ customToken }) => signInWithCustomToken(firebase.auth, customToken)}
        />
      </PageBody>
    </Page>
  );
}
