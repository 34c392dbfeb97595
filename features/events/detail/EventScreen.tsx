import type { ReactNode } from 'react';
import type { GroupEvent } from '@/domain/events/event';
import { useAccount } from '@/shared/account/account';
import { useLiveQuery } from '@/shared/query/useLiveQuery';
import { EventLoader } from '../components/EventLoader';
import { EventPage } from '../components/EventPage';
import { useUpcomingParticipation } from '../hooks/useUpcomingEvents';
import { EventResultView } from '../result/EventResultView';
import { buildOwnParticipationQuery } from '../services/participationRepository';
import { EventDetails } from './EventDetails';
import { HostBar } from './HostBar';
import { ParticipantBar } from './ParticipantBar';
import { useEventMenus } from './useEventMenus';

export function EventScreen(): ReactNode {
  return <EventLoader renderEvent={(event) => <LoadedEvent event={event} />} />;
}

function LoadedEvent({ event }: { event: GroupEvent }): ReactNode {
  const account = useAccount();
  const { actions, overlays } = useEventMenus(event);
  const savedParticipation = useUpcomingParticipation(event.id);
  const { data: participation = savedParticipation } = useLiveQuery(
    buildOwnParticipationQuery(account, event.id),
  );
  const footer =
    event.hostId === account.uid ? (
      <HostBar event={event} />
    ) : (
      <ParticipantBar event={event} participation={participation} />
    );

  return (
    <>
      {event.result ? (
        <EventPage event={event} scene="community" actions={actions}>
          <EventResultView event={event} result={event.result} participation={participation} />
        </EventPage>
      ) : (
        <EventPage event={event} actions={actions} footer={footer}>
          <EventDetails event={event} />
        </EventPage>
      )}
      {overlays}
    </>
  );
}
