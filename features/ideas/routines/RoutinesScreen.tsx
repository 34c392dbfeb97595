import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_ROUTINE_COUNT, type Routine } from '@/domain/habits/routines';
import { Banner } from '@/shared/components/ui/Banner';
import { Button } from '@/shared/components/ui/Button';
import { IconButton } from '@/shared/components/ui/IconButton';
import { LoadingView } from '@/shared/components/ui/LoadingView';
import { Page } from '@/shared/components/ui/Page';
import { PageBody } from '@/shared/components/ui/PageBody';
import { PageHeader } from '@/shared/components/ui/PageHeader';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { RowsSkeleton } from '@/shared/components/ui/RowsSkeleton';
import { Touchable } from '@/shared/components/ui/Touchable';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { EmptyRoutinesView } from './EmptyRoutinesView';
import { RoutineSummary } from './RoutineSummary';
import { useMoveRoutine, useRoutines } from './useRoutines';

export function RoutinesScreen(): ReactNode {
  const { t } = useTranslation();
  const { data: routines, error, retry } = useRoutines();
  return (
    <Page>
      <PageHeader title={t('routines.title')} />
      {routines ? (
        <PageBody>
          {routines.length === 0 ? (
            <EmptyRoutinesView onAdd={openNewRoutine} />
          ) : (
            <RoutineList routines={routines} />
          )}
        </PageBody>
      ) : (
        <LoadingView error={error} onRetry={retry} skeleton={<RowsSkeleton rowCount={3} />} />
      )}
    </Page>
  );
}

function openNewRoutine(): void {
  router.navigate('/edit-routine');
}

function RoutineList({ routines }: { routines: Routine[] }): ReactNode {
  const { t } = useTranslation();
  const moveRoutine = useMoveRoutine(routines);

  return (
    <>
      <PhraseText variant="caption">{t('routines.listHint')}</PhraseText>
      <RowGroup>
        {routines.map((routine, index) => (
          <EditableRow
            key={routine.id}
            routine={routine}
            isFirst={index === 0}
            isLast={index === routines.length - 1}
            onMove={(offset) => moveRoutine(index, index + offset)}
          />
        ))}
      </RowGroup>
      {routines.length < MAX_ROUTINE_COUNT ? (
        <Button label={t('routines.add')} icon="add" variant="soft" onPress={openNewRoutine} />
      ) : (
        <Banner
          icon="information-circle"
          tone="secondary"
          message={t('routines.limitReached', { count: MAX_ROUTINE_COUNT })}
        />
      )}
    </>
  );
}

interface EditableRowProps {
  routine: Routine;
  isFirst: boolean;
  isLast: boolean;
  onMove: (offset: number) => void;
}

function EditableRow({ routine, isFirst, isLast, onMove }: EditableRowProps): ReactNode {
  const { t } = useTranslation();
  const { id: routineId, text } = routine;
  return (
    <View className="flex-row items-center pr-1">
      <Touchable
        aria-label={t('routines.editLabel', { text })}
        href={{ pathname: '/edit-routine', params: { routineId } }}
        className="flex-1 flex-row"
      >
        <RoutineSummary routine={routine} />
      </Touchable>
      <IconButton
        icon="arrow-up"
        color="primary"
        label={t('routines.moveUp', { text })}
        isDisabled={isFirst}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon="arrow-down"
        color="primary"
        label={t('routines.moveDown', { text })}
        isDisabled={isLast}
        onPress={() => onMove(1)}
      />
    </View>
  );
}
