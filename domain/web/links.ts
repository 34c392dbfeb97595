// Each path equals the app's route, so that a universal link opens the same screen.

export function buildPostLink(webOrigin: string, postId: string): string {
  return `${webOrigin}/post/${postId}`;
}

export function buildEventLink(webOrigin: string, eventId: string): string {
  return `${webOrigin}/event/${eventId}`;
}

/** Served below an event's link. */
export const CALENDAR_FILE_NAME = 'event.ics';

export function buildUserLink(webOrigin: string, userId: string): string {
  return `${webOrigin}/user/${userId}`;
}
