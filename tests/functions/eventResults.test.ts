import { CONFIRMATIONS } from '@/domain/events/confirmation';
import { calculateEventTotals } from '@/domain/events/event';
import { buildActivities } from '@/domain/history/activity';
import { sumActivities } from '@/domain/history/activityTotals';
import { NOTIFICATIONS } from '@/domain/notifications/notification';
import { POSTS } from '@/domain/posts/post';
import { calculateTotalMinutes, OWN_STATISTICS } from '@/domain/users/ownStatistics';
import { runMigrations } from '@/functions/src/migrations/runMigrations';
import { deletePost } from '@/functions/src/posts/deletePost';
import { editPost } from '@/functions/src/posts/editPost';
import {
  addParticipant,
  checkInToEvent,
  createRunningEvent,
  createTestEvent,
  finishTestEvent,
  readConfirmation,
  readEvent,
  readNotices,
  setTestAttendance,
} from '../support/events';
import { createTestPost } from '../support/posts';
import {
  readDocument,
  readDocuments,
  server,
  setServerTime,
  writeDocument,
} from '../support/server';
import { createTestUsers } from '../support/users';

const MARK = { eventTitle: 'Hikiji River clean-up', hostName: 'Takeshi' };

beforeEach(() => setServerTime('2027-03-28T09:00:00+09:00'));

async function arrangeFinishedEvent() {
  const event = await createRunningEvent();
  const [participant, absentee] = [await addParticipant(event), await addParticipant(event)];
  await checkInToEvent(participant, event);
  await finishTestEvent(event);
  return { event, participant, absentee };
}

function createEventPost(author, event, overrides = {}) {
  return createTestPost(author, { eventId: event.id, minutes: 120, ...overrides });
}

describe('finishEvent', () => {
  test('counts 15 checked in and 10 guests for 120 minutes as 25 people and 50 hours', async () => {
    const event = await createRunningEvent();
    await Promise.all((await createTestUsers(14)).map((user) => checkInToEvent(user, event)));

    await finishTestEvent(event, { guestCount: 10, quantity: { amount: 22, unit: 'bags' } });

    const { result } = await readEvent(event);
    expect(calculateEventTotals(result)).toEqual({ peopleCount: 25, totalMinutes: 50 * 60 });
  });

  test('confirms only checked-in participants, and names the host', async () => {
    const { participant } = await arrangeFinishedEvent();

    expect(await readDocuments(CONFIRMATIONS)).toMatchObject([
      { ...MARK, userId: participant.id, activityDate: '2027-03-28', minutes: 120 },
    ]);
  });

  test('counts and confirms exactly the racing check-ins that were accepted', async () => {
    const event = await createRunningEvent();
    const otherInstance = { ...server };
    const checkIns = (await createTestUsers(8)).map((user) =>
      checkInToEvent(user, event, otherInstance),
    );
    const outcomes = Promise.allSettled(checkIns);
    await Promise.any(checkIns);

    await finishTestEvent(event);

    const acceptedCount = (await outcomes).filter(({ status }) => status === 'fulfilled').length;
    expect((await readEvent(event)).result.checkedInCount).toBe(acceptedCount + 1);
    expect(await readDocuments(CONFIRMATIONS)).toHaveLength(acceptedCount);
  });

  test('rejects an event that has not started', async () => {
    await expect(finishTestEvent(await createTestEvent())).rejects.toMatchObject({
      code: 'event-not-started',
    });
  });

  test('corrects the confirmed minutes within 7 days, without a second notification', async () => {
    const { event, participant } = await arrangeFinishedEvent();
    setServerTime('2027-04-04T08:59:00+09:00');

    await finishTestEvent(event, { minutes: 90 });

    expect((await readConfirmation(event, participant)).minutes).toBe(90);
    expect(await readNotices(participant)).toEqual(['confirmed']);
  });

  test('rejects a correction after 7 days, but not a repeated request', async () => {
    const { event } = await arrangeFinishedEvent();
    setServerTime('2027-04-04T09:00:00+09:00');

    await finishTestEvent(event);
    await expect(finishTestEvent(event, { minutes: 90 })).rejects.toMatchObject({
      code: 'event-closed',
    });
  });
});

test('a repeated tick after finishing confirms and counts the participant once', async () => {
  const { event, absentee } = await arrangeFinishedEvent();

  await setTestAttendance(event, absentee, 'present');
  await setTestAttendance(event, absentee, 'present');

  expect(await readConfirmation(event, absentee)).toMatchObject({ minutes: 120 });
  expect((await readEvent(event)).result.checkedInCount).toBe(3);
});

