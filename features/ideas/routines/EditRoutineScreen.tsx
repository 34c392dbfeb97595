import { randomUUID } from 'expo-crypto';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { getNextSortIndex, MAX_ROUTINE_COUNT, type Routine } from '@/domain/habits/routines';
import { EditorExit } from '@/features/composer/editPost/EditorExit';
import { buildEmptyPostForm, usePostForm } from '@/features/composer/form/postForm';
import { PostForm } from '@/features/composer/form/PostForm';
import { useDefaultAudience } from '@/features/users/hooks/useSettings';
import { IconButton } from '@/shared/components/ui/IconButton';
import { InlineError } from '@/shared/components/ui/InlineError';
import { Page } from '@/shared/components/ui/Page';
import { PageHeader } from '@/shared/components/ui/PageHeader';
import { RemovalDialog } from '@/shared/components/ui/RemovalDialog';
import { useOverlay } from '@/shared/components/ui/useOverlay';
import { translateError } from '@/shared/i18n/errorMessages';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { getNow } from '@/shared/time/clock';
import { applyRoutine } from './applyRoutine';
import { useRemoveRoutine, useRoutines, useSaveRoutine } from './useRoutines';

/** Edits the routine of the `routineId` parameter, or a new one without it. */
export function EditRoutineScreen(): ReactNode {
  const { data: routines } = useRoutines();
  // The list shows why the routines are not loaded.
  return routines ? <RoutineEditor routines={routines} /> : <Redirect href="/routines" />;
}

function RoutineEditor({ routines }: { routines: Routine[] }): ReactNode {
  const { t } = useTranslation();
  const { routineId } = useLocalSearchParams<{ routineId?: string }>();
  const [initialRoutine] = useState(routines.find((routine) => routine.id === routineId));
  const [id] = useState(() => initialRoutine?.id ?? randomUUID());
  const [openedAt] = useState(getNow);
  const emptyValues = buildEmptyPostForm(openedAt, useDefaultAudience());
  const form = usePostForm(
    initialRoutine ? applyRoutine(emptyValues, initialRoutine) : emptyValues,
    openedAt,
  );
  // Another device can remove or reorder it meanwhile.
  const currentRoutine = routines.find((routine) => routine.id === id);
  const isLimitReached = !currentRoutine && routines.length >= MAX_ROUTINE_COUNT;
  const newRoutine = { id, sortIndex: getNextSortIndex(routines), lastPostedDate: null };
  const saving = useSaveRoutine(currentRoutine ?? newRoutine);
  const removal = useRemoveRoutine(id);
  const error = saving.error ?? removal.error;
  const errorMessage = isLimitReached
    ? t('routines.limitReached', { count: MAX_ROUTINE_COUNT })
    : error && translateError(error);

  return (
    <Page>
      <PageHeader title={t(initialRoutine ? 'routines.editTitle' : 'routines.add')}>
        {initialRoutine && <RemoveRoutineButton onConfirmed={removal.mutate} />}
      </PageHeader>
      <PostForm
        form={form}
        composedAt={openedAt}
        isTemplate
        status={<InlineError message={errorMessage} />}
        submitLabel={t('routines.save')}
        isSubmitting={saving.isPending || saving.isSuccess || removal.isPending}
        onSubmit={saving.mutate}
      />
      <EditorExit control={form.control} isSaved={saving.isSuccess || removal.isSuccess} />
    </Page>
  );
}

function RemoveRoutineButton({ onConfirmed }: { onConfirmed: () => void }): ReactNode {
  const { t } = useTranslation();
  const dialog = useOverlay();
  return (
    <>
      <IconButton
        icon="trash-outline"
        color="danger"
        label={t('routines.remove')}
        onPress={dialog.open}
        className="-mr-2.5"
      />
      <RemovalDialog
        {...dialog.props}
        title={t('routines.removeTitle')}
        message={t('routines.removeMessage')}
        confirmLabel={t('routines.removeConfirm')}
        onConfirmed={onConfirmed}
      />
    </>
  );
}
