import type { ReactNode } from 'react';
import type { Comment } from '@/domain/comments/comment';
import { useBlockedUserIds } from '@/features/safety/hooks/useBlockedUserIds';
import { useUserSummary } from '@/features/users/hooks/useUserSummary';
import { Typography } from '@/shared/components/ui/Typography';

/** A comment's text. A reply to another reply starts with the name of the person addressed. */
export function CommentText({ comment: { addresseeId, text } }: { comment: Comment }): ReactNode {
  const blockedUserIds = useBlockedUserIds();
  return (
    <Typography>
      {addresseeId !== null && !blockedUserIds.has(addresseeId) && <Mention userId={addresseeId} />}
      {text}
    </Typography>
  );
}

function Mention({ userId }: { userId: string }): ReactNode {
  const { displayName } = useUserSummary(userId);
  return <Typography color="primary" className="font-bold">{`@${displayName} `}</Typography>;
}
