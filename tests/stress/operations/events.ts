import { randomUUID } from 'node:crypto';
import { CHECK_IN_CODES } from '@/domain/events/checkInCode';
import { cancelEvent } from '@/functions/src/events/cancelEvent';
import { checkIn } from '@/functions/src/events/checkIn';
import { createEvent } from '@/functions/src/events/createEvent';
import { editEvent } from '@/functions/src/events/editEvent';
import { finishEvent } from '@/functions/src/events/finishEvent';
import { sendAnnouncement } from '@/functions/src/events/sendAnnouncement';
import { setAttendance } from '@/functions/src/events/setAttendance';
import { setParticipation } from '@/functions/src/events/setParticipation';
import { buildEventInput } from '../../support/events';
import { readDocument, server } from '../../support/server';
import { filterVerifiedUsers } from './money';

export const EVENT_OPERATIONS = [
  { weight: 2, run: hostEvent },
  { weight: 6, run: attendEvent },
  { weight: 5, run: manageEvent },
];

/** The event starts during the current round. */
async function hostEvent({ backend, random, users, events }) {
  const host = random.pickRecentItem(filterVerifiedUsers(users));
  const startsAt = new Date(server.getNow().getTime() + 3_000).toISOString();
  const input = buildEventInput({ startsAt, capacity: 3, isAdult: true });
  await backend.sendRequest(host, createEvent, input, () =>
    events.push({ id: input.eventId, host, input }),
  );
}

/** Several members join, leave or check in simultaneously. */
async function attendEvent(context) {
  const { backend, random, users, events } = context;
  const event = random.pickRecentItem(events);
  if (!event) return hostEvent(context);
  const code = (await readDocument(CHECK_IN_CODES, event.id))?.code;
  await Promise.all(
    Array.from({ length: 3 }, () =>
      backend.sendRequest(
        random.pickRecentItem(users),
        random.pickItem([setParticipation, checkIn]),
        {
          eventId: event.id,
          isGoing: random.hasChance(75),
          code: random.hasChance(85) ? code : '000000',
        },
      ),
    ),
  );
}

async function manageEvent(context) {
  const { backend, random, users, events } = context;
  const event = random.pickRecentItem(events);
  if (!event) return hostEvent(context);
  const callable = random.pickItem([
    setAttendance,
    setAttendance,
    finishEvent,
    finishEvent,
    sendAnnouncement,
    editEvent,
    cancelEvent,
  ]);
  // Each callable's schema keeps its own fields.
  await backend.sendRequest(event.host, callable, {
    ...event.input,
    id: randomUUID(),
    text: 'Light rain is fine.',
    userId: random.pickRecentItem(users).id,
    attendance: random.pickItem(['present', 'absent', 'removed']),
    minutes: random.pickItem([90, 120]),
    guestCount: 2,
    quantity: null,
  });
}
