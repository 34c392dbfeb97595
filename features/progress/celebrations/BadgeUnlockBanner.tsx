import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp, FadeOut, ZoomIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { BadgeDefinition } from '@/domain/badges/badges';
import { IconButton } from '@/shared/components/ui/IconButton';
import { Touchable } from '@/shared/components/ui/Touchable';
import { Typography } from '@/shared/components/ui/Typography';
import { FLOATING_SHADOW, MOTION_DURATION_MS } from '@/shared/theme/tokens';
import { Medallion } from '../badges/Medallion';
import { CelebrationBackdrop } from './CelebrationBackdrop';

const DISPLAY_DURATION_MS = 6_000;

interface BadgeUnlockBannerProps {
  badge: BadgeDefinition;
  /** Must be memoised: a new function restarts the timeout. */
  onClose: () => void;
}

/** Announces a badge at the top edge, clear of toasts. The screen under it stays usable. */
export function BadgeUnlockBanner({ badge, onClose }: BadgeUnlockBannerProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const name = t(`badges.names.${badge.id}`);
  const goal = t(`badges.metrics.${badge.metric}.goal`, { count: badge.target });
  const announcement = `${t('celebrations.newBadge')}, ${name}, ${goal}`;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
    const timeout = setTimeout(onClose, DISPLAY_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [announcement, onClose]);

  function openCollection(): void {
    onClose();
    router.navigate('/badges');
  }

  return (
    <Animated.View
      entering={FadeInUp.duration(MOTION_DURATION_MS)}
      exiting={FadeOut.duration(MOTION_DURATION_MS)}
      style={{ position: 'absolute', left: 10, right: 10, top: insets.top + 6 }}
    >
      <View className="rounded-card" style={FLOATING_SHADOW}>
        <View className="flex-row overflow-hidden rounded-card border border-white/15">
          <CelebrationBackdrop centerX="15%" centerY="50%" />
          <Touchable
            aria-label={announcement}
            onPress={openCollection}
            className="flex-1 flex-row items-center gap-3 py-2.5 pl-3.5"
          >
            <Animated.View entering={ZoomIn.delay(MOTION_DURATION_MS).duration(MOTION_DURATION_MS)}>
              <Medallion badge={badge} size={68} />
            </Animated.View>
            <View className="flex-1">
              <Typography variant="small" color="highlight" className="uppercase tracking-[2px]">
                {t('celebrations.newBadge')}
              </Typography>
              <Typography variant="subtitle" color="on-media">
                {name}
              </Typography>
              <Typography variant="caption" color="on-media">
                {goal}
              </Typography>
            </View>
          </Touchable>
          <IconButton
            icon="close"
            color="on-media"
            label={t('celebrations.dismissBadge')}
            onPress={onClose}
          />
        </View>
      </View>
    </Animated.View>
  );
}
