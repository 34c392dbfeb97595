import { focusManager, onlineManager } from '@tanstack/react-query';
import { convertToApiError } from '@/shared/firebase/convertToApiError';
import { createPhotoUploader } from '@/shared/services/mediaStore/photoUploader';
import { applyTimeout } from '@/shared/time/applyTimeout';
import { recordFailure, runNextStep, type StepContext } from './outboxSteps';
import type { QueuedPost } from './queuedPost';

// Above the callables' own timeouts, which do not cover fetching the ID and App Check tokens.
const RESPONSE_TIMEOUT_MS = 150_000;

/** Sends the outbox, oldest post first and one request at a time. Returns a stop function. */
export function startOutboxSender(
  options: Omit<StepContext, 'uploader' | 'awaitResponse'>,
): () => void {
  const { outbox, transport } = options;
  const context = {
    ...options,
    uploader: createPhotoUploader(transport.uploadFile),
    awaitResponse,
  };
  let isStopped = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function getRetryAt(post: QueuedPost): number {
    return outbox.getState().backoffs[post.id]?.retryAt ?? 0;
  }

  function scheduleNextStep(): void {
    clearTimeout(retryTimer);
    const { posts, sendingId, pausedId, undoableIds, isClosing } = outbox.getState();
    if (sendingId !== null || isClosing || !onlineManager.isOnline()) return;

    const heldIds = [pausedId, ...undoableIds];
    const activePosts = posts.filter(
      (post) => !heldIds.includes(post.id) && (post.isDiscarded || !post.permanentError),
    );
    const duePost = activePosts.find((post) => getRetryAt(post) <= Date.now());
    if (duePost) {
      void runStep(duePost);
    } else if (activePosts.length > 0) {
      const nextRetryAt = Math.min(...activePosts.map(getRetryAt));
      retryTimer = setTimeout(scheduleNextStep, nextRetryAt - Date.now());
    }
  }

  async function runStep(post: QueuedPost): Promise<void> {
    async function handleError(error: unknown): Promise<void> {
      if (!isStopped) await recordFailure(context, post, convertToApiError(error));
    }

    outbox.setState({ sendingId: post.id });
    // The second `catch` receives `storage-failed` if the first error could not be stored.
    await runNextStep(context, post).catch(handleError).catch(handleError);
    outbox.setState({ sendingId: null });
  }

  async function awaitResponse<Result>(request: Promise<Result>): Promise<Result> {
    const response = await applyTimeout(request, RESPONSE_TIMEOUT_MS);
    // After a sign-out, storing the response would restore the account's cleared data.
    if (isStopped) throw new Error('the outbox sender stopped during a request');
    return response;
  }

  function clearBackoffs(isAvailable: boolean): void {
    if (isAvailable) outbox.setState({ backoffs: {} });
  }

  const unsubscribeFunctions = [
    outbox.subscribe(scheduleNextStep),
    onlineManager.subscribe(clearBackoffs),
    focusManager.subscribe(clearBackoffs),
  ];
  scheduleNextStep();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
  };
}
