import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { z } from 'zod';
import { eventContentSchema } from '@/domain/events/eventInput';
import { useAccount } from '@/shared/account/account';
import { confirmOutcomeBriefly } from '@/shared/outcomes/confirmOutcome';
import { useServices } from '@/shared/services/appServices';
import { createPhotoUploader } from '@/shared/services/mediaStore/photoUploader';
import { EVENT_LIST_KEY } from '../services/eventRepository';
import { getFormStart, type ValidEventForm } from './eventForm';

/** Uploads a new cover photo, passes the content to `submitContent`, and reloads the event lists. */
export function useSaveEvent(
  submitContent: (content: z.input<typeof eventContentSchema>) => Promise<unknown>,
): UseMutationResult<void, Error, ValidEventForm> {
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
