import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Post } from '@/domain/posts/post';
import { CategorySymbolTile } from '@/shared/components/CategorySymbol';
import { StoredImage } from '@/shared/components/StoredImage';

interface PostThumbnailProps {
  post: Pick<Post, 'category' | 'photoUrls'> & Partial<Pick<Post, 'status'>>;
  size: number;
}

/** The cover photo. The category's symbol shows while it loads, if it fails and if there is none. */
export function PostThumbnail({ post, size }: PostThumbnailProps): ReactNode {
  const [coverUrl] = post.photoUrls;

  return (
    <View
      aria-hidden
      className="overflow-hidden"
      style={{ width: size, height: size, borderRadius: size * 0.27 }}
    >
      <CategorySymbolTile category={post.category} size={size} />
      {coverUrl !== undefined && (
        <StoredImage
          url={coverUrl}
          variant="thumbnail"
          isHidden={post.status === 'hidden' || post.status === 'private'}
        />
      )}
    </View>
  );
}
