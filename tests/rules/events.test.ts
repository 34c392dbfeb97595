import { arrangeDocuments, findAllowedActors } from '../support/rules';

// `owner` hosts the events, and `member` takes part.
const DOCUMENTS = {
  'events/event': { hostId: 'owner', status: 'visible' },
  'events/hidden': { hostId: 'owner', status: 'hidden' },
  'checkInCodes/event': { hostId: 'owner', code: '482915' },
  'participations/member_event': {
    eventId: 'event',
    userId: 'member',
    hostId: 'owner',
    status: 'going',
    checkIn: { method: 'code' },
  },
  'confirmations/member_event': { eventId: 'event', userId: 'member', minutes: 120 },
  'eventJobs/job': { eventId: 'event' },
};

test.each(Object.entries(DOCUMENTS))('no client can create %s', async (path, data) => {
  expect(await findAllowedActors((database) => database.doc(path).set(data))).toEqual([]);
});

test('an author cannot mark their own post as confirmed', async () => {
  await arrangeDocuments({ 'posts/post': { authorId: 'member', status: 'visible' } });
  const mark = { confirmedMark: { eventTitle: 'Clean-up', hostName: 'Takeshi' } };

  expect(await findAllowedActors((database) => database.doc('posts/post').update(mark))).toEqual(
    [],
  );
});

describe('with stored documents,', () => {
  beforeEach(() => arrangeDocuments(DOCUMENTS));

  test.each(Object.entries(DOCUMENTS))('no client can update or delete %s', async (path, data) => {
    expect(await findAllowedActors((database) => database.doc(path).update(data))).toEqual([]);
    expect(await findAllowedActors((database) => database.doc(path).delete())).toEqual([]);
  });

  test.each([
    ['events/event', ['owner', 'member', 'moderator']],
    ['events/hidden', ['owner']],
    ['checkInCodes/event', ['owner']],
    ['participations/member_event', []],
    ['eventJobs/job', []],
  ])('%s can be read by %j', async (path, expected) => {
    expect(await findAllowedActors((database) => database.doc(path).get())).toEqual(expected);
  });

  test.each([
    ['events', { status: 'visible' }, ['owner', 'member', 'moderator']],
    ['events', { hostId: 'owner' }, ['owner']],
    ['checkInCodes', { hostId: 'owner' }, []],
    ['participations', { eventId: 'event', status: 'going' }, []],
    ['participations', { eventId: 'event', hostId: 'owner' }, []],
    ['participations', { eventId: 'event', hostId: 'owner', status: 'going' }, ['owner']],
    ['participations', { userId: 'member' }, ['member']],
    ['confirmations', { eventId: 'event' }, []],
    ['confirmations', { userId: 'member' }, ['member']],
  ])('%s with %j can be listed by %j', async (path, filters, expected) => {
    const listDocuments = (database) =>
      Object.entries(filters)
        .reduce(
          (query, [field, value]) => query.where(field, '==', value),
          database.collection(path),
        )
        .limit(20)
        .get();

    expect(await findAllowedActors(listDocuments)).toEqual(expected);
  });
});
