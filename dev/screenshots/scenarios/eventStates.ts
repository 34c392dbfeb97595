import { randomUUID } from 'node:crypto';
import { EVENTS } from '@/domain/events/event';
import { searchPlaces } from '@/domain/places/searchPlaces';
import { cancelEvent } from '@/functions/src/events/cancelEvent';
import { createEvent } from '@/functions/src/events/createEvent';
import { setParticipation } from '@/functions/src/events/setParticipation';
import { fetchDocument } from '@/functions/src/runtime/database';
import type { ServerServices } from '@/functions/src/runtime/services';
import { callAsUser } from '../../server/callAsUser';
import { createMember } from '../createMember';
import { openTimeline } from '../openTimeline';
import { locateText, pressButton } from '../pageActions';
import { abortReads, rejectReads, stallReads } from '../readFaults';
import type { ScenarioContext } from '../scenario';

/** Publishes a copy of a seeded event for a new host, in a town that no other scenario lists. */
async function arrangeEvent(server: ServerServices): Promise<{ eventId: string; hostId: string }> {
  const hostId = await createMember(server, { emailVerified: true });
  const eventId = randomUUID();
  const source = await fetchDocument(server, EVENTS, 'kitchen');
  await callAsUser(server, hostId, createEvent, {
    ...source,
    eventId,
    landmark: searchPlaces('那覇市')[0],
    meetingPoint: source?.place.label,
    startsAt: source?.startsAt.toISOString(),
    isAdult: true,
  });
  return { eventId, hostId };
}

export async function captureEmptyEvents(context: ScenarioContext): Promise<void> {
  const { page, t, server, openApp, capture } = context;
  await openApp('/my-events', await createMember(server));
  await locateText(page, t('events.upcoming.emptyTitle')).waitFor();
  await capture('my-events-empty');

  await pressButton(page, t('events.find'));
  await page.getByRole('button', { name: t('events.inJapan') }).click();
  await capture('events-area');
  await page.getByRole('radio', { name: /^(Aomori|青森県)$/ }).click();
  await locateText(page, t('events.emptyTitle')).waitFor();
  await capture('events-empty');

  await openApp('/event/fire-watch');
  await locateText(page, t('events.fullNote')).waitFor();
  await capture('event-full');
  await openApp('/event/missing');
  await locateText(page, t('events.unavailableTitle')).waitFor();
  await capture('event-unavailable');
}

export async function captureCancelledEvent(context: ScenarioContext): Promise<void> {
  const { page, t, server, openApp, capture } = context;
  const { eventId, hostId } = await arrangeEvent(server);
  const uid = await createMember(server);
  await callAsUser(server, uid, setParticipation, { eventId, isGoing: true });
  await openApp(`/event/${eventId}`, uid);
  await pressButton(page, t('events.leave'));
  await capture('event-leave-dialog');
  await pressButton(page, t('events.stay'));

  await callAsUser(server, hostId, cancelEvent, { eventId });
  await locateText(page, t('events.cancelledNotice')).waitFor();
  await capture('event-cancelled');
  await openApp('/my-events');
  await locateText(page, t('events.cancelled')).waitFor();
  await capture('my-events-cancelled');
}

export async function captureEventCancellation(context: ScenarioContext): Promise<void> {
  const { page, t, server, openApp, capture } = context;
  const { eventId, hostId } = await arrangeEvent(server);
  await openApp(`/event/${eventId}`, hostId);
  await pressButton(page, t('checkIn.participants'));
  await locateText(page, t('checkIn.emptyTitle')).waitFor();
  await capture('event-participants');
  await pressButton(page, t('ui.back'));
  await pressButton(page, t('events.announce'));
  await capture('event-announcement');

  await openApp(`/event/${eventId}`);
  await pressButton(page, t('events.more'));
  await pressButton(page, t('events.cancel'));
  await locateText(page, t('events.cancelTitle')).waitFor();
  await capture('event-cancel-dialog');
  await pressButton(page, t('events.confirmCancel'));
  await locateText(page, t('events.cancelTitle')).waitFor({ state: 'detached' });
  await capture('event-cancelled-host');
}

export async function captureEventListFailures(context: ScenarioContext): Promise<void> {
  const { page, t, capture } = context;
  await openTimeline(context);
  await rejectReads(page, 'events');
  await page.getByRole('tab', { name: t('timeline.tabs.events') }).click();
  await locateText(page, t('ui.errorTitle')).waitFor();
  await capture('events-error');

  await stallReads(page);
  await pressButton(page, t('ui.retry'));
  await capture('events-loading');
  await page.context().setOffline(true);
  await capture('events-offline-unloaded');
}

export async function captureEventFailures(context: ScenarioContext): Promise<void> {
  const { page, t, openApp, capture } = context;
  await openApp('/event/flower-beds', 'haruka');
  await locateText(page, t('events.privacyNote')).waitFor();
  await page.context().setOffline(true);
  await pressButton(page, t('events.join'));
  await capture('event-offline');
  await page.context().setOffline(false);

  await stallReads(page);
  await openApp('/event/drill');
  await page.getByRole('heading', { name: t('events.event'), exact: true }).waitFor();
  await capture('event-loading');
  await abortReads(page);
  await openApp('/event/drill');
  await locateText(page, t('ui.errorTitle')).waitFor();
  await capture('event-error');
}
