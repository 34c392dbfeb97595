import { randomUUID } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { CHECK_IN_CODES } from '@/domain/events/checkInCode';
import { CONFIRMATIONS } from '@/domain/events/confirmation';
import { EVENTS } from '@/domain/events/event';
import { getParticipationId, PARTICIPATIONS } from '@/domain/events/participation';
import { NOTIFICATIONS } from '@/domain/notifications/notification';
import { searchPlaces } from '@/domain/places/searchPlaces';
import { checkIn } from '@/functions/src/events/checkIn';
import { createEvent } from '@/functions/src/events/createEvent';
import { editEvent } from '@/functions/src/events/editEvent';
import { EVENT_JOBS } from '@/functions/src/events/eventJobs';
import { finishEvent } from '@/functions/src/events/finishEvent';
import { runEventJob } from '@/functions/src/events/runEventJob';
import { setAttendance } from '@/functions/src/events/setAttendance';
import { setParticipation } from '@/functions/src/events/setParticipation';
import { readDocument, readDocuments, server } from './server';
import { createTestUser } from './users';

export function createTestHost(displayName = 'Takeshi') {
  return createTestUser({ displayName, email: `${randomUUID()}@example.com` });
}

/** The event starts in two days. */
export function buildEventInput(overrides = {}) {
  return {
    eventId: randomUUID(),
    title: 'Hikiji River clean-up',
    category: 'litter',
    description: 'We walk 1 km of the east bank.',
    landmark: searchPlaces('藤沢市')[0],
    meetingPoint: 'Under Ishikawa Bridge',
    startsAt: addMinutes(server.getNow(), 2 * 24 * 60).toISOString(),
    minutes: 120,
    capacity: null,
    groupName: null,
    coverUrl: null,
    ...overrides,
  };
}

/** Returns the stored event with its `host`, its check-in `code` and the `input` that created it. */
export async function createTestEvent({ host, services = server, ...overrides } = {}) {
  const eventHost = host ?? (await createTestHost());
  const input = buildEventInput(overrides);
  await eventHost.call(createEvent, { ...input, isAdult: true }, services);
  const { code } = await readDocument(CHECK_IN_CODES, input.eventId);
  return { ...(await readDocument(EVENTS, input.eventId)), host: eventHost, code, input };
}

/** Creates an event that has just started. */
export function createRunningEvent(overrides = {}) {
  const startsAt = server.getNow();
  const services = { ...server, getNow: () => addMinutes(startsAt, -1) };
  return createTestEvent({ ...overrides, startsAt: startsAt.toISOString(), services });
}

export function editTestEvent({ host, input }, changes) {
  return host.call(editEvent, { ...input, ...changes });
}

export function joinEvent(user, event, services = server) {
  return user.call(setParticipation, { eventId: event.id, isGoing: true }, services);
}

export function leaveEvent(user, event) {
  return user.call(setParticipation, { eventId: event.id, isGoing: false });
}

export async function addParticipant(event, displayName = 'Haruka') {
  const participant = await createTestUser({ displayName });
  await joinEvent(participant, event);
  return participant;
}

export function checkInToEvent(user, { id, code }, services = server) {
  return user.call(checkIn, { eventId: id, code }, services);
}

export function setTestAttendance({ id, host }, user, attendance) {
  return host.call(setAttendance, { eventId: id, userId: user.id, attendance });
}

/** Also runs the job that confirms the participants' time. */
export async function finishTestEvent({ id, host }, figures = {}) {
  const input = { eventId: id, minutes: 120, guestCount: 0, quantity: null, ...figures };
  await host.call(finishEvent, input);
  await runEventJobs();
}

/** Runs the pending jobs, as their trigger would. */
export async function runEventJobs(services = server) {
  for (const { id } of await readDocuments(EVENT_JOBS, { isDone: false })) {
    await runEventJob(services, id);
  }
}

export async function arrangeConfirmedParticipant() {
  const event = await createRunningEvent();
  const participant = await addParticipant(event);
  await checkInToEvent(participant, event);
  await finishTestEvent(event);
  return { event, participant };
}

export function readEvent({ id }) {
  return readDocument(EVENTS, id);
}

export function readParticipation(event, user) {
  return readDocument(PARTICIPATIONS, getParticipationId(event.id, user.id));
}

export function readConfirmation(event, user) {
  return readDocument(CONFIRMATIONS, getParticipationId(event.id, user.id));
}

/** Runs the pending jobs, and returns the kinds of the notifications that `user` then has. */
export async function readNotices(user) {
  await runEventJobs();
  const notifications = await readDocuments(NOTIFICATIONS, { userId: user.id });
  return notifications.map(({ notice, type }) => notice ?? type);
}
