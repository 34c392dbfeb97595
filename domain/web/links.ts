// Each page's path equals the app's route, so that a universal link opens the same screen.

export function buildPostLink(webOrigin: string, postId: string): string {
  return `${webOrigin}/post/${postId}`;
}

export function buildEventLink(webOrigin: string, eventId: string): string {
  return `${webOrigin}/event/${eventId}`;
}

export function buildUserLink(webOrigin: string, userId: string): string {
  return `${webOrigin}/user/${userId}`;
}

/** Outside APP_LINK_SEGMENTS, because Android opens those in the app, also when the app opens them. */
export function buildCalendarLink(webOrigin: string, eventId: string): string {
  return `${webOrigin}/calendar/${eventId}.ics`;
}
