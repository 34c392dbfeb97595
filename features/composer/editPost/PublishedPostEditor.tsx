import type { ReactNode } from 'react';
import { PostDetailPlaceholder } from '@/features/posts/components/PostDetailPlaceholder';
import { useLivePost } from '@/features/posts/hooks/useLivePost';
import { useAccount } from '@/shared/account/account';
import { PageBody } from '@/shared/components/ui/PageBody';
import { PublishedPostForm } from './PublishedPostForm';

export function PublishedPostEditor({ postId }: { postId: string }): ReactNode {
  const { uid } = useAccount();
  const { data: post, error, retry } = useLivePost(postId);

  if (post?.authorId === uid) return <PublishedPostForm post={post} />;
  return (
    <PageBody>
      <PostDetailPlaceholder isUnavailable={post !== undefined} error={error} onRetry={retry} />
    </PageBody>
  );
}
