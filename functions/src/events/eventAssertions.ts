import { ApiError } from '@/domain/api/errors';
import type { GroupEvent } from '@/domain/events/event';
import { isUpcoming, isValidStart } from '@/domain/events/schedule';

export function assertVisible(event: GroupEvent | undefined): asserts event is GroupEvent {
  if (event?.status !== 'visible') {
    throw new ApiError('event-unavailable', `status (${event?.status}) is not visible`);
  }
}

export function assertHost(
  event: GroupEvent | undefined,
  userId: string,
): asserts event is GroupEvent {
  if (event?.hostId !== userId) {
    throw new ApiError('permission-denied', `userId (${userId}) is not the event's host`);
  }
}

/** The host of a hidden event can only cancel it. */
export function assertNotHidden({ id, status }: GroupEvent): void {
  if (status !== 'visible') throw new ApiError('event-hidden', `eventId (${id}) is ${status}`);
}

export function assertScheduled({ id, state }: GroupEvent): void {
  if (state !== 'scheduled') throw new ApiError('event-closed', `eventId (${id}) is ${state}`);
}

export function assertUpcoming(event: GroupEvent, now: Date): void {
  if (!isUpcoming(event, now)) {
    throw new ApiError('event-closed', `eventId (${event.id}) has ended or is cancelled`);
  }
}

export function assertValidStart(startsAt: Date, now: Date): void {
  if (!isValidStart(startsAt, now)) {
    throw new ApiError(
      'event-start-out-of-range',
      `startsAt (${startsAt.toISOString()}) is not within the next year`,
    );
  }
}
