import type { ReactNode } from 'react';
import { Icon } from '@/shared/components/ui/Icon';
import { Touchable } from '@/shared/components/ui/Touchable';
import { Typography } from '@/shared/components/ui/Typography';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { MAX_BAR_FONT_SCALE } from '@/shared/theme/tokens';

interface CommentActionsProps {
  authorName: string;
  onReply?: () => void;
  onOpenMenu: () => void;
}

export function CommentActions({
  authorName,
  onReply,
  onOpenMenu,
}: CommentActionsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {onReply && (
        <Touchable
          aria-label={t('comments.replyTo', { name: authorName })}
          onPress={onReply}
          className="min-h-11 min-w-11 items-end justify-center pl-1.5"
        >
          <Typography variant="label" color="text-muted" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {t('comments.reply')}
          </Typography>
        </Touchable>
      )}
      <Touchable
        aria-label={t('comments.menu', { name: authorName })}
        onPress={onOpenMenu}
        className="h-11 w-11 items-center justify-center"
      >
        <Icon name="ellipsis-horizontal" size={16} color="text-muted" />
      </Touchable>
    </>
  );
}
