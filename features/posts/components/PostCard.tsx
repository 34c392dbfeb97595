import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { LikeButton } from '@/features/likes/components/LikeButton';
import { Card } from '@/shared/components/ui/Card';
import { useCachedPost } from '../hooks/useCachedPost';
import { PostFacts } from './PostFacts';
import { PostHeader } from './PostHeader';
import { PostTextPanel } from './PostTextPanel';

/** Shows a post that preloadPostCards has cached, and re-renders only when that post changes. */
export const PostCard = memo(function PostCard({ postId }: { postId: string }): ReactNode {
  const post = useCachedPost(postId);
  if (!post) return null;

  return (
    <Card testID="post-card">
      <PostHeader post={post} />
      <PostTextPanel post={post} />
      <View className="px-3.5 pb-1 pt-3">
        <PostFacts post={post} />
        <View className="flex-row items-center gap-3">
          <LikeButton post={post} />
        </View>
      </View>
    </Card>
  );
});
