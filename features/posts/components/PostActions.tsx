import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';
import type { Post } from '@/domain/posts/post';
import { Icon } from '@/shared/components/ui/Icon';
import { Touchable } from '@/shared/components/ui/Touchable';
import { Typography } from '@/shared/components/ui/Typography';
import { formatNumber } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useAcceptsComments } from '../hooks/useAcceptsComments';
import { LikeButton } from '../likes/LikeButton';

export interface PostActionsProps {
  post: Post;
  /** Passed in by the screen, because payments is in a higher layer. */
  TipButton: ComponentType<{ post: Post }>;
  onComment: () => void;
}

/** The action row of a post, on its card and on Post Detail. */
export function PostActions({ post, TipButton, onComment }: PostActionsProps): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-3.5 pb-2 pt-1">
      <View className="flex-row items-center gap-4">
        <LikeButton post={post} />
        <CommentButton post={post} onPress={onComment} />
      </View>
      <TipButton post={post} />
    </View>
  );
}

function CommentButton({ post, onPress }: { post: Post; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  if (!useAcceptsComments(post) && post.commentCount === 0) return null;
  return (
    <Touchable
      aria-label={t('comments.button', { count: post.commentCount })}
      onPress={onPress}
      className="min-h-11 min-w-14 flex-row items-center gap-1.5"
    >
      <Icon name="chatbubble-outline" size={21} />
      <Typography variant="strong">{formatNumber(post.commentCount)}</Typography>
    </Touchable>
  );
}
