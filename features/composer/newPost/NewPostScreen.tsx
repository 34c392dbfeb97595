import { useState, type ReactNode } from 'react';
import { useSettings } from '@/features/users/hooks/useSettings';
import { Page } from '@/shared/components/ui/Page';
import { useIsOnline } from '@/shared/network/connectivity';
import { useStoredValue } from '@/shared/storage/useStoredValue';
import { SAVED_DRAFT } from './draft';
import { NewPostForm, type NewPostFormProps } from './NewPostForm';
import { NewPostSkeleton } from './NewPostSkeleton';
import { usePostPrefill } from './prefill';

export function NewPostScreen({ HeaderAction }: Pick<NewPostFormProps, 'HeaderAction'>): ReactNode {
  const draft = useStoredValue(SAVED_DRAFT);
  const prefill = usePostPrefill();
  const settings = useSettings();
  // The form reads the default audience once, when it mounts. A reconnection must not unmount it.
  const isPending = useIsOnline() && !settings.data && !settings.error;
  const [isLoadingSettings, setIsLoadingSettings] = useState(isPending);
  if (isLoadingSettings && !isPending) setIsLoadingSettings(false);

  return (
    <Page>
      {isLoadingSettings && <NewPostSkeleton />}
      {draft !== undefined && !isLoadingSettings && (
        <NewPostForm draftValues={draft?.values} prefill={prefill} HeaderAction={HeaderAction} />
      )}
    </Page>
  );
}
