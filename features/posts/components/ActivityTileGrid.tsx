import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Post } from '@/domain/posts/post';
import { Scene } from '@/shared/components/illustrations/Scene';
import { StoredImage } from '@/shared/components/StoredImage';
import { Touchable } from '@/shared/components/ui/Touchable';
import { useCategoryColors } from '@/shared/theme/useCategoryColors';
import { openPost } from '../services/openPost';

export const TILES_PER_ROW = 3;
// Two gutters of 16 and two gaps of 6.
const ROW_SPACING = 44;

export function ActivityTileGrid({ posts }: { posts: Post[] }): ReactNode {
  const size = Math.floor((useWindowDimensions().width - ROW_SPACING) / TILES_PER_ROW);

  return (
    <View className="flex-row flex-wrap gap-1.5">
      {posts.map((post) => (
        <ActivityTile key={post.id} post={post} size={size} />
      ))}
    </View>
  );
}

/** A square of the post's cover photo, over its category's scene. */
function ActivityTile({ post, size }: { post: Post; size: number }): ReactNode {
  const { background } = useCategoryColors(post.category);
  const [coverUrl] = post.photoUrls;
  return (
    <Touchable
      role="link"
      aria-label={post.text}
      onPress={() => openPost(post.id)}
      className="items-center justify-center overflow-hidden rounded-button"
      style={{ width: size, height: size, backgroundColor: background }}
    >
      <Scene name={post.category} width={Math.round(size * 1.08)} />
      {coverUrl !== undefined && <StoredImage url={coverUrl} variant="card" />}
    </Touchable>
  );
}
