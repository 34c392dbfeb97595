import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { Icon } from '@/shared/components/ui/Icon';
import { Touchable } from '@/shared/components/ui/Touchable';
import { Typography } from '@/shared/components/ui/Typography';
import { FLOATING_SHADOW, MOTION_DURATION_MS } from '@/shared/theme/tokens';

export function NewActivitiesPill({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const label = t('timeline.newActivities');
  return (
    <Animated.View
      entering={FadeInUp.duration(MOTION_DURATION_MS)}
      style={{ position: 'absolute', top: 8, alignSelf: 'center' }}
    >
      <Touchable
        aria-label={label}
        onPress={onPress}
        className="min-h-11 flex-row items-center gap-1.5 rounded-full bg-primary px-4"
        style={FLOATING_SHADOW}
      >
        <Icon name="arrow-up" size={17} color="on-primary" />
        <Typography variant="strong" color="on-primary">
          {label}
        </Typography>
      </Touchable>
    </Animated.View>
  );
}
