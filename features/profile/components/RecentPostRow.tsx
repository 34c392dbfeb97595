import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PostThumbnail } from '@/features/posts/components/PostThumbnail';
import { useCachedPost } from '@/features/posts/hooks/useCachedPost';
import { Touchable } from '@/shared/components/ui/Touchable';
import { Typography } from '@/shared/components/ui/Typography';
import { formatDay, joinDetails } from '@/shared/i18n/format';
import { useNow } from '@/shared/time/useNow';

export function RecentPostRow({ postId }: { postId: string }): ReactNode {
  const { t } = useTranslation();
  const post = useCachedPost(postId);
  const now = useNow();
  if (!post) return null;

  return (
    <Touchable
      role="link"
      onPress={() => router.navigate(`/post/${post.id}`)}
      className="flex-row items-center gap-3 px-3.5 py-2.5"
    >
      <PostThumbnail post={post} size={54} />
      <View className="flex-1">
        <Typography variant="strong" numberOfLines={1}>
          {post.text}
        </Typography>
        <Typography variant="caption" color="text-muted">
          {joinDetails(
            formatDay(post.activityDate, now),
            t(`categories.${post.category}.short`),
            t('units.minutes', { count: post.minutes }),
          )}
        </Typography>
      </View>
    </Touchable>
  );
}
