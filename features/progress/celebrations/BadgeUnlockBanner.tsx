import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeIn, ZoomIn } from 'react-native-reanimated';
import type { BadgeDefinition } from '@/domain/badges/badges';
import { FontScaleLimit } from '@/shared/components/ui/FontScaleLimit';
import { IconButton } from '@/shared/components/ui/IconButton';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { Touchable } from '@/shared/components/ui/Touchable';
import { joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { MAX_BAR_FONT_SCALE, MOTION_DURATION_MS } from '@/shared/theme/tokens';
import { Medallion } from '../badges/Medallion';

const DISPLAY_DURATION_MS = 6_000;
const MAX_MEDALLION_COUNT = 2;

interface BadgeUnlockBannerProps {
  badges: BadgeDefinition[];
  /** Must be memoised: a new function restarts the timeout. */
  onClose: () => void;
}

/** Announces badges that were earned together. A single badge also shows its goal. */
export function BadgeUnlockBanner({ badges, onClose }: BadgeUnlockBannerProps): ReactNode {
  const { t } = useTranslation();
  const [firstBadge] = badges;
  const title = t('celebrations.newBadge', { count: badges.length });
  const names = joinDetails(...badges.map(({ id }) => t(`badges.names.${id}`)));
  const goal =
    firstBadge && badges.length === 1
      ? t(`badges.metrics.${firstBadge.metric}.goal`, { count: firstBadge.target })
      : null;
  const announcement = [title, names, goal].filter(Boolean).join(', ');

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
    <Animated.View entering={FadeIn.duration(MOTION_DURATION_MS)}>
      <View className="flex-row items-center bg-points-soft pr-1.5">
        <Touchable
          aria-label={announcement}
          onPress={openCollection}
          className="flex-1 flex-row items-center gap-3 py-2.5 pl-4"
        >
          <MedallionStack badges={badges.slice(0, MAX_MEDALLION_COUNT)} />
          <View className="flex-1">
            <FontScaleLimit value={MAX_BAR_FONT_SCALE}>
              <PhraseText variant="small" color="points">
                {title}
              </PhraseText>
              <PhraseText variant="heading" numberOfLines={2}>
                {names}
              </PhraseText>
              {goal !== null && (
                <PhraseText variant="caption" color="text">
                  {goal}
                </PhraseText>
              )}
            </FontScaleLimit>
          </View>
        </Touchable>
        <IconButton icon="close" label={t('celebrations.dismissBadge')} onPress={onClose} />
      </View>
    </Animated.View>
  );
}

function MedallionStack({ badges }: { badges: BadgeDefinition[] }): ReactNode {
  return (
    <Animated.View entering={ZoomIn.delay(MOTION_DURATION_MS).duration(MOTION_DURATION_MS)}>
      <View className="flex-row pl-3">
        {badges.map((badge) => (
          <View key={badge.id} className="-ml-3">
            <Medallion badge={badge} size={56} />
          </View>
        ))}
      </View>
    </Animated.View>
  );
}
