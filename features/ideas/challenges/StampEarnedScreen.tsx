import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { CHALLENGE_DAY_COUNT } from '@/domain/habits/challenges';
import { listMonthlyCelebrations } from '@/domain/habits/monthlyCelebrations';
import { CelebrationPage } from '@/features/progress/celebrations/CelebrationPage';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { MOTION_DURATION_MS } from '@/shared/theme/tokens';
import { useOwnActivity } from '../today/useOwnActivity';
import { formatChallengeMonth } from './challengeLabels';
import { Stamp } from './Stamp';

/** Celebrates the stamp of the `month` parameter. */
export function StampEarnedScreen(): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { month } = useLocalSearchParams<{ month?: string }>();
  const { today, activeDates } = useOwnActivity();
  const challenge = listMonthlyCelebrations(today, activeDates).find(
    (celebration) => celebration.challenge.month === month,
  )?.challenge;
  if (!challenge?.isCompleted) return <Redirect href="/badges" />;

  return (
    <CelebrationPage
      action={{ label: t('challenges.openStampCard'), onPress: () => router.replace('/badges') }}
    >
      <Animated.View entering={ZoomIn.delay(MOTION_DURATION_MS).duration(MOTION_DURATION_MS)}>
        <Stamp challenge={challenge} size={Math.round(height * 0.28)} />
      </Animated.View>
      <PhraseText variant="strong" color="highlight" className="mt-5 text-center">
        {t(`challenges.themes.${challenge.name}.title`)}
      </PhraseText>
      <PhraseText role="heading" variant="title" color="on-media" className="text-center">
        {t('challenges.completedTitle', { month: formatChallengeMonth(challenge) })}
      </PhraseText>
      <PhraseText color="on-media" className="text-center">
        {t('challenges.completedMessage', {
          count: CHALLENGE_DAY_COUNT,
          stamp: t(`challenges.themes.${challenge.name}.stamp`),
        })}
      </PhraseText>
    </CelebrationPage>
  );
}
