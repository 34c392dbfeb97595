import type { ReactNode } from 'react';
import { getDailyIdea } from '@/domain/ideas/dailyIdea';
import { calculateActivityPoints } from '@/domain/points/activityPoints';
import { RANK_THRESHOLDS } from '@/domain/points/ranks';
import { useCurrentUser } from '@/shared/account/currentUser';
import { Card } from '@/shared/components/ui/Card';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { RoutineChips } from '../routines/RoutineChips';
import { DailyIdea } from './DailyIdea';
import { useOwnActivity } from './useOwnActivity';
import { WeekRow } from './WeekRow';

/** Today's idea until today has a deed, the week, and the routines. All of it is on the device. */
export function TodayCard(): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const activity = useOwnActivity();
  const { today, activeDates } = activity;
  const isNewUser = user.totalPoints === 0 && activeDates.length === 0;

  return (
    <Card testID="today-card" className="mx-4 mb-3">
      {!activeDates.includes(today) && <DailyIdea idea={getDailyIdea(user.id, today)} />}
      {isNewUser && (
        <PhraseText variant="caption" className="px-3.5 pt-1">
          {t('ideas.introduction', {
            points: calculateActivityPoints(0),
            threshold: RANK_THRESHOLDS.B,
          })}
        </PhraseText>
      )}
      <WeekRow {...activity} />
      <RoutineChips />
    </Card>
  );
}
