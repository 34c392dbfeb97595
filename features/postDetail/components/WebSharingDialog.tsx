import { useState, type ReactNode } from 'react';
import { setWebSharingContract } from '@/domain/posts/webSharing';
import { Dialog } from '@/shared/components/ui/Dialog';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useChange } from '@/shared/outcomes/useChange';

interface WebSharingDialogProps {
  postId: string;
  /** The state that confirming sets. */
  isShared: boolean;
  /** Runs once the dialog is hidden, so that the system's share sheet can open on iOS. */
  onHidden: (isConfirmed: boolean) => void;
}

/** Opens when mounted, and asks before it gives a post a web page or removes it. */
export function WebSharingDialog({ postId, isShared, onHidden }: WebSharingDialogProps): ReactNode {
  const { t } = useTranslation();
  const [isCancelled, setIsCancelled] = useState(false);
  const action = isShared ? 'share' : 'stop';
  const change = useChange(setWebSharingContract, {
    successMessage: t(isShared ? 'privacy.webLink.shared' : 'privacy.webLink.stopped'),
  });

  return (
    <Dialog
      isVisible={!isCancelled && !change.isSuccess}
      title={t(`privacy.webLink.${action}Title`)}
      message={t(`privacy.webLink.${action}Message`)}
      confirmLabel={t(isShared ? 'posts.shareLink' : 'privacy.webLink.stopConfirm')}
      isBusy={change.isPending}
      error={change.error}
      onConfirm={() => change.mutate({ postId, isShared })}
      onClose={() => setIsCancelled(true)}
      onHidden={() => onHidden(change.isSuccess)}
    />
  );
}
