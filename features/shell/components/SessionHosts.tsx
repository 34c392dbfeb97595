import { useEffect, type ReactNode } from 'react';
import { useCommentPersistence } from '@/features/comments/hooks/useCommentPersistence';
import { useDraftCleanup } from '@/features/composer/newPost/useDraftCleanup';
import { UndoBar } from '@/features/composer/outbox/UndoBar';
import { useOutboxSender } from '@/features/composer/outbox/useOutboxSender';
import { useTickSender } from '@/features/events/checkIn/tickSender';
import { listEventDraftFiles } from '@/features/events/form/eventDraft';
import { ChallengeProgress } from '@/features/ideas/challenges/ChallengeProgress';
import { useReminders } from '@/features/ideas/reminder/useReminders';
import { useLastPostedDateSync } from '@/features/ideas/routines/useLastPostedDateSync';
import { usePush } from '@/features/notifications/push/usePush';
import { usePurchaseRecovery } from '@/features/payments/shop/usePurchaseRecovery';
import { TipSheetHost } from '@/features/payments/tips/TipSheetHost';
import { PointsToastHost } from '@/features/progress/points/PointsToastHost';
import { buildBlocksQuery } from '@/features/safety/services/blockRepository';
import { useLanguageSync } from '@/features/settings/hooks/useLanguageSync';
import { useAccount } from '@/shared/account/account';
import { useChangeRecovery } from '@/shared/outcomes/useChangeRecovery';
import { startSavingQueries } from '@/shared/query/queryPersistence';
import { useListeners } from '@/shared/query/useLiveQuery';
import { usePrivatePostSync } from '../hooks/usePrivatePostSync';
import { QUERY_PERSISTENCE } from '../services/persistedQueries';

/** The background work and the overlays that last as long as the session. */
export function SessionHosts(): ReactNode {
  const account = useAccount();
  useEffect(() => startSavingQueries(account, QUERY_PERSISTENCE), [account]);
  // Nearly every screen applies the blocks.
  useListeners([buildBlocksQuery(account)]);
  useChangeRecovery();
  useCommentPersistence();
  useDraftCleanup(listEventDraftFiles);
  useLanguageSync();
  useLastPostedDateSync();
  useOutboxSender();
  usePrivatePostSync();
  usePurchaseRecovery();
  usePush();
  useReminders();
  useTickSender();

  return (
    <>
      <PointsToastHost>
        <ChallengeProgress />
      </PointsToastHost>
      <UndoBar />
      <TipSheetHost />
    </>
  );
}
