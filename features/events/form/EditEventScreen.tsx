import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import type { GroupEvent } from '@/domain/events/event';
import { useIsImportingPhotos } from '@/features/photos/hooks/usePhotoSources';
import { Banner } from '@/shared/components/ui/Banner';
import { Page } from '@/shared/components/ui/Page';
import { PageHeader } from '@/shared/components/ui/PageHeader';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { goBack } from '@/shared/navigation/goBack';
import { UnsavedChangesGuard } from '@/shared/navigation/UnsavedChangesGuard';
import { EventLoader } from '../components/EventLoader';
import { buildEventFormSchema, convertToEventForm } from './eventForm';
import { EventForm } from './EventForm';
import { useEditEvent } from './useSaveEvent';

export function EditEventScreen(): ReactNode {
  return <EventLoader isHostOnly renderEvent={(event) => <EventEditor event={event} />} />;
}

function EventEditor({ event }: { event: GroupEvent }): ReactNode {
  const { t } = useTranslation();
  const isImportingPhotos = useIsImportingPhotos();
  const form = useForm({
    resolver: zodResolver(buildEventFormSchema(event.startsAt)),
    defaultValues: convertToEventForm(event),
    shouldFocusError: false,
  });
  const submission = useEditEvent(event.id);

  // An effect, because the guard must have rendered as inactive before the screen closes.
  useEffect(() => {
    if (submission.isSuccess) goBack();
  }, [submission.isSuccess]);

  return (
    <Page>
      <PageHeader title={t('eventForm.editTitle')} exit="close" />
      <EventForm form={form} submission={submission}>
        {event.participantCount > 0 && (
          <Banner icon="notifications" tone="secondary" message={t('eventForm.changeNotice')} />
        )}
      </EventForm>
      <UnsavedChangesGuard
        isImportingPhotos={isImportingPhotos}
        hasChanges={form.formState.isDirty && !submission.isSuccess}
      />
    </Page>
  );
}
