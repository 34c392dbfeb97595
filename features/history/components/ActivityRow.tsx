import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Post } from '@/domain/posts/post';
import { PostThumbnail } from '@/features/posts/components/PostThumbnail';
import { getHiddenNotice } from '@/features/posts/services/hiddenNotice';
import { openPost } from '@/features/posts/services/openPost';
import { postCache } from '@/features/posts/services/postRepository';
import { useAccount } from '@/shared/account/account';
import { DetailLine } from '@/shared/components/ui/DetailLine';
import { Tag } from '@/shared/components/ui/Tag';
import { Touchable } from '@/shared/components/ui/Touchable';
import { Typography } from '@/shared/components/ui/Typography';
import { formatDate, joinDetails } from '@/shared/i18n/format';
import { useIsNarrow } from '@/shared/theme/useIsNarrow';

export function ActivityRow({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const isNarrow = useIsNarrow();
  const day = formatDate(post.activityDate, { weekday: 'short', day: 'numeric' });
  const duration = t('units.minutes', { count: post.minutes });
  const outcome = (
    <View className="max-w-[45%]">
      <OutcomeTag post={post} />
    </View>
  );

  function handlePress(): void {
    // The cached post lets Post Detail open immediately, also offline.
    postCache.setValue(account, post.id, post);
    openPost(post.id);
  }

  return (
    <Touchable
      testID="activity-row"
      onPress={handlePress}
      className="flex-row items-center gap-3 px-3.5 py-2.5"
    >
      <PostThumbnail post={post} size={54} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-1.5">
          <Typography variant="strong" numberOfLines={isNarrow ? 2 : 1} className="min-w-0 flex-1">
            {post.text}
          </Typography>
          {isNarrow && outcome}
        </View>
        <DetailLine
          details={[day, t(`categories.${post.category}.short`), duration]}
          accessibilityLabel={joinDetails(day, t(`categories.${post.category}.full`), duration)}
        />
      </View>
      {!isNarrow && outcome}
    </Touchable>
  );
}

function OutcomeTag({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  if (post.status === 'hidden') {
    const { name, tone } = getHiddenNotice(post);
    return <Tag tone={tone} label={t(`posts.${name}.title`)} />;
  }
  const count = post.pointsAwarded;
  return (
    <Tag
      tone="points"
      label={`+${count}`}
      accessibilityLabel={t('units.pointsEarned', { count })}
    />
  );
}
