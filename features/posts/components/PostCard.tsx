import { memo, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Card } from '@/shared/components/ui/Card';
import { useCachedPost } from '../hooks/useCachedPost';
import { openPost } from '../services/openPost';
import { PostActions, type PostActionsProps } from './PostActions';
import { PostBody } from './PostBody';
import { PostHeader } from './PostHeader';

/** Shows a post that preloadPostCards has cached, and re-renders only when that post changes. */
export const PostCard = memo(function PostCard({
  postId,
  TipButton,
}: { postId: string } & Pick<PostActionsProps, 'TipButton'>): ReactNode {
  const post = useCachedPost(postId);
  if (post?.status !== 'visible') return null;

  return (
    <Card testID="post-card">
      {/* An accessible parent would hide the buttons inside. Screen readers use the text's link. */}
      <Pressable accessible={false} onPress={() => openPost(postId)}>
        <PostHeader post={post} />
        <PostBody post={post} />
      </Pressable>
      <PostActions post={post} TipButton={TipButton} onComment={() => openPost(postId)} />
    </Card>
  );
});
