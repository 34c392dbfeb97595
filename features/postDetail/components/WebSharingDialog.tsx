import { setWebSharingContract } from '@/domain/posts/webSharing';
import { useAccount } from '@/shared/account/account';
import { Dialog } from '@/shared/components/ui/Dialog';
import { submitChange } from '@/shared/outcomes/submitChange';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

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
  const account = useAccount();
  const [isCancelled, setIsCancelled] = useState(false);
  const action = isShared ? 'share' : 'stop';
  const successMessage = t(isShared ? 'privacy.webLink.shared' : 'privacy.webLink.stopped');
  const change = useMutation({
    mutationFn: () =>
      submitChange(account, setWebSharingContract, { postId, isShared }, successMessage),
  });

  return (
    <Dialog
      isVisible={!isCancelled && !change.isSuccess}
      title={t(`privacy.webLink.${action}Title`)}
      message={t(`privacy.webLink.${action}Message`)}
      confirmLabel={t(isShared ? 'posts.shareLink' : 'privacy.webLink.stopConfirm')}
      isBusy={change.isPending}
      error={change.error}
      onConfirm={change.mutate}
      onClose={() => setIsCancelled(true)}
      onHidden={() => onHidden(change.isSuccess)}
    />
  );
}
