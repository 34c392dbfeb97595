import type { ReactElement, ReactNode } from 'react';
import type { GroupEvent } from '@/domain/events/event';
import { RowList } from '@/shared/components/ui/RowList';
import { formatDate } from '@/shared/i18n/format';
import type { PagedItems } from '@/shared/query/pagedItems';
import { useNow } from '@/shared/time/useNow';
import { EventRow } from './EventRow';

interface EventListProps {
  source: PagedItems<GroupEvent>;
  emptyView: ReactElement;
  header?: ReactElement;
}

/** Events in one card for each month. */
export function EventList(props: EventListProps): ReactNode {
  const now = useNow();
  return (
    <RowList
      {...props}
      getKey={({ id }) => id}
      getSectionTitle={({ date }) => formatDate(date, { month: 'long', year: 'numeric' })}
      renderRow={(event) => <EventRow event={event} now={now} />}
    />
  );
}
