import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import type { Post } from '@/domain/posts/post';
import { CommentThread } from '@/features/comments/components/CommentThread';
import { PostDetailPlaceholder } from '@/features/posts/components/PostDetailPlaceholder';
import { useLivePost } from '@/features/posts/hooks/useLivePost';
import { Page } from '@/shared/components/ui/Page';
import { PageBody } from '@/shared/components/ui/PageBody';
import { PageHeader } from '@/shared/components/ui/PageHeader';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { DeletePostDialog } from '../components/DeletePostDialog';
import { PostDetailCard } from '../components/PostDetailCard';
import { PostMenu } from '../components/PostMenu';
import { PostShareButton } from '../components/PostShareButton';

export function PostDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { postId } = useLocalSearchParams<{ postId: string }>();
  const { data: livePost, error, retry } = useLivePost(postId);
  // The listener can report a deletion before its request returns. This copy stays on screen.
  const [postToDelete, setPostToDelete] = useState<Post | null>(null);
  const post = postToDelete ?? livePost;

  return (
    <Page>
      <PageHeader title={t('posts.title')}>
        {post?.status === 'visible' && <PostShareButton post={post} />}
        {post && <PostMenu post={post} onDelete={() => setPostToDelete(post)} />}
      </PageHeader>
      {post && post.status !== 'private' ? (
        <CommentThread key={post.id} post={post} PostView={PostDetailCard} />
      ) : (
        <PageBody>
          {post ? (
            <PostDetailCard post={post} />
          ) : (
            <PostDetailPlaceholder isUnavailable={post === null} error={error} onRetry={retry} />
          )}
        </PageBody>
      )}
      {postToDelete && (
        <DeletePostDialog post={postToDelete} onCancel={() => setPostToDelete(null)} />
      )}
    </Page>
  );
}
