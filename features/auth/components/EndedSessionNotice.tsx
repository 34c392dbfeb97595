import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/shared/components/ui/Banner';
import { useServices } from '@/shared/services/appServices';
import { resolveEndedSession } from '../services/endedSession';

/** Explains a sign-out that the member did not ask for on this device. */
export function EndedSessionNotice(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { data: reason } = useQuery({
    queryKey: ['endedSession'],
    queryFn: () => resolveEndedSession(services),
    staleTime: Infinity,
    gcTime: 0,
  });

  if (!reason) return null;
  return (
    <Banner icon="information-circle" tone="secondary" message={t(`auth.endReasons.${reason}`)} />
  );
}