test('an untick hides the confirmation notice, and a new tick restores the same one', async () => {
  const { event, participant } = await arrangeFinishedEvent();
  const expected = await readDocuments(NOTIFICATIONS, { userId: participant.id });

  await setTestAttendance(event, participant, 'absent');
  expect(await readNotices(participant)).toEqual([]);

  await setTestAttendance(event, participant, 'present');
  expect(await readDocuments(NOTIFICATIONS, { userId: participant.id })).toEqual(expected);
});

describe("a participant's post", () => {
  test.each([
    ['public', 22],
    ['private', 0],
  ])('that is %s is marked, and earns %d points', async (audience, pointsAwarded) => {
    const { event, participant } = await arrangeFinishedEvent();

    const post = await createEventPost(participant, event, { audience });

    expect(post).toMatchObject({ eventId: event.id, confirmedMark: MARK, pointsAwarded });
  });

  test.each([
    [{ minutes: 60 }, MARK],
    [{ minutes: 121 }, null],
    [{ category: 'patrol' }, null],
    [{ activityDate: '2027-03-27' }, null],
  ])('edited to %j has the mark %j', async (changes, expected) => {
    const { event, participant } = await arrangeFinishedEvent();
    const post = await createEventPost(participant, event);

    await participant.call(editPost, { ...post, postId: post.id, ...changes });

    expect((await readDocument(POSTS, post.id)).confirmedMark).toEqual(expected);
  });

  test.each([
    ['lowers the minutes', ({ event }) => finishTestEvent(event, { minutes: 90 })],
    [
      'unticks the author',
      ({ event, participant }) => setTestAttendance(event, participant, 'absent'),
    ],
  ])('loses its mark when the host %s', async (_name, correctResult) => {
    const { event, participant } = await arrangeFinishedEvent();
    const post = await createEventPost(participant, event);

    await correctResult({ event, participant });

    expect((await readDocument(POSTS, post.id)).confirmedMark).toBeNull();
  });

  test('is not linked if it is their second for the event', async () => {
    const { event, participant } = await arrangeFinishedEvent();
    await createEventPost(participant, event);

    expect(await createEventPost(participant, event)).toMatchObject({
      eventId: null,
      confirmedMark: null,
    });
  });

  test('is marked if it replaces a deleted one', async () => {
    const { event, participant } = await arrangeFinishedEvent();
    await participant.call(deletePost, { postId: (await createEventPost(participant, event)).id });

    expect((await createEventPost(participant, event)).confirmedMark).toEqual(MARK);
  });
});

test("the host's own post is linked and stays self-reported", async () => {
  const { event } = await arrangeFinishedEvent();

  expect(await createEventPost(event.host, event)).toMatchObject({
    eventId: event.id,
    confirmedMark: null,
  });
});

test('a member who did not check in cannot link or mark a post', async () => {
  const { event, absentee } = await arrangeFinishedEvent();

  const post = await createEventPost(absentee, event, { confirmedMark: MARK });

  expect(post).toMatchObject({ eventId: null, confirmedMark: null });
});

describe("a participant's total time, with 120 minutes confirmed,", () => {
  let event;
  let participant;

  beforeEach(async () => {
    ({ event, participant } = await arrangeFinishedEvent());
  });

  /** Compares Profile's total with the sum of History's rows, which the report also lists. */
  async function expectTotalMinutes(expectedMinutes) {
    const activities = buildActivities(
      await readDocuments(POSTS),
      await readDocuments(CONFIRMATIONS),
    );
    const statistics = await readDocument(OWN_STATISTICS, participant.id);
    expect(sumActivities(activities).minutes).toBe(expectedMinutes);
    expect(calculateTotalMinutes(statistics)).toBe(expectedMinutes);
  }

  test.each([
    [120, { minutes: 60 }],
    [180, { minutes: 180, audience: 'private' }],
    [180, { minutes: 60, activityDate: '2027-03-27' }],
    [180, { minutes: 60, eventId: null }],
  ])('is %d minutes with a post of %j', async (expectedMinutes, fields) => {
    await createEventPost(participant, event, fields);

    await expectTotalMinutes(expectedMinutes);
  });

  test('keeps them when the post is deleted', async () => {
    const post = await createEventPost(participant, event);

    await participant.call(deletePost, { postId: post.id });

    await expectTotalMinutes(120);
  });

  test('loses them when the host unticks the participant', async () => {
    await setTestAttendance(event, participant, 'absent');

    await expectTotalMinutes(0);
  });

  test('includes them once after the migration', async () => {
    await createEventPost(participant, event, { minutes: 60 });
    const emptyFields = { postedMinutesByEvent: {}, confirmedMinutesByEvent: {} };
    await writeDocument(OWN_STATISTICS, participant.id, emptyFields);

    await runMigrations(server);

    await expectTotalMinutes(120);
  });
});
