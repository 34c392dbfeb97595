import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { CHALLENGE_DAY_COUNT, listChallenges, type Challenge } from '@/domain/habits/challenges';
import { listMonthlyCelebrations } from '@/domain/habits/monthlyCelebrations';
import { getMonthOfDate, getYearNumber } from '@/domain/time/calendar';
import { Button } from '@/shared/components/ui/Button';
import { Card } from '@/shared/components/ui/Card';
import { FontScaleLimit } from '@/shared/components/ui/FontScaleLimit';
import { Footnote } from '@/shared/components/ui/Footnote';
import { PeriodStepper } from '@/shared/components/ui/PeriodStepper';
import { Typography } from '@/shared/components/ui/Typography';
import { useOverlay } from '@/shared/components/ui/useOverlay';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { MAX_TILE_FONT_SCALE } from '@/shared/theme/tokens';
import { useIsNarrow } from '@/shared/theme/useIsNarrow';
import { useOwnActivity } from '../today/useOwnActivity';
import { formatChallengeMonth, formatChallengeProgress } from './challengeLabels';
import { RecapSheet } from './RecapSheet';
import { Stamp } from './Stamp';

/** A year's twelve stamps, and the button that reopens last month's recap. */
export function StampCard(): ReactNode {
  const { t } = useTranslation();
  const { today, activeDates } = useOwnActivity();
  const [year, setYear] = useState(getYearNumber(today));
  const recap = listMonthlyCelebrations(today, activeDates).find(({ type }) => type === 'recap');

  return (
    <Card className="gap-2 px-2 pb-3.5 pt-1">
      <PeriodStepper
        unit="year"
        hasPrevious={year > getYearNumber(activeDates[0] ?? today)}
        hasNext={year < getYearNumber(today)}
        onStep={(offset) => setYear(year + offset)}
      >
        <Typography role="heading" variant="strong">
          {t('challenges.stampCard', { year })}
        </Typography>
      </PeriodStepper>
      <View className="flex-row flex-wrap gap-y-2.5">
        <FontScaleLimit value={MAX_TILE_FONT_SCALE}>
          {listChallenges(year, activeDates).map((challenge) => (
            <StampTile
              key={challenge.name}
              challenge={challenge}
              isCurrent={challenge.month === getMonthOfDate(today)}
            />
          ))}
        </FontScaleLimit>
      </View>
      <Footnote className="px-1.5 pt-1">
        {t('challenges.stampCardHint', { count: CHALLENGE_DAY_COUNT })}
      </Footnote>
      {recap && <RecapButton challenge={recap.challenge} />}
    </Card>
  );
}

function StampTile({
  challenge,
  isCurrent,
}: {
  challenge: Challenge;
  isCurrent: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { name, dayCount, isCompleted } = challenge;
  const stampName = t(`challenges.themes.${name}.stamp`);

  return (
    <View
      accessible
      aria-label={`${formatChallengeMonth(challenge)}, ${stampName}, ${formatChallengeProgress(challenge)}`}
      className="w-1/4 items-center gap-1"
    >
      <Stamp challenge={challenge} size={useIsNarrow() ? 60 : 72} />
      <View className="flex-row flex-wrap justify-center gap-x-1">
        <Typography variant="small" color={isCompleted || isCurrent ? 'text' : 'text-muted'}>
          {formatChallengeMonth(challenge, 'short')}
        </Typography>
        {isCurrent && !isCompleted && (
          <Typography
            variant="small"
            color="primary"
          >{`${dayCount}/${CHALLENGE_DAY_COUNT}`}</Typography>
        )}
      </View>
    </View>
  );
}

function RecapButton({ challenge }: { challenge: Challenge }): ReactNode {
  const { t } = useTranslation();
  const sheet = useOverlay();
  return (
    <>
      <Button
        label={t('challenges.recapRow', { month: formatChallengeMonth(challenge) })}
        variant="soft"
        isCompact
        onPress={sheet.open}
        className="mx-1.5"
      />
      <RecapSheet challenge={challenge} {...sheet.props} />
    </>
  );
}
