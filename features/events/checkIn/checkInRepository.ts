import { query, where } from 'firebase/firestore';
import { CHECK_IN_CODES, type CheckInCode } from '@/domain/events/checkInCode';
import { PARTICIPATIONS, type Participation } from '@/domain/events/participation';
import { userCache } from '@/features/users/services/userRepository';
import type { Account } from '@/shared/account/account';
import { getCollection, watchDocument, watchDocuments } from '@/shared/firebase/firestoreReads';
import type { LiveQuery } from '@/shared/query/liveQuery';

export const CHECK_IN_CODE_KEY = ['checkInCode'];
export const PARTICIPANTS_KEY = ['participants'];

// The rules allow both queries only for the event's host.

export function buildCheckInCodeQuery(
  { firebase }: Account,
  eventId: string,
): LiveQuery<CheckInCode | null> {
  return {
    queryKey: [...CHECK_IN_CODE_KEY, eventId],
    subscribe: (observer) =>
      watchDocument(getCollection(firebase, CHECK_IN_CODES), eventId, observer),
  };
}

/** Everyone who is going, the host included. It caches every name, for ticking offline. */
export function buildParticipantsQuery(
  account: Account,
  eventId: string,
): LiveQuery<Participation[]> {
  return {
    queryKey: [...PARTICIPANTS_KEY, eventId],
    subscribe: ({ onValue, onError }) =>
      watchDocuments(
        query(
          getCollection(account.firebase, PARTICIPATIONS),
          where('eventId', '==', eventId),
          where('hostId', '==', account.uid),
          where('status', '==', 'going'),
        ),
        {
          onValue(participants) {
            userCache
              .preloadValues(
                account,
                participants.map(({ userId }) => userId),
              )
              .catch(onError);
            onValue(
              participants.sort(
                (first, second) => first.joinedAt.getTime() - second.joinedAt.getTime(),
              ),
            );
          },
          onError,
        },
      ),
  };
}
