import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { OwnPosition } from '@/domain/points/ranking';
import { useCurrentUser } from '@/shared/account/currentUser';
import { Avatar } from '@/shared/components/ui/Avatar';
import { Icon, type IconName } from '@/shared/components/ui/Icon';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { Touchable } from '@/shared/components/ui/Touchable';
import { Typography } from '@/shared/components/ui/Typography';
import { formatNumber } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { FLOATING_SHADOW, HEADER_GRADIENT, MAX_BAR_FONT_SCALE } from '@/shared/theme/tokens';
import { useIsNarrow } from '@/shared/theme/useIsNarrow';

const TEXT_PROPS = { color: 'on-media', maxFontSizeMultiplier: MAX_BAR_FONT_SCALE } as const;

interface PinnedBarProps {
  /** Defaults to "You". */
  title?: string;
  message: string;
  /** Defaults to opening the user's profile. */
  onPress?: () => void;
  ownPosition?: OwnPosition;
  actionIcon?: IconName;
  accessibilityLabel?: string;
}

/** The signed-in user's row, which floats over the end of the list. */
export function PinnedBar(props: PinnedBarProps): ReactNode {
  const { t } = useTranslation();
  const { title = t('ranking.you'), message, onPress, ownPosition, actionIcon } = props;
  const user = useCurrentUser();
  const isNarrow = useIsNarrow();

  return (
    <View className="mx-2.5 -mt-5 mb-2 rounded-card" style={FLOATING_SHADOW}>
      <Touchable
        aria-label={`${props.accessibilityLabel ?? title}, ${message}`}
        onPress={() => (onPress ? onPress() : router.navigate('/profile'))}
        className="min-h-16 flex-row items-center gap-2.5 overflow-hidden rounded-card px-4 py-2"
      >
        <LinearGradient
          colors={HEADER_GRADIENT}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
        {ownPosition && (
          <Typography {...TEXT_PROPS} variant="strong" className="min-w-6 text-center">
            {formatNumber(ownPosition.position)}
          </Typography>
        )}
        {!isNarrow && (
          <View className="rounded-full bg-on-media p-0.5">
            <Avatar user={user} size={36} />
          </View>
        )}
        <View className="flex-1">
          <PhraseText {...TEXT_PROPS} variant="strong">
            {title}
          </PhraseText>
          <PhraseText {...TEXT_PROPS} variant="caption">
            {message}
          </PhraseText>
        </View>
        {ownPosition && (
          <Typography {...TEXT_PROPS} variant="heading">
            {formatNumber(ownPosition.points)}
          </Typography>
        )}
        {actionIcon && <Icon name={actionIcon} size={24} color="on-media" />}
      </Touchable>
    </View>
  );
}
