import type { ReactNode } from 'react';
import type { Tip } from '@/domain/money/tip';
import type { User } from '@/domain/users/user';
import { useCachedPost } from '@/features/posts/hooks/useCachedPost';
import { useBlockedUserIds } from '@/features/safety/hooks/useBlockedUserIds';
import { ProfileLink } from '@/features/users/components/ProfileLink';
import { useUserSummary } from '@/features/users/hooks/useUser';
import { useAccount } from '@/shared/account/account';
import { Avatar } from '@/shared/components/ui/Avatar';
import { Typography } from '@/shared/components/ui/Typography';
import { formatNumber } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { RecordRow } from './RecordRow';

/** A tip sent or received. A deleted or blocked counterpart is unnamed, and the amount stays. */
export function TipRow({ tip }: { tip: Tip }): ReactNode {
  const { t } = useTranslation();
  const blockedUserIds = useBlockedUserIds();
  const userId = tip.fromId === useAccount().uid ? tip.toId : tip.fromId;

  if (userId === null || blockedUserIds.has(userId)) {
    return (
      <TipSummary tip={tip} user={{ displayName: t('posts.unknownAuthor'), avatarUrl: null }} />
    );
  }
  return <LinkedTipRow tip={tip} userId={userId} />;
}

function LinkedTipRow({ tip, userId }: { tip: Tip; userId: string }): ReactNode {
  const user = useUserSummary(userId);
  const post = useCachedPost(tip.postId ?? '');
  return (
    <ProfileLink userId={userId} hitSlop={0}>
      <TipSummary
        tip={tip}
        user={user}
        postText={post?.status === 'visible' ? post.text : undefined}
      />
    </ProfileLink>
  );
}

interface TipSummaryProps {
  tip: Tip;
  user: Pick<User, 'displayName' | 'avatarUrl'>;
  postText?: string;
}

function TipSummary({ tip, user, postText }: TipSummaryProps): ReactNode {
  const isSent = tip.fromId === useAccount().uid;
  return (
    <RecordRow
      image={<Avatar user={user} />}
      title={user.displayName}
      detail={postText}
      isTruncated
      createdAt={tip.createdAt}
    >
      <Typography variant="strong" color={isSent ? 'text' : 'success'}>
        {`${isSent ? '−' : '+'}${formatNumber(tip.amount)}`}
      </Typography>
    </RecordRow>
  );
}
