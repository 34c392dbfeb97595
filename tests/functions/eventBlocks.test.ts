import {
  addParticipant,
  arrangeConfirmedParticipant,
  checkInToEvent,
  createRunningEvent,
  joinEvent,
  readConfirmation,
  readEvent,
} from '../support/events';
import { blockUser } from '../support/moderation';

test.each(['host', 'participant'])(
  'a block by the %s ends and rejects participation',
  async (blocker) => {
    const event = await createRunningEvent();
    const participant = await addParticipant(event);

    await (blocker === 'host'
      ? blockUser(event.host, participant)
      : blockUser(participant, event.host));

    expect((await readEvent(event)).participantCount).toBe(0);
    await expect(joinEvent(participant, event)).rejects.toMatchObject({ code: 'blocked' });
    await expect(checkInToEvent(participant, event)).rejects.toMatchObject({ code: 'blocked' });
  },
);

test('confirmed hours outlast a block', async () => {
  const { event, participant } = await arrangeConfirmedParticipant();

  await blockUser(event.host, participant);

  expect(await readConfirmation(event, participant)).toMatchObject({
    minutes: 120,
    hostName: 'Takeshi',
  });
});
