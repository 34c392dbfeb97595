import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import type { Routine } from '@/domain/habits/routines';
import type { PostFormApi } from '@/features/composer/form/postForm';
import { Button } from '@/shared/components/ui/Button';
import { Dialog } from '@/shared/components/ui/Dialog';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { Sheet } from '@/shared/components/ui/Sheet';
import { Tag } from '@/shared/components/ui/Tag';
import { Touchable } from '@/shared/components/ui/Touchable';
import {
  useActionAfterClose,
  useOverlay,
  type VisibilityProps,
} from '@/shared/components/ui/useOverlay';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { applyRoutine } from './applyRoutine';
import { EmptyRoutinesView } from './EmptyRoutinesView';
import { RoutineSummary } from './RoutineSummary';
import { useRoutines } from './useRoutines';

/** Fills New Post from a routine, and asks before it replaces typed text. */
export function RoutinePickerButton({ form }: { form: PostFormApi }): ReactNode {
  const { t } = useTranslation();
  const { data: routines } = useRoutines();
  const sheet = useOverlay();
  const [unconfirmedRoutine, setUnconfirmedRoutine] = useState<Routine | null>(null);
  if (!routines) return null;

  function fillForm(routine: Routine): void {
    const values = form.getValues();
    // The photos stay and the audience's row is out of view, so a private form never turns public.
    const audience = values.audience === 'private' ? 'private' : routine.audience;
    form.reset(applyRoutine(values, { ...routine, audience }), { keepDefaultValues: true });
    setUnconfirmedRoutine(null);
  }

  function selectRoutine(routine: Routine): void {
    const typedText = form.getValues('text').trim();
    if (typedText === '' || routines?.some(({ text }) => text === typedText)) fillForm(routine);
    else setUnconfirmedRoutine(routine);
  }

  return (
    <>
      <Touchable
        aria-label={t('routines.title')}
        onPress={sheet.open}
        className="min-h-11 max-w-[50%] justify-center"
      >
        <Tag icon="repeat" tone="secondary" label={t('routines.title')} />
      </Touchable>
      <RoutineSheet {...sheet.props} routines={routines} onSelect={selectRoutine} />
      <Dialog
        isVisible={unconfirmedRoutine !== null}
        title={t('routines.replaceTitle')}
        message={t('routines.replaceMessage')}
        confirmLabel={t('routines.replaceConfirm')}
        onConfirm={() => unconfirmedRoutine && fillForm(unconfirmedRoutine)}
        onClose={() => setUnconfirmedRoutine(null)}
      />
    </>
  );
}

interface RoutineSheetProps extends VisibilityProps {
  routines: Routine[];
  /** Called once the sheet is hidden, so that it can open a dialog on iOS. */
  onSelect: (routine: Routine) => void;
}

function RoutineSheet({ routines, onSelect, ...sheetProps }: RoutineSheetProps): ReactNode {
  const { t } = useTranslation();
  const { closeAndRun, onHidden } = useActionAfterClose(sheetProps.onClose);

  return (
    <Sheet {...sheetProps} title={t('routines.title')} onHidden={onHidden}>
      {routines.length === 0 ? (
        <EmptyRoutinesView onAdd={() => closeAndRun(() => router.navigate('/edit-routine'))} />
      ) : (
        <>
          <RowGroup>
            {routines.map((routine) => (
              <Touchable
                key={routine.id}
                aria-label={routine.text}
                onPress={() => closeAndRun(() => onSelect(routine))}
                className="flex-row"
              >
                <RoutineSummary routine={routine} />
              </Touchable>
            ))}
          </RowGroup>
          <Button
            label={t('routines.editAll')}
            variant="text"
            onPress={() => closeAndRun(() => router.navigate('/routines'))}
          />
        </>
      )}
    </Sheet>
  );
}
