import { useEffect, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useIsImportingPhotos } from '@/features/photos/hooks/usePhotoSources';
import { goBack } from '@/shared/navigation/goBack';
import { UnsavedChangesGuard } from '@/shared/navigation/UnsavedChangesGuard';
import type { PostFieldProps } from '../form/postForm';

/** Closes the screen once the form is saved. Until then, leaving with changes asks first. */
export function EditorExit({ control, isSaved }: PostFieldProps & { isSaved: boolean }): ReactNode {
  const { isDirty } = useFormState({ control });

  // An effect, because the guard must have rendered as inactive before the screen closes.
  useEffect(() => {
    if (isSaved) goBack();
  }, [isSaved]);

  const isImportingPhotos = useIsImportingPhotos();
  return <UnsavedChangesGuard hasChanges={(isDirty || isImportingPhotos) && !isSaved} />;
}
