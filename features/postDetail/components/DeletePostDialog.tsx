import { useState, type ReactNode } from 'react';
import { deletePostContract, sumCreditedPoints } from '@/domain/posts/deletion';
import type { Post } from '@/domain/posts/post';
import { postCache } from '@/features/posts/services/postRepository';
import { useAccount } from '@/shared/account/account';
import { Dialog } from '@/shared/components/ui/Dialog';
import { showToast } from '@/shared/components/ui/toastStore';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { goBack } from '@/shared/navigation/goBack';
import { useChange } from '@/shared/outcomes/useChange';
import { useServices } from '@/shared/services/appServices';

interface DeletePostDialogProps {
  post: Post;
  onCancel: () => void;
}

/** Opens when mounted. After a deletion it closes the screen. */
export function DeletePostDialog({ post, onCancel }: DeletePostDialogProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { mediaStore } = useServices();
  const deletion = useChange(deletePostContract, {
    successMessage: t('posts.deleted'),
    onSuccess() {
      postCache.setValue(account, post.id, null);
      void mediaStore.removeCopies(post.photoUrls);
    },
  });
  const [isCancelled, setIsCancelled] = useState(false);
  const points = sumCreditedPoints(post);

  function handleHidden(): void {
    if (!deletion.isSuccess) return onCancel();
    showToast(t('posts.deleted'));
    goBack();
  }

  return (
    <Dialog
      isVisible={!isCancelled && !deletion.isSuccess}
      title={t('posts.deleteTitle')}
      message={
        points > 0 ? t('posts.deletePointsMessage', { count: points }) : t('posts.deleteMessage')
      }
      confirmLabel={t('posts.deleteConfirm')}
      isDestructive
      isBusy={deletion.isPending}
      error={deletion.error}
      onConfirm={() => deletion.mutate({ postId: post.id })}
      onClose={() => setIsCancelled(true)}
      onHidden={handleHidden}
    />
  );
}
