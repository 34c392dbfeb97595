import { i18n } from '@/shared/i18n/i18n';

/** Returns a neutral title while the event is hidden. */
export function formatEventTitle({ eventTitle }: { eventTitle: string }): string {
  return eventTitle || i18n.t('eventResult.hiddenEventTitle');
}

/** Returns a neutral name while the host is hidden or suspended. */
export function formatHostName({ hostName }: { hostName: string }): string {
  return hostName || i18n.t('eventResult.hiddenHostName');
}
