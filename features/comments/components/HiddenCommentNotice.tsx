import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Comment } from '@/domain/comments/comment';
import { getHiddenNotice } from '@/features/posts/services/hiddenNotice';
import { Banner } from '@/shared/components/ui/Banner';

export function HiddenCommentNotice({ comment }: { comment: Comment }): ReactNode {
  const { t } = useTranslation();
  const { name, icon, tone } = getHiddenNotice(comment);
  return (
    <Banner
      icon={icon}
      tone={tone}
      title={t(`posts.${name}.title`)}
      message={t('comments.hidden')}
    />
  );
}
