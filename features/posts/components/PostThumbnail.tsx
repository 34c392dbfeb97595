import type { ReactNode } from 'react';
import type { Post } from '@/domain/posts/post';
import { IconTile } from '@/shared/components/ui/IconTile';
import { CATEGORY_STYLES } from '@/shared/theme/categoryStyles';
import { useTheme } from '@/shared/theme/useTheme';

interface PostThumbnailProps {
  post: Pick<Post, 'category' | 'photoUrls'>;
  size: number;
}

export function PostThumbnail({ post, size }: PostThumbnailProps): ReactNode {
  const { scheme } = useTheme();
  const style = CATEGORY_STYLES[post.category];
  return <IconTile icon={style.icon} tone={style[scheme]} size={size} />;
}
