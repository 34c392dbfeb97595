import { memo, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Card } from '@/shared/components/ui/Card';
import { useGuardedPress } from '@/shared/components/ui/useGuardedPress';
import { openPost } from '../services/openPost';
import { PostActions, type PostActionsProps } from './PostActions';
import { PostBody } from './PostBody';
import { PostHeader } from './PostHeader';

export const PostCard = memo(function PostCard({
  post,
  TipButton,
}: Omit<PostActionsProps, 'onComment'>): ReactNode {
  const openDetail = useGuardedPress(() => openPost(post.id));
  return (
    <Card testID="post-card">
      {/* An accessible parent would hide the buttons inside. Screen readers use the text's link. */}
      <Pressable accessible={false} onPress={openDetail}>
        <PostHeader post={post} />
        <PostBody post={post} />
      </Pressable>
      <PostActions post={post} TipButton={TipButton} onComment={() => openPost(post.id)} />
    </Card>
  );
});
