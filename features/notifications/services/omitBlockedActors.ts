import { getActorIds, type Notification } from '@/domain/notifications/notification';

/** Removes blocked users from like rows, and drops the rows that only blocked users caused. */
export function omitBlockedActors(
  notifications: Notification[],
  blockedUserIds: ReadonlySet<string>,
): Notification[] {
  return notifications.flatMap((notification) => {
    const allActorIds = getActorIds(notification);
    const actorIds = allActorIds.filter((actorId) => !blockedUserIds.has(actorId));
    if (actorIds.length === allActorIds.length) return [notification];
    return actorIds.length > 0 ? [{ ...notification, actorIds }] : [];
  });
}
