import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Comment } from '@/domain/comments/comment';
import { useBlockedUserIds } from '@/features/safety/hooks/useBlockedUserIds';
import { useAccount } from '@/shared/account/account';
import { useLivePages, useVisibleItems, type PagedItems } from '@/shared/query/pagedItems';
import { useLiveQuery } from '@/shared/query/useLiveQuery';
import { buildCommentPagesQuery, buildOwnHiddenCommentsQuery } from '../services/commentRepository';
import {
  getPendingCommentStore,
  removePendingComment,
  removeSentComments,
} from '../services/pendingComments';
import { buildThreadRows, type ThreadRow } from '../services/threadRows';

export interface Thread {
  rows: ThreadRow[];
  pages: PagedItems<Comment>;
  /** The loaded comments that a block keeps from this user. The post's count includes them. */
  omittedCount: number;
  /** The user's comments that were not sent. */
  failedIds: string[];
}

/** Merges a post's loaded pages with `linkedComments` and the user's hidden and pending comments. */
export function useThread(postId: string, linkedComments: Comment[]): Thread {
  const account = useAccount();
  const blockedUserIds = useBlockedUserIds();
  const pages = useLivePages(buildCommentPagesQuery(account, postId));
  const loadedComments = pages.items ?? [];
  const shownComments = loadedComments.filter(({ authorId }) => !blockedUserIds.has(authorId));
  const shownPages = useVisibleItems(pages, shownComments);
  const { data: hiddenComments = [] } = useLiveQuery(buildOwnHiddenCommentsQuery(account, postId));
  const pendingComments = useStore(
    getPendingCommentStore(account),
    useShallow(({ entries }) =>
      entries.map(({ comment }) => comment).filter((comment) => comment.postId === postId),
    ),
  );
  const failedIds = useStore(
    getPendingCommentStore(account),
    useShallow(({ entries }) =>
      entries.filter(({ state }) => state === 'failed').map(({ comment }) => comment.id),
    ),
  );

  const pageEndKey = (pages.hasNextPage && loadedComments.at(-1)?.sortKey) || null;
  const storedComments = [
    ...linkedComments,
    ...hiddenComments.filter(({ sortKey }) => pageEndKey === null || sortKey <= pageEndKey),
    ...loadedComments,
  ];

  const deliveredId = pendingComments.find(({ id }) =>
    storedComments.some((comment) => comment.id === id),
  )?.id;
  useEffect(() => {
    if (deliveredId) removePendingComment(account, deliveredId);
  }, [account, deliveredId]);
  useEffect(() => () => removeSentComments(account, postId), [account, postId]);

  const comments = [...pendingComments, ...storedComments];
  return {
    rows: buildThreadRows({ comments, pageEndKey, blockedUserIds }),
    pages: shownPages,
    failedIds,
    omittedCount: loadedComments.length - shownComments.length,
  };
}
