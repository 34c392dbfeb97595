import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Post } from '@/domain/posts/post';
import { CommentButton } from '@/features/comments/components/CommentButton';
import { LikeButton } from '@/features/likes/components/LikeButton';
import { TipButton } from '@/features/tips/components/TipButton';

/** The action row of a post, on its card and on Post Detail. */
export function PostActions({ post }: { post: Post }): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-3.5 pb-1">
      <View className="flex-row items-center gap-3">
        <LikeButton post={post} />
        <CommentButton post={post} />
      </View>
      <TipButton post={post} />
    </View>
  );
}
