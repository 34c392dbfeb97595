import type { Comment } from '@/domain/comments/comment';

export type ThreadRow =
  | { type: 'comment'; id: string; comment: Comment }
  | { type: 'removed-parent'; id: string }
  | { type: 'next-page'; id: string };

interface ThreadContent {
  /** In any order. Of two with the same id, the later one is used. */
  comments: Comment[];
  /** The `sortKey` at which the loaded pages end; `null` if every page is loaded. */
  pageEndKey: string | null;
  blockedUserIds: ReadonlySet<string>;
}

/** Lays comments out in thread order. Those beyond the loaded pages follow the `next-page` row. */
export function buildThreadRows({
  comments,
  pageEndKey,
  blockedUserIds,
}: ThreadContent): ThreadRow[] {
  const commentsById = new Map(
    comments
      .filter((comment) => !blockedUserIds.has(comment.authorId))
      .map((comment) => [comment.id, comment]),
  );
  const sortedComments = [...commentsById.values()].sort((first, second) =>
    first.sortKey < second.sortKey ? -1 : 1,
  );
  const rowIds = new Set(commentsById.keys());

  function buildRows(comment: Comment): ThreadRow[] {
    const row: ThreadRow = { type: 'comment', id: comment.id, comment };
    if (comment.parentId === null || rowIds.has(comment.parentId)) return [row];
    rowIds.add(comment.parentId);
    return [{ type: 'removed-parent', id: comment.parentId }, row];
  }

  if (pageEndKey === null) return sortedComments.flatMap(buildRows);
  return [
    ...sortedComments.filter(({ sortKey }) => sortKey <= pageEndKey).flatMap(buildRows),
    // No comment id contains a colon.
    { type: 'next-page', id: ':next-page' },
    ...sortedComments.filter(({ sortKey }) => sortKey > pageEndKey).flatMap(buildRows),
  ];
}
