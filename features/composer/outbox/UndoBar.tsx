import { focusManager } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useAccount } from '@/shared/account/account';
import { hideToast, showErrorToast } from '@/shared/components/ui/toastStore';
import { Touchable } from '@/shared/components/ui/Touchable';
import { Typography } from '@/shared/components/ui/Typography';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { DARK_COLORS, FLOATING_SHADOW, MOTION_DURATION_MS } from '@/shared/theme/tokens';
import { discardQueuedPost, endUndoPeriod } from './outboxActions';
import { getOutbox } from './outboxStore';
import { useUnsentPosts } from './useUnsentPosts';

const UNDO_PERIOD_MS = 5_000;
const TAB_BAR_CLEARANCE = 80;

/** Offers to undo the latest post of enqueueUndoablePost, and then releases it to the sender. */
export function UndoBar(): ReactNode {
  const { t } = useTranslation();
  const outbox = getOutbox(useAccount());
  const bottom = useSafeAreaInsets().bottom + TAB_BAR_CLEARANCE;
  const latestId = useStore(outbox, ({ undoableIds }) => undoableIds.at(-1));
  const post = useUnsentPosts().find(({ id }) => id === latestId);

  useEffect(() => {
    if (!latestId) return undefined;
    hideToast();
    AccessibilityInfo.announceForAccessibility(t('routines.undoHint'));
    const timeout = setTimeout(() => endUndoPeriod(outbox), UNDO_PERIOD_MS);
    // Timers stop in the background, where the post would wait for the next opening.
    const unsubscribe = focusManager.subscribe(() => endUndoPeriod(outbox));
    return () => {
      clearTimeout(timeout);
      unsubscribe();
    };
  }, [outbox, latestId, t]);

  if (!post) return null;
  return (
    <Animated.View
      entering={FadeInDown.duration(MOTION_DURATION_MS)}
      exiting={FadeOut.duration(MOTION_DURATION_MS)}
      style={{ position: 'absolute', left: 16, right: 16, bottom }}
    >
      <View
        className="flex-row items-center rounded-card border border-white/15 pl-4"
        style={[FLOATING_SHADOW, { backgroundColor: DARK_COLORS.border }]}
      >
        <View className="flex-1 py-2.5">
          <Typography variant="strong" color="on-media">
            {t('routines.posting')}
          </Typography>
          <Typography variant="caption" color={DARK_COLORS['text-muted']} numberOfLines={1}>
            {post.content.text}
          </Typography>
        </View>
        <Touchable
          aria-label={t('routines.undo')}
          onPress={() => void discardQueuedPost(outbox, post.id).catch(showErrorToast)}
          className="justify-center self-stretch px-4"
        >
          <Typography variant="button" color={DARK_COLORS.primary}>
            {t('routines.undo')}
          </Typography>
        </Touchable>
      </View>
    </Animated.View>
  );
}
