import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import type { Post } from '@/domain/posts/post';
import { Banner } from '@/shared/components/ui/Banner';
import { Typography } from '@/shared/components/ui/Typography';
import { useTranslation } from '@/shared/i18n/useTranslation';

interface ThreadHeaderProps extends PropsWithChildren {
  post: Post;
  isLinkUnavailable: boolean;
  omittedCount: number;
}

export function ThreadHeader({
  post,
  isLinkUnavailable,
  omittedCount,
  children,
}: ThreadHeaderProps): ReactNode {
  const { t } = useTranslation();
  const count = post.commentCount;
  return (
    <View className="gap-3 px-4 pb-2.5 pt-1">
      {isLinkUnavailable && <Banner icon="eye-off" message={t('errors.comment-unavailable')} />}
      {children}
      <Typography role="heading" variant="heading">
        {count > 0 ? t('comments.count', { count }) : t('comments.title')}
      </Typography>
      {omittedCount > 0 && (
        <Banner
          icon="eye-off"
          tone="secondary"
          message={t('comments.omitted', { count: omittedCount })}
        />
      )}
    </View>
  );
}
