import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollPage } from '@/shared/components/ui/ScrollPage';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { EmailCodeFlow } from '../components/EmailCodeFlow';
import { useEmailCodeRequests } from '../hooks/useEmailCodeRequests';
import { signInStorage } from '../services/deviceData';

export function EmailSignInScreen(): ReactNode {
  const { t } = useTranslation();
  const requests = useEmailCodeRequests();

  return (
    <ScrollPage title={t('auth.signInWithEmail')} onExit={() => router.dismissTo('/welcome')}>
      <EmailCodeFlow
        storage={signInStorage}
        addressMessage={t('auth.signInMessage')}
        requestCode={requests.requestSignInCode}
        verifyCode={requests.verifySignInCode}
        onVerified={({ customToken }) => requests.signIn(customToken)}
      />
    </ScrollPage>
  );
}
