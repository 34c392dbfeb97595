import type { ReactNode } from 'react';
import { View, type TextProps } from 'react-native';
import type { Post } from '@/domain/posts/post';
import { PhotoCarousel } from '@/features/photos/components/PhotoCarousel';
import { Typography } from '@/shared/components/ui/Typography';
import { openPost } from '../services/openPost';
import { PostMetadata } from './PostMetadata';
import { PostTextPanel } from './PostTextPanel';

const MAX_CARD_LINE_COUNT = 4;

interface PostBodyProps {
  post: Post;
  /** Shows all of the text. Otherwise the text is clamped, and links to Post Detail. */
  isExpanded?: boolean;
}

export function PostBody({ post, isExpanded }: PostBodyProps): ReactNode {
  const hasPhotos = post.photoUrls.length > 0;
  const textProps: TextProps = isExpanded
    ? { selectable: true }
    : {
        numberOfLines: MAX_CARD_LINE_COUNT,
        role: 'link',
        suppressHighlighting: true,
        onPress: () => openPost(post.id),
      };

  return (
    <>
      {hasPhotos ? (
        <PhotoCarousel photoUrls={post.photoUrls} isHidden={post.status !== 'visible'} />
      ) : (
        <PostTextPanel post={post} textProps={textProps} />
      )}
      <View className="gap-2 px-3.5 pt-3">
        {hasPhotos && <Typography {...textProps}>{post.text}</Typography>}
        <PostMetadata post={post} isExpanded={isExpanded} />
      </View>
    </>
  );
}
