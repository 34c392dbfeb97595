import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '@/shared/account/account';
import { useLiveQuery } from '@/shared/query/useLiveQuery';
import { buildBlocksQuery } from '../services/blockRepository';
import { getCaseReviewStore } from '../services/caseReview';

/** Returns the users whom the account blocks or who block it. After an error, the last known apply. */
export function useBlockedUserIds(): ReadonlySet<string> {
  const account = useAccount();
  const { data: blocks } = useLiveQuery(buildBlocksQuery(account));
  const { isReviewing } = useStore(getCaseReviewStore(account));
  return useMemo(() => {
    const userIds = isReviewing ? [] : blocks?.flatMap((block) => block.userIds);
    return new Set(userIds?.filter((id) => id !== account.uid));
  }, [account, blocks, isReviewing]);
}

/** Returns the users whom the account blocks, and so can unblock. */
export function useOutgoingBlockIds(): string[] {
  const account = useAccount();
  const { data: blocks = [] } = useLiveQuery(buildBlocksQuery(account));
  return blocks.filter((block) => block.blockerId === account.uid).map((block) => block.blockedId);
}
