import {
  isOwnAction,
  NOTIFICATIONS,
  type NotificationContent,
} from '@/domain/notifications/notification';
import { getCollection, type Writer } from '../runtime/database';
import type { ServerServices } from '../runtime/services';

/**
 * Adds an unread notification in the same commit as its event, unless the recipient caused it.
 * `id` defaults to a random one.
 */
export function addNotification(
  services: ServerServices,
  writer: Writer,
  content: NotificationContent & { id?: string },
): void {
  if (isOwnAction(content)) return;

  const notifications = getCollection(services, NOTIFICATIONS);
  const id = content.id ?? notifications.doc().id;
  const createdAt = services.getNow();
  writer.create(notifications.doc(id), { ...content, id, read: false, createdAt });
}
