import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import type { GroupEvent } from '@/domain/events/event';
import { isUpcoming } from '@/domain/events/schedule';
import { listLandmarkNames } from '@/domain/places/place';
import { buildCalendarLink } from '@/domain/web/links';
import { Icon, type IconName } from '@/shared/components/ui/Icon';
import { IconTile } from '@/shared/components/ui/IconTile';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { showToast } from '@/shared/components/ui/toastStore';
import { Touchable } from '@/shared/components/ui/Touchable';
import { Typography } from '@/shared/components/ui/Typography';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useServices } from '@/shared/services/appServices';
import { useNow } from '@/shared/time/useNow';
import {
  formatEventAddress,
  formatEventSchedule,
  formatFreePlaces,
  formatGoingCount,
} from '../services/eventLabels';

/** The time, the place and the participant count. */
export function EventSummaryRows({ event }: { event: GroupEvent }): ReactNode {
  const { t } = useTranslation();
  const { webOrigin } = useServices();
  const isOpen = isUpcoming(event, useNow()) && event.status === 'visible';

  function openLink(url: string): void {
    openURL(url).catch(() => showToast(t('about.linkFailed'), 'error'));
  }

  return (
    <RowGroup>
      <SummaryRow
        icon="calendar"
        // U+2060 prevents a line break inside the hours.
        title={formatEventSchedule(event).replace(/[–〜]/, '$&\u2060')}
        caption={isOpen ? t('events.addToCalendar') : undefined}
        // iOS imports a calendar file from the browser, and not from the share sheet.
        onPress={isOpen ? () => openLink(buildCalendarLink(webOrigin, event.id)) : undefined}
      />
      <SummaryRow
        icon="location"
        title={event.place.label}
        caption={formatEventAddress(event)}
        onPress={() => openLink(buildMapLink(event))}
      />
      {event.state === 'scheduled' && (
        <SummaryRow
          icon="people"
          title={formatGoingCount(event)}
          caption={formatFreePlaces(event)}
        />
      )}
    </RowGroup>
  );
}

/** Searches by name, because a bundled place's coordinates are not the meeting point's. */
function buildMapLink({ place }: GroupEvent): string {
  const names = [...listLandmarkNames(place.landmark, 'ja').reverse(), place.label];
  const search = encodeURIComponent(names.join(' '));
  return Platform.OS === 'android' ? `geo:0,0?q=${search}` : `https://maps.apple.com/?q=${search}`;
}

interface SummaryRowProps {
  icon: IconName;
  title: string;
  caption?: string;
  onPress?: () => void;
}

function SummaryRow({ icon, title, caption, onPress }: SummaryRowProps): ReactNode {
  const content = (
    <View className="min-h-[58px] flex-row items-center gap-3 px-3.5 py-2">
      <IconTile icon={icon} />
      <View className="flex-1">
        <Typography variant="strong">{title}</Typography>
        {caption !== undefined && <Typography variant="caption">{caption}</Typography>}
      </View>
      {onPress && <Icon name="chevron-forward" size={18} color="text-muted" />}
    </View>
  );
  return onPress ? (
    <Touchable role="link" onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    content
  );
}
