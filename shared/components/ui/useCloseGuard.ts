import { useCheckPhase } from '@/shared/outcomes/confirmOutcome';

interface CloseGuard {
  isLocked: boolean;
  onClose: () => void;
}

/**
 * Closing an overlay would not stop its running action, so `onClose` is ignored while `isBusy`. An
 * action that waits for a connection can take any time, and reports its outcome in a toast.
 */
export function useCloseGuard(overlay: { isBusy?: boolean; onClose: () => void }): CloseGuard {
  const isLocked = useCheckPhase() !== 'waiting' && overlay.isBusy === true;
  return { isLocked, onClose: isLocked ? () => undefined : overlay.onClose };
}
