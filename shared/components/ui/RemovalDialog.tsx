import type { ComponentProps, ReactNode } from 'react';
import { Dialog } from './Dialog';
import { useActionAfterClose } from './useOverlay';

interface RemovalDialogProps extends Pick<
  ComponentProps<typeof Dialog>,
  'isVisible' | 'title' | 'message' | 'confirmLabel' | 'onClose' | 'children'
> {
  /** Called once the dialog is hidden. */
  onConfirmed: () => void;
}

/** Confirms a destructive action that unmounts the dialog's own parent, so it closes first. */
export function RemovalDialog({ onConfirmed, ...dialogProps }: RemovalDialogProps): ReactNode {
  const { closeAndRun, onHidden } = useActionAfterClose(dialogProps.onClose);

  return (
    <Dialog
      {...dialogProps}
      isDestructive
      onConfirm={() => closeAndRun(onConfirmed)}
      onHidden={onHidden}
    />
  );
}
