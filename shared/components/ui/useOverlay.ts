import { useRef, useState } from 'react';

export interface VisibilityProps {
  isVisible: boolean;
  onClose: () => void;
}

/** Holds whether a sheet, dialog or picker is open. Spread `props` on that component. */
export function useOverlay(): { open: () => void; close: () => void; props: VisibilityProps } {
  const [isVisible, setIsVisible] = useState(false);
  const close = (): void => setIsVisible(false);
  return { open: () => setIsVisible(true), close, props: { isVisible, onClose: close } };
}

/** `closeAndRun` closes an overlay, and runs `action` when the overlay calls `onHidden`. */
export function useActionAfterClose(onClose: () => void): {
  closeAndRun: (action: () => void) => void;
  onHidden: () => void;
} {
  const actionRef = useRef<() => void>(null);
  return {
    closeAndRun(action) {
      actionRef.current = action;
      onClose();
    },
    onHidden() {
      actionRef.current?.();
      actionRef.current = null;
    },
  };
}
