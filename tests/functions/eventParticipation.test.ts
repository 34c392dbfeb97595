import { PARTICIPATIONS } from '@/domain/events/participation';
import {
  addParticipant,
  checkInToEvent,
  createRunningEvent,
  createTestEvent,
  finishTestEvent,
  joinEvent,
  leaveEvent,
  readEvent,
  readNotices,
  readParticipation,
  setTestAttendance,
} from '../support/events';
import { readDocuments, server, setServerTime } from '../support/server';
import { createTestUser, createTestUsers } from '../support/users';

// A test event runs on 28 March from 09:00 to 11:00.
beforeEach(() => setServerTime('2027-03-26T09:00:00+09:00'));

async function createFullEvent() {
  const event = await createRunningEvent({ capacity: 2 });
  await addParticipant(event);
  return { event, participant: await addParticipant(event) };
}

function getOutcome(request) {
  return request.then(
    () => 'accepted',
    ({ code }) => code,
  );
}

function sendWrongCode(user, event, offset) {
  const code = String((Number(event.code) + offset) % 1_000_000).padStart(6, '0');
  return checkInToEvent(user, { ...event, code });
}

describe('setParticipation', () => {
  test('accepts 25 of 40 simultaneous joins for 25 places', async () => {
    const event = await createTestEvent({ capacity: 25 });
    const users = await createTestUsers(40);

    const outcomes = await Promise.all(users.map((user) => getOutcome(joinEvent(user, event))));

    expect(outcomes.sort()).toEqual([
      ...Array(25).fill('accepted'),
      ...Array(15).fill('event-full'),
    ]);
    expect((await readEvent(event)).participantCount).toBe(25);
  });

  test('gives the last place to one of two joins on separate server instances', async () => {
    const event = await createTestEvent({ capacity: 2 });
    await addParticipant(event);
    const users = await createTestUsers(2);

    const outcomes = await Promise.all(
      users.map((user) => getOutcome(joinEvent(user, event, { ...server }))),
    );

    expect(outcomes.sort()).toEqual(['accepted', 'event-full']);
  });

  test('accepts a repeated join of a full event, and counts it once', async () => {
    const { event, participant } = await createFullEvent();

    await joinEvent(participant, event);

    expect((await readEvent(event)).participantCount).toBe(2);
  });

  test('frees one place of a full event for a repeated leave', async () => {
    const { event, participant } = await createFullEvent();

    await leaveEvent(participant, event);
    await leaveEvent(participant, event);

    expect((await readEvent(event)).participantCount).toBe(1);
  });

  test.each([
    ['10:59', 'accepted'],
    ['11:00', 'event-closed'],
  ])('a join at %s is %s', async (time, expected) => {
    const event = await createTestEvent();
    setServerTime(`2027-03-28T${time}:00+09:00`);

    expect(await getOutcome(addParticipant(event))).toBe(expected);
  });

  test('does not let the host leave', async () => {
    const event = await createTestEvent();

    expect(await getOutcome(leaveEvent(event.host, event))).toBe('permission-denied');
  });
});

describe('checkIn', () => {
  test.each([
    ['28T07:59', 'check-in-closed'],
    ['28T08:00', 'accepted'],
    ['29T10:59', 'accepted'],
    ['29T11:00', 'check-in-closed'],
  ])('on March %s is %s', async (time, expected) => {
    const event = await createTestEvent();
    setServerTime(`2027-03-${time}:00+09:00`);

    expect(await getOutcome(checkInToEvent(await createTestUser(), event))).toBe(expected);
  });

  test('is closed once the host has finished', async () => {
    const event = await createRunningEvent();
    await finishTestEvent(event);

    expect(await getOutcome(checkInToEvent(await createTestUser(), event))).toBe('check-in-closed');
  });

  test('accepts a repeated request after the host has finished', async () => {
    const event = await createRunningEvent();
    const user = await createTestUser();
    await checkInToEvent(user, event);
    await finishTestEvent(event);

    expect(await getOutcome(checkInToEvent(user, event))).toBe('accepted');
  });

  test('joins a walk-in to a full event', async () => {
    const { event } = await createFullEvent();

    await checkInToEvent(await createTestUser(), event);

    expect((await readEvent(event)).participantCount).toBe(3);
  });

  test('does not join a member who sends a wrong code', async () => {
    const event = await createRunningEvent();

    await getOutcome(sendWrongCode(await createTestUser(), event, 1));

    expect(await readDocuments(PARTICIPATIONS, { status: 'going' })).toMatchObject([
      { userId: event.hostId },
    ]);
  });

  test('uses one attempt for a repeated wrong code', async () => {
    const event = await createRunningEvent();
    const user = await createTestUser();
    await getOutcome(sendWrongCode(user, event, 1));

    await expect(sendWrongCode(user, event, 1)).rejects.toMatchObject({
      code: 'check-in-code-incorrect',
      values: { remainingCount: 4 },
    });
  });

  test('rejects the correct code after 5 wrong ones, also after rejoining', async () => {
    const event = await createRunningEvent();
    const user = await addParticipant(event);
    await Promise.allSettled([1, 2, 3, 4, 5].map((offset) => sendWrongCode(user, event, offset)));
    await leaveEvent(user, event);
    await joinEvent(user, event);

    expect(await getOutcome(checkInToEvent(user, event))).toBe('check-in-attempts-exceeded');
  });
});

describe('setAttendance', () => {
  test('accepts a queued tick that arrives days after the end', async () => {
    const event = await createTestEvent();
    const participant = await addParticipant(event);
    setServerTime('2027-03-31T09:00:00+09:00');

    await setTestAttendance(event, participant, 'present');

    expect((await readParticipation(event, participant)).checkIn.method).toBe('host');
  });

  test('rejects a tick before check-in opens', async () => {
    const event = await createTestEvent();
    const participant = await addParticipant(event);

    expect(await getOutcome(setTestAttendance(event, participant, 'present'))).toBe(
      'check-in-closed',
    );
  });

  test('rejects a tick of a member who has not joined', async () => {
    const event = await createRunningEvent();

    expect(await getOutcome(setTestAttendance(event, await createTestUser(), 'present'))).toBe(
      'participant-unavailable',
    );
  });

  test('frees the place of a removed participant, and notifies them once', async () => {
    const { event, participant } = await createFullEvent();

    await setTestAttendance(event, participant, 'removed');
    await setTestAttendance(event, participant, 'removed');

    expect((await readEvent(event)).participantCount).toBe(1);
    expect(await readNotices(participant)).toEqual(['removed']);
  });

  test.each([joinEvent, checkInToEvent])('a removal rejects %p', async (sendRequest) => {
    const event = await createRunningEvent();
    const participant = await addParticipant(event);
    await setTestAttendance(event, participant, 'removed');

    expect(await getOutcome(sendRequest(participant, event))).toBe('participant-removed');
  });
});
