import { useQuery } from '@tanstack/react-query';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { useStore } from 'zustand';
import type { Post } from '@/domain/posts/post';
import { useAccount } from '@/shared/account/account';
import { Icon } from '@/shared/components/ui/Icon';
import { showErrorToast, showToast } from '@/shared/components/ui/toastStore';
import { Touchable } from '@/shared/components/ui/Touchable';
import { Typography } from '@/shared/components/ui/Typography';
import { formatNumber } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { MOTION_DURATION_MS } from '@/shared/theme/tokens';
import { useCachedPost } from '../hooks/useCachedPost';
import { likeCache } from './likeRepository';
import { getPendingLikes, toggleLike, type LikeState } from './toggleLike';

export function LikeButton({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { isLiked, likeCount } = useLikeState(post);
  const [pressCount, setPressCount] = useState(0);
  const heart = <Icon name={isLiked ? 'heart' : 'heart-outline'} size={21} color="primary" />;

  function handlePress(): void {
    if (post.authorId === account.uid) return showToast(t('errors.self-like'), 'info');

    void impactAsync(ImpactFeedbackStyle.Light);
    setPressCount(pressCount + 1);
    toggleLike(account, post.id, { isLiked, likeCount }).catch(showErrorToast);
  }

  return (
    <Touchable
      aria-label={t('posts.like', { count: likeCount })}
      aria-selected={isLiked}
      onPress={handlePress}
      className="min-h-11 justify-center"
    >
      <View className="min-h-9 flex-row items-center gap-1.5 rounded-full bg-primary-soft px-3.5">
        {pressCount === 0 ? heart : <Bounce key={pressCount}>{heart}</Bounce>}
        <Typography variant="strong" color="primary">
          {formatNumber(likeCount)}
        </Typography>
      </View>
    </Touchable>
  );
}

/** Animates once, on mounting. A card that is only read needs no animated view. */
function Bounce({ children }: PropsWithChildren): ReactNode {
  const scale = useSharedValue(1);
  const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(
      withSequence(
        withTiming(1.35, { duration: 90 }),
        withSpring(1, { duration: MOTION_DURATION_MS, dampingRatio: 0.4 }),
      ),
    );
  }, [scale]);

  return <Animated.View style={style}>{children}</Animated.View>;
}

function useLikeState(post: Post): LikeState {
  const account = useAccount();
  const pendingState = useStore(getPendingLikes(account), (states) => states[post.id]);
  const { data: isLiked = false } = useQuery(likeCache.buildQuery(account, post.id));
  // The list passes a new `post` one tick after the pending state ends.
  const { likeCount } = useCachedPost(post.id) ?? post;
  return pendingState ?? { isLiked, likeCount };
}
