import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';
import type { Post } from '@/domain/posts/post';
import { LikeButton } from '../likes/LikeButton';
import { CommentButton } from './CommentButton';

export interface PostActionsProps {
  post: Post;
  /** Passed in by the screen, because payments is in a higher layer. */
  TipButton: ComponentType<{ post: Post }>;
  onComment: () => void;
}

/** The action row of a post, on its card and on Post Detail. */
export function PostActions({ post, TipButton, onComment }: PostActionsProps): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-3.5 pb-1">
      <View className="flex-row items-center gap-3">
        <LikeButton post={post} />
        <CommentButton post={post} onPress={onComment} />
      </View>
      <TipButton post={post} />
    </View>
  );
}
