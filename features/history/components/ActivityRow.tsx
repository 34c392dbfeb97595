import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Activity } from '@/domain/history/activity';
import type { Post } from '@/domain/posts/post';
import { PostThumbnail } from '@/features/posts/components/PostThumbnail';
import { useHiddenNotice } from '@/features/posts/hooks/useHiddenNotice';
import { formatEventTitle, formatHostName } from '@/features/posts/services/confirmationLabels';
import { openPost } from '@/features/posts/services/openPost';
import { postCache } from '@/features/posts/services/postRepository';
import { useAccount } from '@/shared/account/account';
import { DetailLine } from '@/shared/components/ui/DetailLine';
import { Icon } from '@/shared/components/ui/Icon';
import { Tag } from '@/shared/components/ui/Tag';
import { Touchable } from '@/shared/components/ui/Touchable';
import { Typography } from '@/shared/components/ui/Typography';
import { formatDate, formatDuration, joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useIsNarrow } from '@/shared/theme/useIsNarrow';
import { formatDescription } from '../services/totalsLabels';

export function ActivityRow({ activity }: { activity: Activity }): ReactNode {
  const { post, confirmation, category, points } = activity;
  const { t } = useTranslation();
  const account = useAccount();
  const isNarrow = useIsNarrow();
  const details = [
    formatDate(activity.activityDate, { weekday: 'short', day: 'numeric' }),
    formatDuration(activity.minutes),
    post?.status === 'visible' && points > 0 && t('units.pointsEarnedShort', { count: points }),
  ];
  const statusTag = post && post.status !== 'visible' && <StatusTag post={post} />;

  function openActivity(): void {
    if (post) {
      // The cached post lets Post Detail open immediately, also offline.
      postCache.setValue(account, post.id, post);
      openPost(post.id);
    } else if (confirmation) {
      router.navigate(`/event/${confirmation.eventId}`);
    }
  }

  return (
    <Touchable
      testID="activity-row"
      onPress={openActivity}
      className="flex-row items-center gap-3 px-3.5 py-2.5"
    >
      <PostThumbnail post={post ?? { category, photoUrls: [] }} size={54} />
      <View className="flex-1 gap-0.5">
        <Typography variant="strong" numberOfLines={2}>
          {formatDescription(activity)}
        </Typography>
        <DetailLine
          details={details}
          accessibilityLabel={joinDetails(t(`categories.${category}.full`), ...details)}
        />
        <ConfirmationLine activity={activity} />
        {isNarrow && statusTag && <View className="flex-row pt-0.5">{statusTag}</View>}
      </View>
      {!isNarrow && statusTag && <View className="max-w-[35%]">{statusTag}</View>}
    </Touchable>
  );
}

function StatusTag({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const { name, tone } = useHiddenNotice(post);
  if (post.status === 'private') {
    return <Tag icon="lock-closed" tone="secondary" label={t('privacy.audience.private.label')} />;
  }
  return <Tag tone={tone} label={t(`posts.${name}.title`)} />;
}

/** Names the host, the event unless it is the row's title, and the time if a post claims more. */
function ConfirmationLine({ activity }: { activity: Activity }): ReactNode {
  const { t } = useTranslation();
  const { confirmation, minutes, text } = activity;
  if (!confirmation) return null;

  const statement = t(
    minutes > confirmation.minutes ? 'history.partlyConfirmedBy' : 'history.confirmedBy',
    {
      name: formatHostName(confirmation),
      duration: formatDuration(confirmation.minutes),
    },
  );
  return (
    <View className="flex-row gap-1">
      <Icon name="shield-checkmark" size={14} color="success" />
      <View className="flex-1">
        <Typography variant="small" color="success">
          {statement}
        </Typography>
        {text !== confirmation.eventTitle && (
          <Typography variant="caption" color="success" numberOfLines={1}>
            {formatEventTitle(confirmation)}
          </Typography>
        )}
      </View>
    </View>
  );
}
