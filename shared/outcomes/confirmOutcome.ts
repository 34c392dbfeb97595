import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { ApiError } from '@/domain/api/errors';
import { convertToApiError } from '@/shared/firebase/convertToApiError';

const CHECK_DELAYS_MS = [300, 1_000, 2_000];
const WAITING_DELAY_MS = 5_000;

/** `waiting`: the device is offline, or the first repetitions got no response either. */
type CheckPhase = 'checking' | 'waiting';

const useCheckStore = create<{ phases: ReadonlyMap<symbol, CheckPhase> }>(() => ({
  phases: new Map(),
}));

/** Returns `null` unless the outcome of a request is unknown. */
export function useCheckPhase(): CheckPhase | null {
  return useCheckStore(({ phases }) => [...phases.values()][0] ?? null);
}

/** Ends every check, because a repeated request would belong to another session. */
export function abortChecks(): void {
  useCheckStore.setState({ phases: new Map() });
}

/**
 * Runs `sendRequest`, which must be idempotent, and repeats it until a response arrives. Rejects
 * with `offline` if nothing was sent, and with `unreachable` only after `abortChecks`.
 */
export async function confirmOutcome<Result>(
  sendRequest: () => Promise<Result>,
  onWaiting?: () => void,
): Promise<Result> {
  try {
    return await sendRequest();
  } catch (error) {
    const apiError = convertToApiError(error);
    if (apiError.code !== 'unreachable') throw apiError;
    return repeatRequest(sendRequest, onWaiting);
  }
}

/**
 * Like confirmOutcome, but rejects with `outcome-unknown` instead of waiting for a connection. It is
 * for a step that must not happen unexpectedly later, such as a sign-in or a deletion.
 */
export function confirmOutcomeBriefly<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
  return confirmOutcome(sendRequest, () => {
    throw new ApiError('outcome-unknown', 'no repetition of the request got a response');
  });
}

async function repeatRequest<Result>(
  sendRequest: () => Promise<Result>,
  onWaiting?: () => void,
): Promise<Result> {
  const checkId = Symbol();
  try {
    for (let attemptIndex = 0; ; attemptIndex += 1) {
      const delayMs = onlineManager.isOnline() ? CHECK_DELAYS_MS[attemptIndex] : undefined;
      if (delayMs === undefined) onWaiting?.();
      setPhase(checkId, delayMs === undefined ? 'waiting' : 'checking');
      await waitForReconnection(delayMs ?? WAITING_DELAY_MS);
      assertNotAborted(checkId);
      try {
        return await sendRequest();
      } catch (error) {
        assertNotAborted(checkId);
        const apiError = convertToApiError(error);
        if (!isInconclusive(apiError, attemptIndex)) throw apiError;
      }
    }
  } finally {
    setPhase(checkId, null);
  }
}

function isInconclusive({ code }: ApiError, attemptIndex: number): boolean {
  // A repetition can fail on a lock that the first request still holds.
  if (code === 'internal') return attemptIndex < CHECK_DELAYS_MS.length - 1;
  return code === 'unreachable' || code === 'offline';
}

function assertNotAborted(checkId: symbol): void {
  if (!useCheckStore.getState().phases.has(checkId)) {
    throw new ApiError('unreachable', 'the session ended before a response arrived');
  }
}

function setPhase(checkId: symbol, phase: CheckPhase | null): void {
  const phases = new Map(useCheckStore.getState().phases);
  if (phase) phases.set(checkId, phase);
  else phases.delete(checkId);
  useCheckStore.setState({ phases });
}

function waitForReconnection(timeoutMs: number): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(finishWaiting, timeoutMs);
    const unsubscribe = onlineManager.subscribe((isOnline) => isOnline && finishWaiting());

    function finishWaiting(): void {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
  });
}
