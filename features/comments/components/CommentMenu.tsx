import type { ReactNode } from 'react';
import { deleteCommentContract, type Comment } from '@/domain/comments/comment';
import { useSafetyActions } from '@/features/safety/hooks/useSafetyActions';
import { useAccount } from '@/shared/account/account';
import type { ActionRowProps } from '@/shared/components/ui/ActionRow';
import { ActionSheet } from '@/shared/components/ui/ActionSheet';
import { Dialog } from '@/shared/components/ui/Dialog';
import { showToast } from '@/shared/components/ui/toastStore';
import { useOverlay, type VisibilityProps } from '@/shared/components/ui/useOverlay';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useChange } from '@/shared/outcomes/useChange';
import { removePendingComment } from '../services/pendingComments';

interface CommentMenuProps extends VisibilityProps {
  /** The comment whose menu was opened last. */
  comment?: Comment;
}

/** Offers deletion to the comment's and the post's author, and report and block to other users. */
export function CommentMenu({ comment, isVisible, onClose }: CommentMenuProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const deletion = useChange(deleteCommentContract, {
    onSuccess: (_, { commentId }) => removePendingComment(account, commentId),
  });
  const dialog = useOverlay();
  const safety = useSafetyActions(
    comment ? { targetType: 'comment', targetId: comment.id, ownerId: comment.authorId } : null,
  );
  if (!comment) return null;

  const canDelete = account.uid === comment.authorId || account.uid === comment.postAuthorId;
  const deleteAction: ActionRowProps = {
    icon: 'trash',
    label: t('comments.delete'),
    isDestructive: true,
    onPress: dialog.open,
  };

  function handleDeleted(): void {
    dialog.close();
    showToast(t('comments.deleted'));
  }

  return (
    <>
      <ActionSheet
        isVisible={isVisible}
        actions={canDelete ? [deleteAction, ...safety.actions] : safety.actions}
        onClose={onClose}
      />
      <Dialog
        {...dialog.props}
        title={t('comments.deleteTitle')}
        message={t('comments.deleteMessage')}
        confirmLabel={t('comments.deleteConfirm')}
        isDestructive
        isBusy={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate({ commentId: comment.id }, { onSuccess: handleDeleted })}
        onHidden={deletion.reset}
      />
      {safety.overlays}
    </>
  );
}
