import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Post } from '@/domain/posts/post';
import { getHiddenNotice } from '@/features/posts/services/hiddenNotice';
import { Banner } from '@/shared/components/ui/Banner';
import { OfflineBanner } from '@/shared/components/ui/OfflineBanner';

/** Tells the author why others cannot see the post, or anyone that it may be out of date. */
export function PostStatusBanner({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();

  if (post.status === 'hidden') {
    const { name, ...style } = getHiddenNotice(post);
    return (
      <Banner {...style} title={t(`posts.${name}.title`)} message={t(`posts.${name}.message`)} />
    );
  }
  return <OfflineBanner />;
}
