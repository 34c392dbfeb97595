import type { GroupEvent } from '@/domain/events/event';
import { isUpcoming } from '@/domain/events/schedule';
import { buildEventLink } from '@/domain/web/links';
import { useUserSummary } from '@/features/users/hooks/useUser';
import type { ActionRowProps } from '@/shared/components/ui/ActionRow';
import { shareText } from '@/shared/components/ui/shareText';
import { showErrorToast } from '@/shared/components/ui/toastStore';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useServices } from '@/shared/services/appServices';
import { useNow } from '@/shared/time/useNow';
import { formatEventSchedule } from '../services/eventLabels';
import { renderPosterHtml } from './renderPosterHtml';

/** Returns the ways to share `event`. A hidden event has no web page, and so has none. */
export function useShareActions(event: GroupEvent): ActionRowProps[] {
  const { t } = useTranslation();
  const { fileSharer, webOrigin } = useServices();
  const hostName = useUserSummary(event.hostId).displayName;
  const now = useNow();
  const url = buildEventLink(webOrigin, event.id);
  if (event.status !== 'visible') return [];

  function shareLink(): void {
    const message = [event.title, formatEventSchedule(event), url].join('\n');
    shareText(message);
  }

  function sharePoster(): void {
    const html = renderPosterHtml({ event, hostName, url });
    fileSharer.sharePdf(`ichizen-poster-${event.date}.pdf`, html).catch(showErrorToast);
  }

  const linkAction: ActionRowProps = {
    icon: 'link',
    label: t('posts.shareLink'),
    onPress: shareLink,
  };
  if (!isUpcoming(event, now)) return [linkAction];
  return [linkAction, { icon: 'print', label: t('events.poster.action'), onPress: sharePoster }];
}
