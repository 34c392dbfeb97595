import { useEffect, useEffectEvent } from 'react';
import { isSameDeed } from '@/domain/habits/routines';
import { getOutbox } from '@/features/composer/outbox/outboxStore';
import type { LocalContent } from '@/features/composer/outbox/queuedPost';
import { useAccount } from '@/shared/account/account';
import { reportError } from '@/shared/errors/reportError';
import { saveLastPostedDate } from './routineRepository';
import { useRoutines } from './useRoutines';

/** Records each published post in its routine, so that every device asks before a second one. */
export function useLastPostedDateSync(): void {
  const account = useAccount();
  const { data: routines = [] } = useRoutines();

  const recordPublishedPost = useEffectEvent((content: LocalContent) => {
    for (const routine of routines.filter((candidate) => isSameDeed(candidate, content))) {
      if (content.activityDate <= (routine.lastPostedDate ?? '')) continue;
      saveLastPostedDate(account, routine.id, content.activityDate).catch((error: unknown) =>
        reportError(error, 'saveLastPostedDate'),
      );
    }
  });

  useEffect(
    () =>
      getOutbox(account).subscribe(({ posts }, previousState) => {
        for (const { id, isDiscarded, content } of previousState.posts) {
          if (!isDiscarded && posts.every((post) => post.id !== id)) recordPublishedPost(content);
        }
      }),
    [account],
  );
}
