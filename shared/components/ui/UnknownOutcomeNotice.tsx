import type { ReactNode } from 'react';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useCheckPhase } from '@/shared/outcomes/confirmOutcome';
import { Banner } from './Banner';

/** Renders nothing unless a request without a response is waiting for a connection. */
export function UnknownOutcomeNotice(): ReactNode {
  const { t } = useTranslation();
  if (useCheckPhase() !== 'waiting') return null;
  return <Banner icon="cloud-offline" message={t('outcomes.waitingMessage')} />;
}
