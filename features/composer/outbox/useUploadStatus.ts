import { useStore } from 'zustand';
import { ApiError } from '@/domain/api/errors';
import { useAccount } from '@/shared/account/account';
import { useIsOnline } from '@/shared/network/connectivity';
import { getOutbox } from './outboxStore';
import type { QueuedPost } from './queuedPost';

interface UploadStatus {
  phase: 'waiting' | 'uploading' | 'rejected';
  /** Why the last request failed, while the user can retry it. */
  error?: ApiError;
}

export function useUploadStatus({ id, permanentError }: QueuedPost): UploadStatus {
  const { sendingId, backoffs } = useStore(getOutbox(useAccount()));
  const isOnline = useIsOnline();

  if (permanentError) {
    const error = new ApiError(
      permanentError.code,
      `postId (${id}) was rejected`,
      permanentError.values,
    );
    return { phase: 'rejected', error };
  }
  if (!isOnline) return { phase: 'waiting' };

  // A missing upload is sent again without the user's help.
  const error = backoffs[id]?.error;
  const isUploading = sendingId === id || error?.code === 'photo-missing';
  return isUploading ? { phase: 'uploading' } : { phase: 'waiting', error };
}
