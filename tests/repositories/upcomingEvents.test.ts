import { addDays } from 'date-fns/addDays';
import { deleteApp } from 'firebase/app';
import { PARTICIPATIONS } from '@/domain/events/participation';
import {
  buildFirstUpcomingPageQuery,
  UPCOMING_KEY,
} from '@/features/events/services/participationRepository';
import { createClientAccount } from '../support/clientAccount';
import { server, writeDocument } from '../support/server';

jest.mock('@react-native-async-storage/async-storage', () => ({}));

let account;

beforeEach(() => {
  account = createClientAccount({ id: 'member' });
});
afterEach(() => deleteApp(account.firebase.firestore.app));

function buildParticipations(count) {
  return Array.from({ length: count }, (_, index) => ({
    eventId: `event-${index}`,
    userId: account.uid,
    hostId: 'host',
    status: 'going',
    endsAt: addDays(server.getNow(), index + 1),
    joinedAt: server.getNow(),
    checkIn: null,
    wrongCodes: [],
  }));
}

async function loadFirstPage({ cached, stored }) {
  account.queryClient.setQueryData(UPCOMING_KEY, cached);
  await Promise.all(stored.map((row) => writeDocument(PARTICIPATIONS, row.eventId, row)));
  let unsubscribe;
  await new Promise((onValue, onError) => {
    unsubscribe = buildFirstUpcomingPageQuery(account).subscribe({ onValue, onError });
  });
  unsubscribe();
  return account.queryClient.getQueryData(UPCOMING_KEY);
}

test('a full first page replaces its part of the cached list, and keeps the later events', async () => {
  const cached = buildParticipations(25);
  const stored = cached.slice(1);

  expect(await loadFirstPage({ cached, stored })).toEqual(stored);
});

test('a short first page drops the cached events after it', async () => {
  const cached = buildParticipations(3);
  const stored = cached.slice(0, 2);

  expect(await loadFirstPage({ cached, stored })).toEqual(stored);
});
