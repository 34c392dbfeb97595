import { randomUUID } from 'node:crypto';
import { EVENTS } from '@/domain/events/event';
import { getParticipationId, PARTICIPATIONS } from '@/domain/events/participation';
import { NOTIFICATIONS } from '@/domain/notifications/notification';
import { cancelEvent } from '@/functions/src/events/cancelEvent';
import { createEvent } from '@/functions/src/events/createEvent';
import { editEvent } from '@/functions/src/events/editEvent';
import { finishEvent } from '@/functions/src/events/finishEvent';
import { buildParticipation } from '@/functions/src/events/participations';
import { sendAnnouncement } from '@/functions/src/events/sendAnnouncement';
import { sendEventReminders } from '@/functions/src/events/sendEventReminders';
import { setAttendance } from '@/functions/src/events/setAttendance';
import { fetchUpload } from '@/functions/src/media/uploads';
import {
  addParticipant,
  buildEventInput,
  checkInToEvent,
  createRunningEvent,
  createTestEvent,
  createTestHost,
  editTestEvent,
  leaveEvent,
  readEvent,
  readNotices,
  readParticipation,
  runEventJobs,
} from '../support/events';
import { uploadTestPhoto } from '../support/photos';
import { readDocuments, server, setServerTime, writeDocument } from '../support/server';
import { createTestUser } from '../support/users';

beforeEach(() => setServerTime('2027-03-26T09:00:00+09:00'));

function announce({ id: eventId, host }, id = randomUUID()) {
  return host.call(sendAnnouncement, { eventId, id, text: 'Light rain is fine.' });
}

describe('createEvent', () => {
  test('stores the JST date and the area codes', async () => {
    const event = await createTestEvent({ startsAt: '2027-03-27T22:00:00Z' });

    expect(event).toMatchObject({ date: '2027-03-28', areaCodes: ['14', '14205'] });
  });

  test('rejects a member without a verified address', async () => {
    await expect(createTestEvent({ host: await createTestUser() })).rejects.toMatchObject({
      code: 'email-required',
    });
  });

  test.each([
    [{ isAdult: false }, 'invalid-input'],
    [{ minutes: 14 }, 'invalid-input'],
    [{ minutes: 721 }, 'invalid-input'],
    [{ capacity: 1 }, 'invalid-input'],
    [{ capacity: 501 }, 'invalid-input'],
    [{ title: 'Two\nlines' }, 'invalid-input'],
    [{ landmark: { ...buildEventInput().landmark, lat: 35.123456 } }, 'invalid-input'],
    [{ startsAt: '2027-03-25T23:59:00Z' }, 'event-start-out-of-range'],
    [{ startsAt: '2028-03-27T00:00:00Z' }, 'event-start-out-of-range'],
    [{ title: '死ね' }, 'blocked-term'],
    [{ description: '死ね' }, 'blocked-term'],
    [{ meetingPoint: '死ね' }, 'blocked-term'],
    [{ groupName: '死ね' }, 'blocked-term'],
  ])('rejects %j with %s', async (overrides, code) => {
    const host = await createTestHost();

    await expect(
      host.call(createEvent, buildEventInput({ isAdult: true, ...overrides })),
    ).rejects.toMatchObject({ code });
  });

  test('applies a retry with changed content to the same event', async () => {
    const { host, input } = await createTestEvent();

    await host.call(createEvent, { ...input, isAdult: true, title: 'Beach clean-up' });

    expect(await readDocuments(EVENTS)).toMatchObject([{ title: 'Beach clean-up' }]);
  });

  test("rejects the id of another host's event", async () => {
    const { id } = await createTestEvent();

    await expect(createTestEvent({ eventId: id })).rejects.toMatchObject({ code: 'id-conflict' });
  });

  test('allows 10 events a day, and counts no retry', async () => {
    const { host, input } = await createTestEvent();
    await host.call(createEvent, { ...input, isAdult: true });
    for (let count = 1; count < 10; count += 1) await createTestEvent({ host });

    await expect(createTestEvent({ host })).rejects.toMatchObject({ code: 'rate-limited' });
  });
});

