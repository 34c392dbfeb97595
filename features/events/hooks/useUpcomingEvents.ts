import type { GroupEvent } from '@/domain/events/event';
import type { Participation } from '@/domain/events/participation';
import { useAccount } from '@/shared/account/account';
import { useIsScreenActive } from '@/shared/navigation/useIsScreenActive';
import { useLiveQuery, type LiveResult } from '@/shared/query/useLiveQuery';
import { buildUpcomingQuery } from '../services/participationRepository';
import { useEvents } from './useEventList';

/** Returns the first `maxCount` events that the account joins or hosts, from today on. */
export function useUpcomingEvents(maxCount = Infinity): LiveResult<GroupEvent[]> {
  const upcoming = useLiveQuery(buildUpcomingQuery(useAccount()), {
    isEnabled: useIsScreenActive(),
  });
  const eventIds = upcoming.data?.slice(0, maxCount).map(({ eventId }) => eventId);
  const { events, isLoading } = useEvents(eventIds ?? []);
  const isKnown = eventIds !== undefined && (events.length > 0 || !isLoading);
  return { ...upcoming, data: isKnown ? events : undefined };
}

/** Returns the account's participation from the cached upcoming list, without a request. */
export function useUpcomingParticipation(eventId: string): Participation | undefined {
  const { data } = useLiveQuery(buildUpcomingQuery(useAccount()), { isEnabled: false });
  return data?.find((participation) => participation.eventId === eventId);
}
