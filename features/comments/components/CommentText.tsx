import type { ReactNode } from 'react';
import type { Comment } from '@/domain/comments/comment';
import { formatPersonName } from '@/domain/users/personName';
import { useBlockedUserIds } from '@/features/safety/hooks/useBlockedUserIds';
import { useUserSummary } from '@/features/users/hooks/useUserSummary';
import { FoldedText } from '@/shared/components/ui/FoldedText';
import { Typography } from '@/shared/components/ui/Typography';
import { getAppLanguage } from '@/shared/i18n/i18n';

const FOLDED_LINE_COUNT = 6;

/** A comment's text. A reply to another reply starts with the name of the person addressed. */
export function CommentText({ comment: { addresseeId, text } }: { comment: Comment }): ReactNode {
  const blockedUserIds = useBlockedUserIds();
  return (
    <FoldedText
      text={text}
      foldedLineCount={FOLDED_LINE_COUNT}
      prefix={
        addresseeId !== null && !blockedUserIds.has(addresseeId) && <Mention userId={addresseeId} />
      }
    />
  );
}

function Mention({ userId }: { userId: string }): ReactNode {
  const name = formatPersonName(useUserSummary(userId).displayName, getAppLanguage());
  return <Typography color="primary" className="font-bold">{`@${name} `}</Typography>;
}
