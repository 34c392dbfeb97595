import { deletePostContract } from '@/domain/posts/deletion';
import {
  cancelPostContract,
  createPostContract,
  type CreatePostInput,
} from '@/domain/posts/postInput';
import { callFunction } from '@/shared/firebase/callFunction';
import type { AppServices } from '@/shared/services/appServices';

/** What the outbox does outside its own storage. Each method is safe to repeat. */
export interface OutboxTransport {
  uploadFile: (fileName: string) => Promise<{ url: string }>;
  removeFile: (fileName: string) => Promise<void>;
  removeUpload: (url: string) => Promise<void>;
  publishPost: (input: CreatePostInput) => Promise<{ pointsAwarded: number }>;
  /** Ensures that `postId` is not published, whatever the outcome of earlier requests. */
  cancelOrDeletePost: (postId: string) => Promise<void>;
}

export function createOutboxTransport({
  firebase,
  fileStore,
  mediaStore,
}: AppServices): OutboxTransport {
  return {
    uploadFile: (fileName) => mediaStore.upload(fileStore.resolveUri(fileName)),
    removeFile: (fileName) => fileStore.remove(fileName),
    removeUpload: (url) => mediaStore.remove(url),
    publishPost: (input) => callFunction(firebase, createPostContract, input),
    async cancelOrDeletePost(postId) {
      const { isPublished } = await callFunction(firebase, cancelPostContract, { postId });
      if (isPublished) await callFunction(firebase, deletePostContract, { postId });
    },
  };
}
