import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Post } from '@/domain/posts/post';
import { openPost } from '@/features/posts/services/openPost';
import { Icon } from '@/shared/components/ui/Icon';
import { Touchable } from '@/shared/components/ui/Touchable';
import { Typography } from '@/shared/components/ui/Typography';
import { formatNumber } from '@/shared/i18n/format';
import { FocusCommentFieldContext } from '../services/commentFieldContext';

/** A post's comment count. It opens Post Detail, and there it focuses the comment field. */
export function CommentButton({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const focusCommentField = use(FocusCommentFieldContext);
  return (
    <Touchable
      aria-label={t('comments.button', { count: post.commentCount })}
      onPress={focusCommentField ?? (() => openPost(post.id))}
      className="min-h-11 min-w-14 flex-row items-center gap-1.5"
    >
      <Icon name="chatbubble-outline" size={23} />
      <Typography variant="strong">{formatNumber(post.commentCount)}</Typography>
    </Touchable>
  );
}
