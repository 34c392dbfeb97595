import type { ReactNode } from 'react';
import { Page } from '@/shared/components/ui/Page';
import { useStoredValue } from '@/shared/storage/useStoredValue';
import { SAVED_DRAFT } from './draft';
import { NewPostForm } from './NewPostForm';

export function NewPostScreen(): ReactNode {
  const draft = useStoredValue(SAVED_DRAFT);
  return <Page>{draft !== undefined && <NewPostForm draftValues={draft?.values} />}</Page>;
}
