import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Post } from '@/domain/posts/post';
import { Icon } from '@/shared/components/ui/Icon';
import { Touchable } from '@/shared/components/ui/Touchable';
import { Typography } from '@/shared/components/ui/Typography';
import { formatNumber } from '@/shared/i18n/format';

export function CommentButton({ post, onPress }: { post: Post; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('comments.button', { count: post.commentCount })}
      onPress={onPress}
      className="min-h-11 min-w-14 flex-row items-center gap-1.5"
    >
      <Icon name="chatbubble-outline" size={23} />
      <Typography variant="strong">{formatNumber(post.commentCount)}</Typography>
    </Touchable>
  );
}
