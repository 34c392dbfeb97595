import { useLocalSearchParams } from 'expo-router';
import type { Comment } from '@/domain/comments/comment';
import { idSchema } from '@/domain/documents';
import { useBlockedUserIds } from '@/features/safety/hooks/useBlockedUserIds';
import { useLiveComment } from './useLiveComment';

interface LinkedComment {
  id: string | null;
  /** The comment and its root comment, once both have loaded. */
  comments: Comment[];
  isUnavailable: boolean;
}

/** Subscribes to the comment that the route's `commentId` names, which may be on any page. */
export function useLinkedComment(postId: string): LinkedComment {
  const { commentId } = useLocalSearchParams();
  const id = idSchema.safeParse(commentId).data ?? null;
  const blockedUserIds = useBlockedUserIds();
  const comment = useLiveComment(id);
  const parent = useLiveComment(comment?.parentId ?? null);

  if (id === null || comment === undefined || parent === undefined) {
    return { id, comments: [], isUnavailable: false };
  }
  if (comment?.postId !== postId || blockedUserIds.has(comment.authorId)) {
    return { id, comments: [], isUnavailable: true };
  }
  return { id, comments: parent ? [parent, comment] : [comment], isUnavailable: false };
}
