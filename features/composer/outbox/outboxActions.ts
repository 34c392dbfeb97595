import { getNow } from '@/shared/time/clock';
import type { Backoff, Outbox } from './outboxStore';
import { needsNewDate, type LocalContent, type QueuedPost } from './queuedPost';

/** Resolves once the post is stored on the device. A repeated `id` changes nothing. */
export function enqueuePost(outbox: Outbox, id: string, content: LocalContent): Promise<void> {
  const newPost: QueuedPost = {
    id,
    content,
    composedAt: getNow().toISOString(),
    revision: 0,
    wasSubmitted: false,
    isDiscarded: false,
    permanentError: null,
  };
  return outbox.commitChange(({ posts }) => ({
    posts: posts.some((post) => post.id === id) ? posts : [...posts, newPost],
  }));
}

/** The post is not sent before endUndoPeriod or a restart, so discarding it needs no request. */
export function enqueueUndoablePost(
  outbox: Outbox,
  id: string,
  content: LocalContent,
): Promise<void> {
  outbox.setState(({ undoableIds }) => ({ undoableIds: [...undoableIds, id] }));
  return enqueuePost(outbox, id, content);
}

export function endUndoPeriod(outbox: Outbox): void {
  outbox.setState({ undoableIds: [] });
}

export async function reviseQueuedPost(
  outbox: Outbox,
  id: string,
  content: LocalContent,
): Promise<void> {
  await updateQueuedPost(outbox, id, (post) => ({
    content,
    composedAt: needsNewDate(post) ? getNow().toISOString() : post.composedAt,
    revision: post.revision + 1,
    permanentError: null,
  }));
  setBackoff(outbox, id, undefined);
}

export async function retryQueuedPost(outbox: Outbox, id: string): Promise<void> {
  await updateQueuedPost(outbox, id, () => ({ permanentError: null }));
  setBackoff(outbox, id, undefined);
}

export async function discardQueuedPost(outbox: Outbox, id: string): Promise<void> {
  await updateQueuedPost(outbox, id, () => ({ isDiscarded: true }));
  setBackoff(outbox, id, undefined);
}

export function updateQueuedPost(
  outbox: Outbox,
  id: string,
  buildFields: (post: QueuedPost) => Partial<QueuedPost>,
): Promise<void> {
  return outbox.commitChange(({ posts }) => ({
    posts: posts.map((post) => (post.id === id ? { ...post, ...buildFields(post) } : post)),
  }));
}

export function setBackoff(outbox: Outbox, id: string, backoff: Backoff | undefined): void {
  outbox.setState(({ backoffs }) => ({ backoffs: { ...backoffs, [id]: backoff } }));
}
