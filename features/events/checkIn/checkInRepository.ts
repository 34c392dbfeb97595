import { compareAsc } from 'date-fns/compareAsc';
import { query, where, type Query } from 'firebase/firestore';
import { CHECK_IN_CODES, type CheckInCode } from '@/domain/events/checkInCode';
import { PARTICIPATIONS, type Participation } from '@/domain/events/participation';
import { userCache } from '@/features/users/services/userRepository';
import type { Account } from '@/shared/account/account';
import { getCollection, watchDocuments } from '@/shared/firebase/firestoreReads';
import { buildDocumentQuery, type LiveQuery } from '@/shared/query/liveQuery';

export const CHECK_IN_CODE_KEY = ['checkInCode'];
export const PARTICIPANTS_KEY = ['participants'];

// The rules allow both queries only for the event's host.

export function buildCheckInCodeQuery(
  { firebase }: Account,
  eventId: string,
): LiveQuery<CheckInCode | null> {
  return buildDocumentQuery(
    firebase,
    [...CHECK_IN_CODE_KEY, eventId],
    CHECK_IN_CODES,
    eventId,
    null,
  );
}

/** Everyone who is going, the host included. It caches every name, for ticking offline. */
export function buildParticipantsQuery(
  account: Account,
  eventId: string,
): LiveQuery<Participation[]> {
  return {
    queryKey: [...PARTICIPANTS_KEY, eventId],
    subscribe: ({ onValue, onError }) =>
      watchDocuments(buildGoingQuery(account, eventId), {
        onValue(participants) {
          // Each check-in is a snapshot, which must not fetch every stale name again.
          const uncachedIds = participants
            .map(({ userId }) => userId)
            .filter((userId) => userCache.getValue(account, userId) === undefined);
          userCache.preloadValues(account, uncachedIds).catch(onError);
          onValue(
            participants.sort((first, second) => compareAsc(first.joinedAt, second.joinedAt)),
          );
        },
        onError,
      }),
  };
}

export function buildGoingQuery({ firebase, uid }: Account, eventId: string): Query<Participation> {
  return query(
    getCollection(firebase, PARTICIPATIONS),
    where('eventId', '==', eventId),
    where('hostId', '==', uid),
    where('status', '==', 'going'),
  );
}
