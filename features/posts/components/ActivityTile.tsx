import type { ReactNode } from 'react';
import type { Post } from '@/domain/posts/post';
import { Scene } from '@/shared/components/illustrations/Scene';
import { StoredImage } from '@/shared/components/StoredImage';
import { Touchable } from '@/shared/components/ui/Touchable';
import { useCategoryColors } from '@/shared/theme/useCategoryColors';
import { openPost } from '../services/openPost';

/** A square of the post's cover photo, over its category's scene. */
export function ActivityTile({ post, size }: { post: Post; size: number }): ReactNode {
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
