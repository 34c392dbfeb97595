import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useId, type ReactNode } from 'react';
import type { GroupEvent } from '@/domain/events/event';
import { VerifyEmailPrompt } from '@/features/auth/components/VerifyEmailPrompt';
import { useAccount } from '@/shared/account/account';
import { useCurrentUser } from '@/shared/account/currentUser';
import { ErrorView } from '@/shared/components/ui/ErrorView';
import { Page } from '@/shared/components/ui/Page';
import { PageBody } from '@/shared/components/ui/PageBody';
import { PageHeader } from '@/shared/components/ui/PageHeader';
import { RowsSkeleton } from '@/shared/components/ui/RowsSkeleton';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { EventLoader } from '../components/EventLoader';
import { loadEventDraft } from './eventDraft';
import { NewEventForm } from './NewEventForm';

/** With `sourceId`, it repeats that event in a later month. */
export function NewEventScreen(): ReactNode {
  const { t } = useTranslation();
  const { emailVerified } = useCurrentUser();
  const { sourceId } = useLocalSearchParams<{ sourceId?: string }>();

  function renderPage(source?: GroupEvent): ReactNode {
    return (
      <Page>
        <PageHeader title={t('eventForm.newTitle')} exit="close" />
        {emailVerified ? (
          <DraftLoader source={source} />
        ) : (
          <PageBody>
            <VerifyEmailPrompt reason="event" />
          </PageBody>
        )}
      </Page>
    );
  }

  return sourceId ? (
    <EventLoader eventId={sourceId} isHostOnly renderEvent={renderPage} />
  ) : (
    renderPage()
  );
}

function DraftLoader({ source }: { source?: GroupEvent }): ReactNode {
  const account = useAccount();
  const { data, error, refetch } = useQuery({
    queryKey: ['eventDraft', useId()],
    queryFn: () => loadEventDraft(account),
    staleTime: Infinity,
    gcTime: 0,
  });
  if (data !== undefined) return <NewEventForm draft={data} source={source} />;
  return error ? <ErrorView error={error} onRetry={() => void refetch()} /> : <RowsSkeleton />;
}
