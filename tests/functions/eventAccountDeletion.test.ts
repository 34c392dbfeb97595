import { CHECK_IN_CODES } from '@/domain/events/checkInCode';
import { PARTICIPATIONS } from '@/domain/events/participation';
import { runDeletion } from '../support/accountDeletion';
import {
  addParticipant,
  arrangeConfirmedParticipant,
  createTestEvent,
  readConfirmation,
  readEvent,
  readNotices,
} from '../support/events';
import { createTestPost } from '../support/posts';
import { readDocuments } from '../support/server';

test('deleting a host notifies the participants, and erases the event', async () => {
  const event = await createTestEvent();
  const participant = await addParticipant(event);

  await runDeletion(event.host);

  expect(await readNotices(participant)).toEqual(['cancelled']);
  expect(await readEvent(event)).toMatchObject({ status: 'deleted', hostId: 'deleted', title: '' });
  expect(await readDocuments(PARTICIPATIONS)).toEqual([]);
  expect(await readDocuments(CHECK_IN_CODES)).toEqual([]);
});

test("confirmed hours outlast the host's deletion", async () => {
  const { event, participant } = await arrangeConfirmedParticipant();

  await runDeletion(event.host);

  expect(await readConfirmation(event, participant)).toMatchObject({
    minutes: 120,
    hostName: 'Takeshi',
  });
});

test("a post after the host's deletion is linked to its confirmation", async () => {
  const { event, participant } = await arrangeConfirmedParticipant();
  await runDeletion(event.host);

  const post = await createTestPost(participant, { eventId: event.id, activityDate: event.date });

  expect(post).toMatchObject({ eventId: event.id, confirmedMark: { hostName: 'Takeshi' } });
});

test('deleting a participant removes their records, and keeps the result', async () => {
  const { event, participant } = await arrangeConfirmedParticipant();

  await runDeletion(participant);

  expect(await readConfirmation(event, participant)).toBeUndefined();
  expect(await readEvent(event)).toMatchObject({
    participantCount: 0,
    result: { checkedInCount: 2 },
  });
});
