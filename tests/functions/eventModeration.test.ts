import { EVENTS } from '@/domain/events/event';
import { NOTIFICATIONS } from '@/domain/notifications/notification';
import { POSTS } from '@/domain/posts/post';
import { REPORTS } from '@/domain/safety/report';
import { EVENT_JOBS } from '@/functions/src/events/eventJobs';
import { runEventJob } from '@/functions/src/events/runEventJob';
import { sendAnnouncement } from '@/functions/src/events/sendAnnouncement';
import { runMigrations } from '@/functions/src/migrations/runMigrations';
import { onModerationCaseWritten } from '@/functions/src/moderation/onModerationCaseWritten';
import { buildPushMessage } from '@/functions/src/push/buildPushMessage';
import { formatWebDate } from '@/functions/src/web/formatWebValues';
import { runDeletion } from '../support/accountDeletion';
import {
  addParticipant,
  arrangeConfirmedParticipant,
  createRunningEvent,
  createTestEvent,
  editTestEvent,
  finishTestEvent,
  readConfirmation,
  readEvent,
  readNotices,
  runEventJobs,
} from '../support/events';
import {
  addReports,
  buildTarget,
  createTestModerator,
  decideCase,
  readCase,
} from '../support/moderation';
import { createTestPost } from '../support/posts';
import { readDocuments, server, writeDocument } from '../support/server';

function decideEventCase(event, decision) {
  return decideCaseWithTrigger(buildTarget('event', event), decision);
}

async function decideCaseWithTrigger(target, decision) {
  const before = await readCase(target);
  await decideCase(await createTestModerator(), target, decision);
  await onModerationCaseWritten.handle(server, { before, after: await readCase(target) });
}

test('sendAnnouncement rejects a blocked term', async () => {
  const { id, host } = await createTestEvent();

  await expect(
    host.call(sendAnnouncement, { eventId: id, id: 'key', text: '死ね' }),
  ).rejects.toMatchObject({ code: 'blocked-term' });
});

test("a report keeps a snapshot of the event's text", async () => {
  const event = await createTestEvent();

  await addReports(buildTarget('event', event), 1);

  const [{ snapshot }] = await readDocuments(REPORTS);
  expect(snapshot).toMatchObject({ type: 'event', text: `${event.title}\n${event.description}` });
});

describe('an event with three reports', () => {
  let event;

  beforeEach(async () => {
    event = await createRunningEvent();
    await addReports(buildTarget('event', event), 3);
  });

  test('is hidden, and its host is notified', async () => {
    expect(await readEvent(event)).toMatchObject({ status: 'hidden', hiddenReason: 'reports' });
    expect(await readNotices(event.host)).toEqual(['under-review']);
  });

  test('cannot be joined, edited or finished', async () => {
    await expect(addParticipant(event)).rejects.toMatchObject({ code: 'event-unavailable' });
    await expect(editTestEvent(event, { minutes: 60 })).rejects.toMatchObject({
      code: 'event-hidden',
    });
    await expect(finishTestEvent(event)).rejects.toMatchObject({ code: 'event-hidden' });
  });

  test('is restored by a dismissal', async () => {
    await decideEventCase(event, 'dismiss');

    expect(await readEvent(event)).toMatchObject({ status: 'visible', state: 'scheduled' });
  });
});

test.each(['event', 'user'])(
  'hiding the %s hides the announcements until it is undone',
  async (targetType) => {
    const event = await createTestEvent();
    const participant = await addParticipant(event);
    await event.host.call(sendAnnouncement, { eventId: event.id, id: 'key', text: 'Bring cash.' });
    await runEventJobs();
    const target = buildTarget(targetType, targetType === 'event' ? event : event.host);
    await addReports(target, 1);

    await decideCaseWithTrigger(target, 'hide');
    expect(await readNotices(participant)).toEqual([]);

    await decideCaseWithTrigger(target, null);
    expect(await readNotices(participant)).toEqual(['announcement']);
  },
);

test('an announcement whose event is hidden before its delivery stays hidden', async () => {
  const event = await createTestEvent();
  const participant = await addParticipant(event);
  await event.host.call(sendAnnouncement, { eventId: event.id, id: 'key', text: 'Bring cash.' });
  await addReports(buildTarget('event', event), 3);
  const [visibilityJob] = await readDocuments(EVENT_JOBS, { 'change.kind': 'visibility' });

  await runEventJob(server, visibilityJob.id);

  expect(await readNotices(participant)).toEqual([]);
});

describe("a participant's confirmation, mark and notification", () => {
  let event;
  let participant;

  beforeEach(async () => {
    ({ event, participant } = await arrangeConfirmedParticipant());
    await createTestPost(participant, { eventId: event.id, activityDate: event.date });
    await addReports(buildTarget('event', event), 1);
  });

  async function expectCopies({ eventTitle, hostName }) {
    await runEventJobs();
    const confirmedMark = { eventTitle, hostName };
    expect(await readConfirmation(event, participant)).toMatchObject({
      ...confirmedMark,
      place: { label: eventTitle ? event.place.label : null },
      minutes: 120,
    });
    expect(await readDocuments(POSTS)).toMatchObject([{ confirmedMark }]);
    expect(await readDocuments(NOTIFICATIONS, { userId: participant.id })).toMatchObject([
      { eventTitle, eventDate: event.date },
    ]);
  }

  test('omit the text of a hidden event', async () => {
    await decideEventCase(event, 'hide');

    await expectCopies({ eventTitle: '', hostName: 'Takeshi' });
  });

  test('omit the name of a suspended host, also after their deletion', async () => {
    await decideEventCase(event, 'suspend');
    await runDeletion(event.host);

    await expectCopies({ eventTitle: '', hostName: '' });
  });

  test('are restored when a suspension is undone', async () => {
    await decideEventCase(event, 'suspend');
    await expectCopies({ eventTitle: '', hostName: '' });

    await decideEventCase(event, null);

    await expectCopies({ eventTitle: event.title, hostName: 'Takeshi' });
  });

  test('omit the text of an event that was hidden before the migration', async () => {
    await writeDocument(EVENTS, event.id, { status: 'hidden', hiddenReason: 'moderator' });

    await runMigrations(server);

    await expectCopies({ eventTitle: '', hostName: 'Takeshi' });
  });
});

describe('suspending a host', () => {
  let event;
  let participant;

  beforeEach(async () => {
    event = await createTestEvent();
    participant = await addParticipant(event);
    await addReports(buildTarget('event', event), 1);
    await decideEventCase(event, 'suspend');
  });

  test('hides and cancels their upcoming event', async () => {
    expect(await readEvent(event)).toMatchObject({ status: 'hidden', state: 'cancelled' });
    expect(await readNotices(participant)).toEqual(['cancelled']);
  });

  test('identifies the cancelled event by its date alone', async () => {
    await runEventJobs();

    const [notification] = await readDocuments(NOTIFICATIONS, { userId: participant.id });
    expect(buildPushMessage(notification, 'en').title).toBe(formatWebDate(event.date, 'en'));
  });

  test('leaves the event cancelled when it is undone', async () => {
    await decideEventCase(event, null);

    expect(await readEvent(event)).toMatchObject({ status: 'visible', state: 'cancelled' });
  });
});

test('suspending a host who is already under review cancels their upcoming event', async () => {
  const event = await createTestEvent();
  const participant = await addParticipant(event);
  const target = buildTarget('user', event.host);
  await addReports(target, 3);

  await decideCaseWithTrigger(target, 'suspend');

  expect((await readEvent(event)).state).toBe('cancelled');
  expect(await readNotices(participant)).toEqual(['cancelled']);
});
