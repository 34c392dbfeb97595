import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useEffectEvent } from 'react';
import { createStore, useStore } from 'zustand';
import { defineAccountValue, useAccount } from '@/shared/account/account';
import { useHasOpenModal } from '@/shared/components/ui/openModals';
import { useToastStore } from '@/shared/components/ui/toastStore';
import { getAwardStore } from '../points/showPointsToast';

/** Highest priority first. */
const INTERRUPTION_KINDS = ['rank', 'badges', 'challenge', 'recap'] as const;
type InterruptionKind = (typeof INTERRUPTION_KINDS)[number];

// Also spans the interval between the end of `isPublishing` and the start of the points toast.
const START_DELAY_MS = 1_200;

interface InterruptionQueue {
  pendingKinds: InterruptionKind[];
  activeKind: InterruptionKind | null;
}

const getQueue = defineAccountValue(() =>
  createStore<InterruptionQueue>(() => ({ pendingKinds: [], activeKind: null })),
);

/**
 * Queues `kind` while `isPending`. Calls `onStart` once it has the highest priority, the caller's
 * screen is focused, and no toast, modal or other interruption shows. Returns the function that ends
 * it. An interruption that opens a route can end immediately, because the tabs then lose focus.
 */
export function useInterruption(
  kind: InterruptionKind,
  isPending: boolean,
  onStart: (endInterruption: () => void) => void,
): () => void {
  const queue = getQueue(useAccount());
  const isNext = useStore(queue, (state) => selectNextKind(state) === kind);
  const isFocused = useIsFocused();
  const hasToast = useHasToast();
  const hasOpenModal = useHasOpenModal();
  const canStart = isPending && isNext && isFocused && !hasToast && !hasOpenModal;

  const endInterruption = useCallback(() => {
    if (queue.getState().activeKind === kind) queue.setState({ activeKind: null });
  }, [queue, kind]);
  useEffect(() => endInterruption, [endInterruption]);

  useEffect(() => {
    if (!isPending) return;
    queue.setState(({ pendingKinds }) => ({ pendingKinds: [...pendingKinds, kind] }));
    return () =>
      queue.setState(({ pendingKinds }) => ({
        pendingKinds: pendingKinds.filter((pendingKind) => pendingKind !== kind),
      }));
  }, [queue, kind, isPending]);

  const startInterruption = useEffectEvent(() => {
    queue.setState({ activeKind: kind });
    onStart(endInterruption);
  });

  useEffect(() => {
    if (!canStart) return;
    const timeout = setTimeout(() => startInterruption(), START_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [canStart]);

  return endInterruption;
}

/** Whether an interruption shows or is queued. */
export function useHasInterruption(): boolean {
  return useStore(
    getQueue(useAccount()),
    ({ pendingKinds, activeKind }) => pendingKinds.length > 0 || activeKind !== null,
  );
}

function selectNextKind({
  pendingKinds,
  activeKind,
}: InterruptionQueue): InterruptionKind | undefined {
  return activeKind ? undefined : INTERRUPTION_KINDS.find((kind) => pendingKinds.includes(kind));
}

/** Includes the toast of a post in flight, because statistics change before createPost returns. */
function useHasToast(): boolean {
  const hasPointsToast = useStore(
    getAwardStore(useAccount()),
    (state) => state.isPublishing || state.isToastVisible,
  );
  return useToastStore((state) => state.toast !== null) || hasPointsToast;
}
