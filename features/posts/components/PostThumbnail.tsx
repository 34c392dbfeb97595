import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Post } from '@/domain/posts/post';
import { StoredImage } from '@/shared/components/StoredImage';
import { IconTile } from '@/shared/components/ui/IconTile';
import { CATEGORY_STYLES } from '@/shared/theme/categoryStyles';
import { useTheme } from '@/shared/theme/useTheme';

interface PostThumbnailProps {
  post: Pick<Post, 'category' | 'photoUrls'> & Partial<Pick<Post, 'status'>>;
  size: number;
}

/** The cover photo. The category's icon shows while it loads, if it fails and if there is none. */
export function PostThumbnail({ post, size }: PostThumbnailProps): ReactNode {
  const { scheme } = useTheme();
  const style = CATEGORY_STYLES[post.category];
  const [coverUrl] = post.photoUrls;

  return (
    <View
      aria-hidden
      className="overflow-hidden"
      style={{ width: size, height: size, borderRadius: size * 0.3 }}
    >
      <IconTile icon={style.icon} tone={style[scheme]} size={size} />
      {coverUrl !== undefined && (
        <StoredImage url={coverUrl} variant="thumbnail" isHidden={post.status === 'hidden'} />
      )}
    </View>
  );
}
