import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAccount } from '@/shared/account/account';
import { Dialog } from '@/shared/components/ui/Dialog';
import { showErrorToast } from '@/shared/components/ui/toastStore';
import { Touchable } from '@/shared/components/ui/Touchable';
import { Typography } from '@/shared/components/ui/Typography';
import { useTranslation } from '@/shared/i18n/useTranslation';
import type { Color } from '@/shared/theme/tokens';
import { discardQueuedPost, retryQueuedPost } from './outboxActions';
import { getOutbox } from './outboxStore';
import { usePausedUpload } from './usePausedUpload';

interface QueuedPostActionsProps {
  postId: string;
  canRetry: boolean;
}

export function QueuedPostActions({ postId, canRetry }: QueuedPostActionsProps): ReactNode {
  const { t } = useTranslation();
  const outbox = getOutbox(useAccount());
  const [dialogState, setDialogState] = useState<'closed' | 'open' | 'confirmed'>('closed');
  usePausedUpload(dialogState === 'closed' ? null : postId);

  // Discarding unmounts this card, so it waits until the dialog has left the screen.
  function discardIfConfirmed(): void {
    if (dialogState !== 'confirmed') return;
    void discardQueuedPost(outbox, postId)
      .catch(showErrorToast)
      .then(() => setDialogState('closed'));
  }

  return (
    <View className="-mr-2.5 ml-auto flex-row flex-wrap justify-end">
      {canRetry && (
        <ActionButton
          label={t('outbox.retry')}
          onPress={() => void retryQueuedPost(outbox, postId).catch(showErrorToast)}
        />
      )}
      <ActionButton
        label={t('outbox.edit')}
        onPress={() => router.navigate(`/edit-post/${postId}`)}
      />
      <ActionButton
        label={t('outbox.discard')}
        color="text-muted"
        onPress={() => setDialogState('open')}
      />
      <Dialog
        isVisible={dialogState === 'open'}
        title={t('outbox.discardTitle')}
        message={t('outbox.discardMessage')}
        confirmLabel={t('outbox.discardConfirm')}
        isDestructive
        onConfirm={() => setDialogState('confirmed')}
        onClose={() => setDialogState('closed')}
        onHidden={discardIfConfirmed}
      />
    </View>
  );
}

interface ActionButtonProps {
  label: string;
  color?: Color;
  onPress: () => void;
}

function ActionButton({ label, color = 'primary', onPress }: ActionButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className="min-h-11 min-w-11 justify-center px-2.5"
    >
      <Typography variant="strong" color={color}>
        {label}
      </Typography>
    </Touchable>
  );
}
