import type { ReactNode } from 'react';
import { Button } from '@/shared/components/ui/Button';
import { showErrorToast } from '@/shared/components/ui/toastStore';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useServices } from '@/shared/services/appServices';
import { useSession } from '../hooks/useSession';
import { endSession } from '../services/deviceData';

/** Returns from Profile Setup to Welcome. An account without a profile has no data. */
export function LeaveSetupButton(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const session = useSession();
  if (session.status !== 'needs-profile') return null;

  return (
    <Button
      label={t('auth.leaveSetup')}
      variant="text"
      isCompact
      onPress={() => void endSession(services, session.account).catch(showErrorToast)}
    />
  );
}
