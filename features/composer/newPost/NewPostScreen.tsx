import type { ReactNode } from 'react';
import { Page } from '@/shared/components/ui/Page';
import { useStoredValue } from '@/shared/storage/useStoredValue';
import { SAVED_DRAFT } from './draft';
import { NewPostForm, type NewPostFormProps } from './NewPostForm';
import { usePostPrefill } from './prefill';

export function NewPostScreen({ HeaderAction }: Pick<NewPostFormProps, 'HeaderAction'>): ReactNode {
  const draft = useStoredValue(SAVED_DRAFT);
  const prefill = usePostPrefill();
  return (
    <Page>
      {draft !== undefined && (
        <NewPostForm draftValues={draft?.values} prefill={prefill} HeaderAction={HeaderAction} />
      )}
    </Page>
  );
}
