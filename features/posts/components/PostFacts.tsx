import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Post } from '@/domain/posts/post';
import { getJstDate } from '@/domain/time/calendar';
import { Icon, type IconName } from '@/shared/components/ui/Icon';
import { Typography } from '@/shared/components/ui/Typography';
import { formatDay } from '@/shared/i18n/format';

export function PostFacts({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const isBackdated = post.activityDate !== getJstDate(post.createdAt);
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-1">
      <Fact icon="time" text={t('units.minutes', { count: post.minutes })} />
      {isBackdated && <Fact icon="calendar" text={formatDay(post.activityDate, post.createdAt)} />}
    </View>
  );
}

function Fact({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <Icon name={icon} size={14} color="text-muted" />
      <Typography variant="caption" color="text-muted" className="shrink">
        {text}
      </Typography>
    </View>
  );
}
