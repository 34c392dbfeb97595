import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import type { GroupEvent } from '@/domain/events/event';
import { getJstDate } from '@/domain/time/calendar';
import { useIsImportingPhotos } from '@/features/photos/hooks/usePhotoSources';
import { useAccount } from '@/shared/account/account';
import { Banner } from '@/shared/components/ui/Banner';
import { Button } from '@/shared/components/ui/Button';
import { RemovalDialog } from '@/shared/components/ui/RemovalDialog';
import { showErrorToast } from '@/shared/components/ui/toastStore';
import { useOverlay } from '@/shared/components/ui/useOverlay';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { UnsavedChangesGuard } from '@/shared/navigation/UnsavedChangesGuard';
import { getNow } from '@/shared/time/clock';
import { SAVED_EVENT_DRAFT, type EventDraft } from './eventDraft';
import {
  buildEmptyEventForm,
  buildEventFormSchema,
  convertToEventForm,
  getRepeatDate,
  type EventFormValues,
} from './eventForm';
import { EventForm } from './EventForm';
import { useCreateEvent } from './useSaveEvent';

interface NewEventFormProps {
  draft: EventDraft | null;
  /** The event to repeat. It takes precedence over `draft`, which then stays saved. */
  source?: GroupEvent;
}

export function NewEventForm({ draft, source }: NewEventFormProps): ReactNode {
  const { storage } = useAccount();
  const isDraftOwner = !source || !draft;
  // A draft whose submission got no response keeps its id, so that it is published once.
  const [eventId, setEventId] = useState(() => (!source && draft?.submittedId) || randomUUID());
  const [isRestored, setIsRestored] = useState(!source && draft !== null);
  const isImportingPhotos = useIsImportingPhotos();
  const form = useForm({
    resolver: zodResolver(buildEventFormSchema()),
    defaultValues: source
      ? buildRepeatForm(source)
      : (draft?.values ?? buildEmptyEventForm(getNow())),
    shouldFocusError: false,
  });
  const { getValues, subscribe, formState } = form;
  const submission = useCreateEvent(eventId, isDraftOwner ? getValues : null);

  useEffect(() => {
    function saveValues(): void {
      storage
        .write(SAVED_EVENT_DRAFT, { values: getValues(), submittedId: null })
        .catch(showErrorToast);
    }
    if (!isDraftOwner || submission.isPending || submission.isSuccess) return undefined;
    return subscribe({ formState: { values: true }, callback: saveValues });
  }, [storage, getValues, subscribe, isDraftOwner, submission.isPending, submission.isSuccess]);

  // An effect, because the guard must have rendered as inactive before the screen closes.
  useEffect(() => {
    if (submission.isSuccess) router.replace(`/event/${eventId}`);
  }, [eventId, submission.isSuccess]);

  function discardDraft(): void {
    form.reset(buildEmptyEventForm(getNow()));
    setIsRestored(false);
    setEventId(randomUUID());
    storage.remove(SAVED_EVENT_DRAFT).catch(showErrorToast);
  }

  return (
    <>
      <EventForm form={form} isNew submission={submission}>
        {isRestored && <RestoredDraftBanner onDiscard={discardDraft} />}
      </EventForm>
      <UnsavedChangesGuard
        isImportingPhotos={isImportingPhotos}
        hasChanges={formState.isDirty && !isDraftOwner && !submission.isSuccess}
      />
    </>
  );
}

/** An upload belongs to one event, so the cover is not repeated. */
function buildRepeatForm(source: GroupEvent): EventFormValues {
  const date = getRepeatDate(source.date, getJstDate(getNow()));
  return { ...convertToEventForm(source), date, cover: null };
}

function RestoredDraftBanner({ onDiscard }: { onDiscard: () => void }): ReactNode {
  const { t } = useTranslation();
  const dialog = useOverlay();
  return (
    <Banner icon="document-text" tone="secondary" message={t('eventForm.draftRestored')}>
      <Button
        label={t('composer.startOver')}
        variant="text"
        isCompact
        onPress={dialog.open}
        className="-mr-3"
      />
      <RemovalDialog
        {...dialog.props}
        title={t('composer.startOverTitle')}
        message={t('eventForm.discardMessage')}
        confirmLabel={t('unsavedChanges.discard')}
        onConfirmed={onDiscard}
      />
    </Banner>
  );
}
