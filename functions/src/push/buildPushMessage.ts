import { hash } from 'node:crypto';
import { buildExcerpt } from '@/domain/notifications/excerpt';
import type { Notification } from '@/domain/notifications/notification';
import { getNotificationTarget } from '@/domain/notifications/target';
import { formatPersonName } from '@/domain/users/personName';
import type { Language } from '@/domain/users/settings';
import { formatWebDate } from '../web/formatWebValues';
import type { PushMessage } from './pushSender';
import { PUSH_TEXTS } from './pushTexts';

/** `actorName` is the title of a like, comment, reply or tip. */
export function buildPushMessage(
  notification: Notification,
  language: Language,
  actorName?: string,
): PushMessage {
  const { id, userId } = notification;
  return {
    title: actorName === undefined ? 'Ichizen' : formatPersonName(actorName, language),
    ...buildText(notification, language),
    collapseId: hash('sha256', id),
    payload: { ...getNotificationTarget(notification), userId, notificationId: id },
  };
}

function buildText(
  notification: Notification,
  language: Language,
): { title?: string; body: string } {
  const texts = PUSH_TEXTS[language];
  switch (notification.type) {
    case 'like':
      return { body: texts.like };
    case 'comment':
    case 'reply':
      return { body: texts[notification.type](buildExcerpt(notification.text)) };
    case 'tip':
      return { body: texts.tip(notification.amount) };
    case 'rank-up':
      return { title: texts.rankUpTitle(notification.rank), body: texts.rankUpBody };
    case 'event': {
      const { eventTitle, eventDate, notice } = notification;
      const title = !eventTitle && eventDate ? formatWebDate(eventDate, language) : eventTitle;
      return { title, body: texts.event[notice] };
    }
    case 'announcement': {
      const body = texts.announcement(buildExcerpt(notification.text));
      return { title: notification.eventTitle, body };
    }
    case 'moderation':
      return { title: texts.moderationTitle, body: texts.moderationBody[notification.targetType] };
  }
}
