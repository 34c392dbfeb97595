import { useRef, type ComponentProps, type ReactNode } from 'react';
import { Dialog } from './Dialog';

interface RemovalDialogProps extends Pick<
  ComponentProps<typeof Dialog>,
  'isVisible' | 'title' | 'message' | 'confirmLabel' | 'onClose' | 'children'
> {
  /** Called once the dialog is hidden. */
  onConfirmed: () => void;
}

/** Confirms a destructive action that unmounts the dialog's own parent, so it closes first. */
export function RemovalDialog({ onConfirmed, ...dialogProps }: RemovalDialogProps): ReactNode {
  const isConfirmedRef = useRef(false);

  function confirmAction(): void {
    isConfirmedRef.current = true;
    dialogProps.onClose();
  }

  function reportConfirmation(): void {
    if (isConfirmedRef.current) onConfirmed();
    isConfirmedRef.current = false;
  }

  return (
    <Dialog
      {...dialogProps}
      isDestructive
      onConfirm={confirmAction}
      onHidden={reportConfirmation}
    />
  );
}
