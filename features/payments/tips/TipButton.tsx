import type { ReactNode } from 'react';
import type { Post } from '@/domain/posts/post';
import { Icon } from '@/shared/components/ui/Icon';
import { Touchable } from '@/shared/components/ui/Touchable';
import { Typography } from '@/shared/components/ui/Typography';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useTipAction } from './useTipAction';

export function TipButton({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const openSheet = useTipAction({ toId: post.authorId, postId: post.id });
  if (!openSheet) return null;

  return (
    <Touchable
      aria-label={t('tips.action')}
      onPress={openSheet}
      className="min-h-11 min-w-11 flex-row items-center gap-1.5"
    >
      <Icon name="gift-outline" size={19} color="secondary" />
      <Typography variant="strong" color="secondary">
        {t('tips.action')}
      </Typography>
    </Touchable>
  );
}
