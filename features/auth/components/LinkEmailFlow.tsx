import { createContext, use, useState, type ReactNode } from 'react';
import { useAccount } from '@/shared/account/account';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useEmailCodeRequests } from '../hooks/useEmailCodeRequests';
import { EmailCodeFlow } from './EmailCodeFlow';

interface TakenAddress {
  email: string;
  /** Signs in to the account that has `email`. */
  customToken: string;
}

export interface TakenAddressProps extends TakenAddress {
  onChangeAddress: () => void;
}

/** Renders the offer to switch accounts, whose warning needs features of higher layers. */
export const TakenAddressContext = createContext<(props: TakenAddressProps) => ReactNode>(
  () => null,
);

/** Links an address to the current account. Success shows as the live profile's `emailVerified`. */
export function LinkEmailFlow(): ReactNode {
  const { t } = useTranslation();
  const { storage } = useAccount();
  const requests = useEmailCodeRequests();
  const renderTakenAddress = use(TakenAddressContext);
  const [takenAddress, setTakenAddress] = useState<TakenAddress | null>(null);

  if (takenAddress) {
    return renderTakenAddress({ ...takenAddress, onChangeAddress: () => setTakenAddress(null) });
  }
  return (
    <EmailCodeFlow
      storage={storage}
      addressMessage={t('auth.linkMessage')}
      requestCode={requests.requestLinkCode}
      verifyCode={requests.verifyLinkCode}
      onVerified={async ({ status, customToken }, email) => {
        if (status === 'taken') return setTakenAddress({ email, customToken });
        // A change of address can revoke the refresh token, so the same uid signs in again.
        await requests.signIn(customToken);
      }}
    />
  );
}
