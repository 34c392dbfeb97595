import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Post } from '@/domain/posts/post';
import { TipButton } from '@/features/payments/tips/TipButton';
import { PlaceMap } from '@/features/places/components/PlaceMap';
import { PostActions } from '@/features/posts/components/PostActions';
import { PostBody } from '@/features/posts/components/PostBody';
import { PostHeader } from '@/features/posts/components/PostHeader';
import { useHiddenNotice } from '@/features/posts/hooks/useHiddenNotice';
import { Banner } from '@/shared/components/ui/Banner';
import { Card } from '@/shared/components/ui/Card';
import { OfflineBanner } from '@/shared/components/ui/OfflineBanner';
import { useTranslation } from '@/shared/i18n/useTranslation';

/** The whole post under its status banner. It has no gutter, so that a list can use it as a header. */
export function PostDetailCard({
  post,
  onComment,
}: {
  post: Post;
  onComment?: () => void;
}): ReactNode {
  return (
    <View className="gap-3">
      <PostStatusBanner post={post} />
      <Card testID="post-detail">
        <PostHeader post={post} isExpanded />
        <PostBody post={post} isExpanded />
        {post.status === 'visible' && onComment ? (
          <PostActions post={post} TipButton={TipButton} onComment={onComment} />
        ) : (
          <View className="h-3.5" />
        )}
      </Card>
      <PlaceMap place={post.place} className="border border-border" />
    </View>
  );
}

/** Tells the author why others cannot see the post, or anyone that it may be out of date. */
function PostStatusBanner({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const { name, ...style } = useHiddenNotice(post);

  if (post.status === 'hidden') {
    return (
      <Banner {...style} title={t(`posts.${name}.title`)} message={t(`posts.${name}.message`)} />
    );
  }
  if (post.status === 'private') {
    return (
      <Banner
        icon="lock-closed"
        tone="secondary"
        title={t('privacy.audience.private.label')}
        message={t('privacy.privateNotice')}
      />
    );
  }
  return <OfflineBanner />;
}
