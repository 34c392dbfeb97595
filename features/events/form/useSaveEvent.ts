import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { z } from 'zod';
import {
  createEventContract,
  editEventContract,
  eventContentSchema,
} from '@/domain/events/eventInput';
import { useAccount } from '@/shared/account/account';
import { showToast } from '@/shared/components/ui/toastStore';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { confirmOutcomeBriefly } from '@/shared/outcomes/confirmOutcome';
import { submitChange } from '@/shared/outcomes/submitChange';
import { useServices } from '@/shared/services/appServices';
import { createPhotoUploader } from '@/shared/services/mediaStore/photoUploader';
import { EVENT_LIST_KEY } from '../services/eventRepository';
import { removePublishedDraft, SAVED_EVENT_DRAFT } from './eventDraft';
import { getFormStart, type EventFormValues, type ValidEventForm } from './eventForm';

type EventSubmission = UseMutationResult<void, Error, ValidEventForm>;

/** `getDraftValues` is `null` for a form that does not own the saved draft. */
export function useCreateEvent(
  eventId: string,
  getDraftValues: (() => EventFormValues) | null,
): EventSubmission {
  const { t } = useTranslation();
  const account = useAccount();
  return useSaveEvent(async (content) => {
    const draft = getDraftValues && { values: getDraftValues(), submittedId: eventId };
    if (draft) account.storage.writeInBackground(SAVED_EVENT_DRAFT, draft);
    const input = { ...content, eventId, isAdult: true } as const;
    await submitChange(account, createEventContract, input, t('eventForm.published'));
    // loadEventDraft ignores a published draft that could not be removed.
    if (draft) await Promise.allSettled([removePublishedDraft(account, eventId)]);
    showToast(t('eventForm.published'));
  });
}

export function useEditEvent(eventId: string): EventSubmission {
  const { t } = useTranslation();
  const account = useAccount();
  return useSaveEvent(async (content) => {
    await submitChange(account, editEventContract, { ...content, eventId }, t('eventForm.saved'));
    showToast(t('eventForm.saved'));
  });
}

/** Uploads a new cover photo, passes the content to `submitContent`, and reloads the event lists. */
function useSaveEvent(
  submitContent: (content: z.input<typeof eventContentSchema>) => Promise<unknown>,
): EventSubmission {
  const { queryClient } = useAccount();
  const { fileStore, mediaStore } = useServices();
  const [uploader] = useState(() =>
    createPhotoUploader((fileName) =>
      confirmOutcomeBriefly(() => mediaStore.upload(fileStore.resolveUri(fileName))),
    ),
  );

  return useMutation({
    async mutationFn({ cover, date, time, ...fields }) {
      await submitContent({
        ...fields,
        startsAt: getFormStart({ date, time }).toISOString(),
        coverUrl: cover && (await uploader.ensureUploaded(cover)),
      });
      void queryClient.invalidateQueries({ queryKey: EVENT_LIST_KEY, refetchType: 'none' });
    },
  });
}
