import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PhotoCarousel } from '@/features/photos/components/PhotoCarousel';
import { PostMetadata } from './PostMetadata';
import { PostText, type PostTextProps } from './PostText';
import { PostTextPanel } from './PostTextPanel';

export function PostBody({ post, isExpanded }: PostTextProps): ReactNode {
  const hasPhotos = post.photoUrls.length > 0;

  return (
    <>
      {hasPhotos ? (
        <PhotoCarousel photoUrls={post.photoUrls} isHidden={post.status !== 'visible'} />
      ) : (
        <PostTextPanel post={post} isExpanded={isExpanded} />
      )}
      <View className="gap-2 px-3.5 pt-3">
        {hasPhotos && <PostText post={post} isExpanded={isExpanded} />}
        <PostMetadata post={post} isExpanded={isExpanded} />
      </View>
    </>
  );
}
