import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { Comment } from '@/domain/comments/comment';
import { formatPersonName } from '@/domain/users/personName';
import { useHiddenNotice } from '@/features/posts/hooks/useHiddenNotice';
import { useBlockedUserIds } from '@/features/safety/hooks/useBlockedUserIds';
import { ProfileLink } from '@/features/users/components/ProfileLink';
import { useUserSummary } from '@/features/users/hooks/useUser';
import { useAccount } from '@/shared/account/account';
import { Avatar } from '@/shared/components/ui/Avatar';
import { Banner } from '@/shared/components/ui/Banner';
import { FoldedText } from '@/shared/components/ui/FoldedText';
import { Typography } from '@/shared/components/ui/Typography';
import { UserName } from '@/shared/components/ui/UserName';
import { formatAge } from '@/shared/i18n/format';
import { getAppLanguage } from '@/shared/i18n/i18n';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useIsNarrow } from '@/shared/theme/useIsNarrow';
import { useNow } from '@/shared/time/useNow';
import { getPendingCommentStore, type PendingComment } from '../services/pendingComments';
import { CommentActions } from './CommentActions';
import { FailedCommentNotice } from './FailedCommentNotice';

const FOLDED_LINE_COUNT = 6;

interface CommentRowProps {
  comment: Comment;
  isHighlighted: boolean;
  /** Absent where the user cannot comment. */
  onReply?: () => void;
  onOpenMenu: () => void;
}

export function CommentRow({
  comment,
  isHighlighted,
  onReply,
  onOpenMenu,
}: CommentRowProps): ReactNode {
  const { t } = useTranslation();
  const author = useUserSummary(comment.authorId);
  const pending = usePendingComment(comment.id);
  const now = useNow();
  const state = pending?.state ?? 'sent';
  const isReply = comment.parentId !== null;
  const replyIndentClass = useIsNarrow() ? 'pl-9' : 'pl-[58px]';
  const borderClasses =
    state === 'sent' ? 'border-solid border-border' : 'border-dashed border-petal';
  const colorClasses = isHighlighted
    ? 'border-primary bg-primary-soft'
    : `${borderClasses} bg-surface`;

  return (
    <View
      testID={isReply ? 'reply' : 'comment'}
      className={`flex-row items-start gap-2 pb-2 pr-4 ${isReply ? replyIndentClass : 'pl-4'}`}
    >
      <ProfileLink userId={comment.authorId} hitSlop={8} aria-hidden>
        <Avatar user={author} size={isReply ? 28 : 34} />
      </ProfileLink>
      <View className={`flex-1 rounded-button border ${colorClasses}`}>
        <View className="z-10 flex-row items-start pl-3">
          <View className="min-h-11 flex-1 flex-row flex-wrap items-center gap-x-1.5 py-[11px]">
            <ProfileLink
              userId={comment.authorId}
              hitSlop={{ top: 12, bottom: 12 }}
              className="max-w-full"
            >
              <UserName user={author} />
            </ProfileLink>
            <Typography variant="caption">
              {state === 'sent' ? formatAge(comment.createdAt, now) : t(`comments.${state}`)}
            </Typography>
          </View>
          {state === 'sent' && (
            <CommentActions
              authorName={author.displayName}
              onReply={comment.status === 'visible' ? onReply : undefined}
              onOpenMenu={onOpenMenu}
            />
          )}
        </View>
        {/* The negative margin offsets the padding that the header's touch targets need. */}
        <View className="-mt-2.5 gap-2 px-3 pb-2.5">
          <CommentText comment={comment} />
          {comment.status === 'hidden' && <HiddenCommentNotice comment={comment} />}
          {pending?.state === 'failed' && <FailedCommentNotice pending={pending} />}
        </View>
      </View>
    </View>
  );
}

function HiddenCommentNotice({ comment }: { comment: Comment }): ReactNode {
  const { t } = useTranslation();
  const { name, icon, tone } = useHiddenNotice(comment);
  return (
    <Banner
      icon={icon}
      tone={tone}
      title={t(`posts.${name}.title`)}
      message={t('comments.hidden')}
    />
  );
}

function usePendingComment(commentId: string): PendingComment | undefined {
  return useStore(getPendingCommentStore(useAccount()), ({ entries }) =>
    entries.find(({ comment }) => comment.id === commentId),
  );
}

/** A comment's text. A reply to another reply starts with the name of the person addressed. */
function CommentText({ comment: { addresseeId, text } }: { comment: Comment }): ReactNode {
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
