import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Post } from '@/domain/posts/post';
import { PostFacts } from './PostFacts';
import { PostTextPanel } from './PostTextPanel';
import { openPost } from '../services/openPost';

const MAX_CARD_LINE_COUNT = 5;

interface PostBodyProps {
  post: Post;
  /** Shows all of the text. Otherwise it is clamped, and links to Post Detail. */
  isExpanded?: boolean;
}

export function PostBody({ post, isExpanded }: PostBodyProps): ReactNode {
  const textProps = isExpanded
    ? { selectable: true }
    : {
        numberOfLines: MAX_CARD_LINE_COUNT,
        role: 'link' as const,
        suppressHighlighting: true,
        onPress: () => openPost(post.id),
      };

  return (
    <>
      <PostTextPanel post={post} textProps={textProps} />
      <View className="gap-2 px-3.5 pt-3">
        <PostFacts post={post} isExpanded={isExpanded} />
      </View>
    </>
  );
}
