import { useState } from 'react';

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
