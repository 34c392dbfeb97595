import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getStartDateRange, isUpcoming } from '@/domain/events/schedule';
import { useAccount } from '@/shared/account/account';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { useNow } from '@/shared/time/useNow';
import { useEventList } from '../hooks/useEventList';
import { buildEventListQuery } from '../services/eventRepository';
import { EventRow } from './EventRow';

const EVENT_COUNT = 2;

/** The next events of an area, above its posts. Without any, it renders nothing. */
export function AreaEvents({ areaCode }: { areaCode: string }): ReactNode {
  const now = useNow();
  const filter = { areaCode, category: null, dates: getStartDateRange(now) };
  const { items = [] } = useEventList(
    buildEventListQuery(useAccount(), filter, EVENT_COUNT),
    (event) => isUpcoming(event, now),
  );
  if (items.length === 0) return null;
  return (
    <View className="px-4 pb-3">
      <RowGroup>
        {items.slice(0, EVENT_COUNT).map((event) => (
          <EventRow key={event.id} event={event} now={now} />
        ))}
      </RowGroup>
    </View>
  );
}
