import { useEffect } from 'react';
import { syncDailyPostCount } from '@/features/composer/services/dailyPostCount';
import { announcePoints } from '@/features/points/services/announcePoints';
import { useAccount } from '@/shared/account/account';
import { useServices } from '@/shared/services/appServices';
import { startOutboxSender } from '../services/outboxSender';
import { getOutbox } from '../services/outboxStore';
import { createOutboxTransport } from '../services/outboxTransport';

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
          announcePoints(account, award);
          void syncDailyPostCount(account);
        },
      }),
    [account, services],
  );
}
