import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CHALLENGE_DAY_COUNT } from '@/domain/habits/challenges';
import { ProgressBar } from '@/shared/components/ui/ProgressBar';
import { Typography } from '@/shared/components/ui/Typography';
import { formatChallengeName, formatChallengeProgress } from './challengeLabels';
import { useCurrentChallenge } from './useCurrentChallenge';

/** The footer of the points toast. */
export function ChallengeProgress(): ReactNode {
  const challenge = useCurrentChallenge();
  const name = formatChallengeName(challenge);
  return (
    <View className="gap-2">
      <ProgressBar fraction={challenge.dayCount / CHALLENGE_DAY_COUNT} label={name} />
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Typography variant="caption">{name}</Typography>
        <Typography variant="caption">{formatChallengeProgress(challenge)}</Typography>
      </View>
    </View>
  );
}
