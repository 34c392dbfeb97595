import type { ApiError } from '@/domain/api/errors';
import type { PhotoUploader } from '@/shared/services/mediaStore/photoUploader';
import { setBackoff, updateQueuedPost } from './outboxActions';
import type { Outbox } from './outboxStore';
import type { OutboxTransport } from './outboxTransport';
import {
  convertToPostContent,
  listFileNames,
  listPhotoUrls,
  setPhotoUrl,
  type LocalContent,
  type QueuedPost,
} from './queuedPost';
import { extendBackoff, isTransientError } from './retryPolicy';

// The user can edit or discard a post while its request is in flight. Each step therefore applies
// its result to the post as it is afterwards, never to the `post` that it started with.

export interface StepContext {
  outbox: Outbox;
  transport: OutboxTransport;
  uploader: PhotoUploader;
  /** Rejects if `request` hangs, or if the sender stops before it settles. */
  awaitResponse: <Result>(request: Promise<Result>) => Promise<Result>;
  onPublished: (award: { postId: string; pointsAwarded: number }, content: LocalContent) => void;
}

/** Makes the next request that `post` needs, and stores its result. */
export function runNextStep(context: StepContext, post: QueuedPost): Promise<void> {
  if (post.isDiscarded) return removeDiscardedPost(context, post);
  const fileName = post.content.photos.find(({ url }) => url === null)?.fileName;
  return fileName ? uploadPhoto(context, post, fileName) : publishPost(context, post);
}

export async function recordFailure(
  { outbox, uploader }: StepContext,
  post: QueuedPost,
  error: ApiError,
): Promise<void> {
  const { code, values } = error;
  setBackoff(outbox, post.id, extendBackoff(outbox.getState().backoffs[post.id], error));

  if (code === 'photo-missing') {
    const fileName = post.content.photos.find((photo) => photo.url === values.url)?.fileName;
    if (!fileName) return;
    uploader.invalidateUpload(fileName);
    await storePhotoUrl(outbox, post.id, fileName, null);
  } else if (!isTransientError(error)) {
    await updateQueuedPost(outbox, post.id, ({ revision }) =>
      revision === post.revision ? { permanentError: { code, values } } : {},
    );
  }
}

async function uploadPhoto(
  context: StepContext,
  post: QueuedPost,
  fileName: string,
): Promise<void> {
  const url = await context.awaitResponse(context.uploader.ensureUploaded({ fileName, url: null }));
  await storePhotoUrl(context.outbox, post.id, fileName, url);
}

function storePhotoUrl(
  outbox: Outbox,
  postId: string,
  fileName: string,
  url: string | null,
): Promise<void> {
  return updateQueuedPost(outbox, postId, ({ content }) => ({
    content: { ...content, photos: setPhotoUrl(content.photos, fileName, url) },
  }));
}

async function publishPost(context: StepContext, post: QueuedPost): Promise<void> {
  const { outbox, transport, awaitResponse, onPublished } = context;
  const { id, content, composedAt, revision } = post;
  const input = { ...convertToPostContent(content), id, composedAt, outboxRevision: revision };

  if (!post.wasSubmitted) await updateQueuedPost(outbox, id, () => ({ wasSubmitted: true }));
  const { pointsAwarded } = await awaitResponse(transport.publishPost(input));
  if (!(await dequeueIfUnchanged(outbox, post))) return;

  onPublished({ postId: id, pointsAwarded }, content);
  await Promise.all(listFileNames(content.photos).map(transport.removeFile));
}

/** Resolves to `false` if the post stays, because it was discarded, edited or paused meanwhile. */
async function dequeueIfUnchanged(outbox: Outbox, { id, revision }: QueuedPost): Promise<boolean> {
  await outbox.commitChange(({ posts, pausedId }) => {
    const post = posts.find((candidate) => candidate.id === id);
    if (post?.revision !== revision || post.isDiscarded || pausedId === id) return { posts };
    return { posts: posts.filter((candidate) => candidate !== post) };
  });
  return outbox.getState().posts.every((post) => post.id !== id);
}

async function removeDiscardedPost(context: StepContext, post: QueuedPost): Promise<void> {
  const { outbox, transport, awaitResponse } = context;
  const { photos } = post.content;

  if (post.wasSubmitted) await awaitResponse(transport.cancelOrDeletePost(post.id));
  await awaitResponse(Promise.all(listPhotoUrls(photos).map(transport.removeUpload)));
  await outbox.commitChange(({ posts }) => ({ posts: posts.filter(({ id }) => id !== post.id) }));
  await Promise.all(listFileNames(photos).map(transport.removeFile));
}
