import type { GroupEvent } from '@/domain/events/event';
import type { Participation } from '@/domain/events/participation';
import { useAccount } from '@/shared/account/account';
import { useIsScreenActive } from '@/shared/navigation/useIsScreenActive';
import type { LiveQuery } from '@/shared/query/liveQuery';
import { useListeners, useLiveQuery, type LiveResult } from '@/shared/query/useLiveQuery';
import {
  buildFirstUpcomingPageQuery,
  buildUpcomingQuery,
} from '../services/participationRepository';
import { useEvents } from './useEventList';

/** Returns the events that the account joins or hosts, from today on. */
export function useUpcomingEvents(): LiveResult<GroupEvent[]> {
  return useCachedUpcomingEvents(buildUpcomingQuery(useAccount()), Infinity);
}

/** Returns the first `maxCount` of useUpcomingEvents, and reads one page of participations at most. */
export function useNextEvents(maxCount: number): GroupEvent[] | undefined {
  return useCachedUpcomingEvents(buildFirstUpcomingPageQuery(useAccount()), maxCount).data;
}

/** `listenerQuery` keeps the cached list current while the screen is active. */
function useCachedUpcomingEvents(
  listenerQuery: LiveQuery<Participation[]>,
  maxCount: number,
): LiveResult<GroupEvent[]> {
  const upcoming = useLiveQuery(buildUpcomingQuery(useAccount()), { isEnabled: false });
  useListeners(useIsScreenActive() ? [listenerQuery] : []);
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
