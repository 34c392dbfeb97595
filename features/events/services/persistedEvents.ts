import type { QueryKey } from '@tanstack/react-query';
import { z } from 'zod';
import { checkInCodeSchema } from '@/domain/events/checkInCode';
import { eventSchema } from '@/domain/events/event';
import { participationSchema, type Participation } from '@/domain/events/participation';
import { userCache } from '@/features/users/services/userRepository';
import type { Account } from '@/shared/account/account';
import type { PersistedQuery } from '@/shared/query/queryPersistence';
import {
  buildCheckInCodeQuery,
  buildParticipantsQuery,
  CHECK_IN_CODE_KEY,
  PARTICIPANTS_KEY,
} from '../checkIn/checkInRepository';
import { eventCache } from './eventRepository';
import { UPCOMING_KEY } from './participationRepository';

/** The account's upcoming events with their hosts, and the check-in data of those that it hosts. */
export const PERSISTED_EVENT_QUERIES: PersistedQuery[] = [
  {
    rootKey: UPCOMING_KEY,
    schema: z.lazy(() => z.array(participationSchema)),
    listKeys: listUpcomingKeys,
  },
  { rootKey: eventCache.rootKey, schema: z.lazy(() => eventSchema.nullable()) },
  { rootKey: CHECK_IN_CODE_KEY, schema: z.lazy(() => checkInCodeSchema) },
  { rootKey: PARTICIPANTS_KEY, schema: z.lazy(() => z.array(participationSchema)) },
];

function listUpcomingKeys(account: Account): QueryKey[] {
  const { queryClient } = account;
  const upcoming = queryClient.getQueryData<Participation[]>(UPCOMING_KEY) ?? [];
  const eventKeys = upcoming.flatMap(({ eventId, hostId }) => {
    const participantsKey = buildParticipantsQuery(account, eventId).queryKey;
    const participants = queryClient.getQueryData<Participation[]>(participantsKey) ?? [];
    return [
      eventCache.getKey(eventId),
      userCache.getKey(hostId),
      buildCheckInCodeQuery(account, eventId).queryKey,
      participantsKey,
      ...participants.map(({ userId }) => userCache.getKey(userId)),
    ];
  });
  return [UPCOMING_KEY, ...eventKeys];
}
