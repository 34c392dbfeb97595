import { useEffect } from 'react';
import { showPointsToast } from '@/features/progress/points/showPointsToast';
import { useAccount } from '@/shared/account/account';
import { useServices } from '@/shared/services/appServices';
import { syncDailyPostCount } from '../newPost/dailyPostCount';
import { startOutboxSender } from './outboxSender';
import { getOutbox } from './outboxStore';
import { createOutboxTransport } from './outboxTransport';

/** Sends the account's queued posts for as long as it is mounted. */
export function useOutboxSender(): void {
  const account = useAccount();
  const services = useServices();

  useEffect(
    () =>
      startOutboxSender({
        outbox: getOutbox(account),
        transport: createOutboxTransport(services),
        onPublished: (award) => {
          showPointsToast(account, award);
          void syncDailyPostCount(account);
        },
      }),
    [account, services],
  );
}
