import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { CHECK_IN_CODES } from '@/domain/events/checkInCode';
import { EVENTS } from '@/domain/events/event';
import { getEventEnd } from '@/domain/events/schedule';
import { searchPlaces } from '@/domain/places/searchPlaces';
import { getJstDate, shiftDate } from '@/domain/time/calendar';
import { USERS } from '@/domain/users/user';
import { checkIn } from '@/functions/src/events/checkIn';
import { createEvent } from '@/functions/src/events/createEvent';
import { EVENT_JOBS } from '@/functions/src/events/eventJobs';
import { finishEvent } from '@/functions/src/events/finishEvent';
import { runEventJob } from '@/functions/src/events/runEventJob';
import { sendAnnouncement } from '@/functions/src/events/sendAnnouncement';
import { setParticipation } from '@/functions/src/events/setParticipation';
import { uploadPhoto } from '@/functions/src/media/uploadPhoto';
import { createPost } from '@/functions/src/posts/createPost';
import { fetchDocument, getCollection } from '@/functions/src/runtime/database';
import type { ServerServices } from '@/functions/src/runtime/services';
import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { min } from 'date-fns/min';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { callAsUser } from '../server/callAsUser';
import { EVENT_PLANS, type EventPlan } from './eventPlans';
import { selectSeedText } from './language';
import { PEOPLE } from './people';

const RUNNING_MINUTES = 20;
const RUNNING_CHECK_IN_COUNT = 3;
const PUBLICATION_LEAD_DAYS = 2;

const EVENT_POSTS = [
  {
    authorId: 'mei',
    photoName: 'riverbank-cherry-trees',
    text: selectSeedText({
      en: 'The bank is clear again.',
      ja: '土手がすっかりきれいになりました。',
    }),
  },
  {
    authorId: 'kenji',
    photoName: 'river-dusk',
    text: selectSeedText({ en: 'Twenty-two bags in two hours.', ja: '2時間で22袋になりました。' }),
  },
  {
    authorId: 'sora',
    photoName: 'litter-collected-shoes',
    text: selectSeedText({ en: 'So many shoes!', ja: 'くつがこんなに落ちていました！' }),
  },
];

/** Adds finished, running, upcoming and full events through their callables. */
export async function seedEvents(services: ServerServices): Promise<void> {
  for (const uid of new Set(EVENT_PLANS.map(({ hostId }) => hostId))) {
    await services.auth.updateUser(uid, { email: `${uid}@example.com`, emailVerified: true });
    await getCollection(services, USERS)
      .doc(uid)
      .update({ emailVerified: true, isAnonymous: false });
  }
  for (const plan of EVENT_PLANS) await seedEvent(services, plan);
  await seedEventPosts(services, 'river-finished');
}

function fixClock(services: ServerServices, now: Date): ServerServices {
  return { ...services, getNow: () => now };
}

async function seedEvent(services: ServerServices, plan: EventPlan): Promise<void> {
  const { id: eventId, hostId, start, minutes, announcement, result } = plan;
  const now = services.getNow();
  const startsAt = start
    ? new Date(`${shiftDate(getJstDate(now), start[0])}T${start[1]}+09:00`)
    : roundToNearestMinutes(addMinutes(now, -RUNNING_MINUTES), { nearestTo: 30 });
  const participantIds = listParticipantIds(plan);

  const earlierServices = fixClock(services, addDays(min([startsAt, now]), -PUBLICATION_LEAD_DAYS));
  await publishEvent(earlierServices, plan, startsAt);
  for (const uid of participantIds) {
    await callAsUser(earlierServices, uid, setParticipation, { eventId, isGoing: true });
  }
  if (announcement) {
    await callAsUser(services, hostId, sendAnnouncement, {
      eventId,
      id: eventId,
      text: announcement,
    });
  }
  if (startsAt < now) {
    const code = (await fetchDocument(services, CHECK_IN_CODES, eventId))?.code;
    for (const uid of result ? participantIds : participantIds.slice(0, RUNNING_CHECK_IN_COUNT)) {
      await callAsUser(fixClock(services, addMinutes(startsAt, -uid.length)), uid, checkIn, {
        eventId,
        code,
      });
    }
  }
  const laterServices = result ? fixClock(services, addMinutes(startsAt, minutes)) : services;
  if (result) {
    const quantity = { amount: result.bagCount, unit: selectSeedText({ en: 'Bags', ja: '袋' }) };
    await callAsUser(laterServices, hostId, finishEvent, { ...result, eventId, minutes, quantity });
  }
  // No trigger runs while the seed is written.
  const jobs = await getCollection(services, EVENT_JOBS).where('eventId', '==', eventId).get();
  for (const job of jobs.docs) await runEventJob(laterServices, job.id);
}

function listParticipantIds({ hostId, hasHaruka, participantCount }: EventPlan): string[] {
  const otherIds = PEOPLE.map(({ id }) => id).filter((id) => id !== hostId && id !== 'haruka');
  return (hasHaruka ? ['haruka', ...otherIds] : otherIds).slice(0, participantCount);
}

async function publishEvent(
  services: ServerServices,
  plan: EventPlan,
  startsAt: Date,
): Promise<void> {
  const { hostId, content, coverName } = plan;
  await callAsUser(services, hostId, createEvent, {
    groupName: null,
    ...content,
    eventId: plan.id,
    landmark: searchPlaces(content.placeQuery)[0],
    startsAt: startsAt.toISOString(),
    minutes: plan.minutes,
    capacity: plan.capacity ?? null,
    coverUrl: coverName ? await uploadSeedPhoto(services, hostId, coverName) : null,
    isAdult: true,
  });
}

async function seedEventPosts(services: ServerServices, eventId: string): Promise<void> {
  const event = await fetchDocument(services, EVENTS, eventId);
  if (!event) throw new RangeError(`eventId (${eventId}) is not in EVENT_PLANS`);
  const composedAt = addMinutes(getEventEnd(event), 30);
  for (const { authorId, photoName, text } of EVENT_POSTS) {
    await callAsUser(fixClock(services, composedAt), authorId, createPost, {
      ...event,
      id: `${authorId}-event`,
      eventId,
      text,
      photoUrls: [await uploadSeedPhoto(services, authorId, photoName)],
      activityDate: event.date,
      composedAt: composedAt.toISOString(),
    });
  }
}

async function uploadSeedPhoto(
  services: ServerServices,
  uid: string,
  photoName: string,
): Promise<string> {
  const base64 = await readFile(join(__dirname, 'photos', `${photoName}.jpg`), 'base64');
  return (await callAsUser(services, uid, uploadPhoto, { base64 })).url;
}