describe('editEvent', () => {
  test('rejects a capacity below the participant count', async () => {
    const event = await createTestEvent();
    for (const name of ['Aoi', 'Mei', 'Sora']) await addParticipant(event, name);

    await expect(editTestEvent(event, { capacity: 2 })).rejects.toMatchObject({
      code: 'event-capacity-too-low',
    });
  });

  test('notifies nobody of a new description', async () => {
    const event = await createTestEvent();
    const participant = await addParticipant(event);

    await editTestEvent(event, { description: 'Bring gloves.' });

    expect(await readNotices(participant)).toEqual([]);
  });

  test('deletes a replaced cover photo', async () => {
    const host = await createTestHost();
    const event = await createTestEvent({ host, coverUrl: await uploadTestPhoto(host) });

    await editTestEvent(event, { coverUrl: null });

    expect(await fetchUpload(server, event.coverUrl)).toBeUndefined();
  });

  test('moves the participations of a postponed event, without their check-ins', async () => {
    const event = await createRunningEvent();
    const participant = await createTestUser();
    await checkInToEvent(participant, event);

    await editTestEvent(event, { startsAt: '2027-04-02T00:00:00Z' });
    await runEventJobs();

    expect(await readParticipation(event, participant)).toMatchObject({
      endsAt: new Date('2027-04-02T02:00:00Z'),
      checkIn: null,
    });
  });

  test('rejects a cancelled event', async () => {
    const event = await createTestEvent();
    await event.host.call(cancelEvent, { eventId: event.id });

    await expect(editTestEvent(event, { minutes: 60 })).rejects.toMatchObject({
      code: 'event-closed',
    });
  });
});

test.each([editEvent, cancelEvent, sendAnnouncement, setAttendance, finishEvent])(
  '$name rejects a participant',
  async (callable) => {
    const event = await createRunningEvent();
    const participant = await addParticipant(event);
    const input = {
      ...event.input,
      id: 'key',
      text: 'Hello',
      userId: participant.id,
      attendance: 'present',
      guestCount: 0,
      quantity: null,
    };

    await expect(participant.call(callable, input)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  },
);

describe.each([
  ['a new start', 'changed', (event) => editTestEvent(event, { startsAt: '2027-04-02T00:00:00Z' })],
  ['a new meeting point', 'changed', (event) => editTestEvent(event, { meetingPoint: 'The gate' })],
  ['an announcement', 'announcement', (event) => announce(event, 'key')],
  ['a cancellation', 'cancelled', ({ id, host }) => host.call(cancelEvent, { eventId: id })],
  [
    'the evening before',
    'reminder',
    () => {
      setServerTime('2027-03-27T18:00:00+09:00');
      return sendEventReminders.run(server);
    },
  ],
])('%s', (_name, notice, applyChange) => {
  test('notifies a participant once, also when the request is repeated', async () => {
    const event = await createTestEvent();
    const participant = await addParticipant(event);

    await applyChange(event);
    await applyChange(event);

    expect(await readNotices(participant)).toEqual([notice]);
  });

  test('does not notify a member who has left', async () => {
    const event = await createTestEvent();
    const participant = await addParticipant(event);
    await leaveEvent(participant, event);

    await applyChange(event);

    expect(await readNotices(participant)).toEqual([]);
  });
});

test('sendEventReminders skips an event that is two days away', async () => {
  const participant = await addParticipant(await createTestEvent());

  await sendEventReminders.run(server);

  expect(await readNotices(participant)).toEqual([]);
});

test('sendAnnouncement allows 10 announcements a day', async () => {
  const event = await createTestEvent();
  for (let count = 0; count < 10; count += 1) await announce(event);

  await expect(announce(event)).rejects.toMatchObject({ code: 'rate-limited' });
  expect((await readEvent(event)).announcement).toBe('Light rain is fine.');
});

test('a job that crashes midway notifies each participant once when it resumes', async () => {
  const event = await createTestEvent();
  const userIds = Array.from({ length: 70 }, (_, index) => `member${index}`);
  await Promise.all(
    userIds.map((userId) =>
      writeDocument(
        PARTICIPATIONS,
        getParticipationId(event.id, userId),
        buildParticipation(event, userId, server.getNow()),
      ),
    ),
  );
  await event.host.call(cancelEvent, { eventId: event.id });
  // Each notification reads the clock once.
  const getNow = jest.fn(() => {
    if (getNow.mock.calls.length > 45) throw new Error('crash');
    return server.getNow();
  });
  await expect(runEventJobs({ ...server, getNow })).rejects.toThrow('crash');

  await runEventJobs();

  const recipientIds = (await readDocuments(NOTIFICATIONS)).map(({ userId }) => userId);
  expect(recipientIds.sort()).toEqual(userIds.sort());
});
