import type { ReactNode } from 'react';
import { View } from 'react-native';
import { isSameDeed, type Routine } from '@/domain/habits/routines';
import { getPeriodAt } from '@/domain/history/period';
import { isCountedForOwner } from '@/domain/users/ownStatistics';
import { buildPeriodPostsQuery } from '@/features/history/services/historyRepository';
import { useAccount } from '@/shared/account/account';
import { LinkRow } from '@/shared/components/ui/LinkRow';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useLiveQuery } from '@/shared/query/useLiveQuery';
import { useNow } from '@/shared/time/useNow';
import { DeedButton } from '../catalog/DeedButton';
import { RoutineSummary } from './RoutineSummary';
import { useRoutinePosting } from './useRoutinePosting';
import { useRoutines } from './useRoutines';

/** The routines on Ideas, each with a button that posts it. */
export function RoutineSection(): ReactNode {
  const { t } = useTranslation();
  const { data: routines = [] } = useRoutines();
  const hasRoutines = routines.length > 0;

  return (
    <>
      <SectionHeading
        title={t('routines.listTitle')}
        link={hasRoutines ? { label: t('routines.edit'), path: '/routines' } : undefined}
      />
      {hasRoutines ? (
        <RoutineRows routines={routines} />
      ) : (
        <RowGroup>
          <LinkRow
            icon="repeat"
            tone="secondary"
            label={t('routines.add')}
            value={t('routines.addHint')}
            href="/edit-routine"
          />
        </RowGroup>
      )}
    </>
  );
}

function RoutineRows({ routines }: { routines: Routine[] }): ReactNode {
  const { data: posts = [] } = useLiveQuery(
    buildPeriodPostsQuery(useAccount(), getPeriodAt(useNow())),
  );
  const monthPosts = posts.filter(isCountedForOwner);
  return (
    <RowGroup>
      {routines.map((routine) => (
        <RoutineRow
          key={routine.id}
          routine={routine}
          monthPostCount={monthPosts.filter((post) => isSameDeed(post, routine)).length}
        />
      ))}
    </RowGroup>
  );
}

function RoutineRow(props: { routine: Routine; monthPostCount: number }): ReactNode {
  const { t } = useTranslation();
  const { isPostedToday, accessibilityLabel, postRoutine, dialog } = useRoutinePosting(
    props.routine,
  );
  return (
    <View className="flex-row items-center pr-3.5">
      <RoutineSummary {...props} />
      <DeedButton
        label={t('routines.post')}
        accessibilityLabel={accessibilityLabel}
        icon={isPostedToday ? 'checkmark' : undefined}
        isSoft={isPostedToday}
        onPress={postRoutine}
      />
      {dialog}
    </View>
  );
}
