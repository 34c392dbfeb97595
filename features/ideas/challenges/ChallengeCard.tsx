import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CHALLENGE_DAY_COUNT } from '@/domain/habits/challenges';
import { Scene } from '@/shared/components/illustrations/Scene';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { ProgressBar } from '@/shared/components/ui/ProgressBar';
import { Touchable } from '@/shared/components/ui/Touchable';
import { Typography } from '@/shared/components/ui/Typography';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useCategoryColors } from '@/shared/theme/useCategoryColors';
import { useIsNarrow } from '@/shared/theme/useIsNarrow';
import { useTheme } from '@/shared/theme/useTheme';
import { formatChallengeName, formatChallengeProgress } from './challengeLabels';
import { Stamp } from './Stamp';
import { useCurrentChallenge } from './useCurrentChallenge';

/** This month's challenge. It opens the stamp card. */
export function ChallengeCard(): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const challenge = useCurrentChallenge();
  const { category, dayCount, isCompleted } = challenge;
  const { foreground, background } = useCategoryColors(category);
  const accentColor = useTheme().scheme === 'dark' ? 'primary' : foreground;
  const name = formatChallengeName(challenge);
  const title = t(`challenges.themes.${challenge.name}.title`);

  return (
    <Touchable
      aria-label={`${name}, ${title}, ${formatChallengeProgress(challenge)}`}
      href="/badges"
      className="gap-1 rounded-card px-4 py-3"
      style={{ backgroundColor: background }}
    >
      <View className="flex-row items-center gap-1">
        <View className="flex-1 gap-0.5">
          <Typography variant="label" color={accentColor}>
            {name}
          </Typography>
          <PhraseText variant={isNarrow ? 'heading' : 'subtitle'}>{title}</PhraseText>
          <PhraseText variant="caption">
            {isCompleted
              ? t('challenges.completed')
              : t('challenges.goal', { count: CHALLENGE_DAY_COUNT })}
          </PhraseText>
        </View>
        {isCompleted ? (
          <Stamp challenge={challenge} size={isNarrow ? 84 : 104} />
        ) : (
          <Scene name={category} width={isNarrow ? 104 : 146} />
        )}
      </View>
      <View className="flex-row items-center gap-2.5">
        <View className="flex-1">
          <ProgressBar
            fraction={dayCount / CHALLENGE_DAY_COUNT}
            label={name}
            color={accentColor}
            trackColor="surface"
          />
        </View>
        <Typography variant="strong">{`${dayCount} / ${CHALLENGE_DAY_COUNT}`}</Typography>
      </View>
    </Touchable>
  );
}
