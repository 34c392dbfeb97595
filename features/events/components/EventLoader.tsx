import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import type { GroupEvent } from '@/domain/events/event';
import { useBlockedUserIds } from '@/features/safety/hooks/useBlockedUserIds';
import { useAccount } from '@/shared/account/account';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { ErrorView } from '@/shared/components/ui/ErrorView';
import { SkeletonRow } from '@/shared/components/ui/RowsSkeleton';
import { ScrollPage } from '@/shared/components/ui/ScrollPage';
import { Skeleton, SkeletonBlock } from '@/shared/components/ui/Skeleton';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useIsOnline } from '@/shared/network/connectivity';
import { useLiveQuery } from '@/shared/query/useLiveQuery';
import { buildLiveEventQuery } from '../services/eventRepository';
import { FindEventsButton } from './FindEventsButton';

interface EventLoaderProps {
  /** Defaults to the route's `eventId`. */
  eventId?: string;
  /** Treats another member's event as unavailable. */
  isHostOnly?: boolean;
  renderEvent: (event: GroupEvent) => ReactNode;
}

/** Keeps an event current, and is the whole screen while it is loading, failed or unavailable. */
export function EventLoader(props: EventLoaderProps): ReactNode {
  const params = useLocalSearchParams<{ eventId: string }>();
  const { eventId = params.eventId, isHostOnly, renderEvent } = props;
  const { t } = useTranslation();
  const account = useAccount();
  const isOnline = useIsOnline();
  const blockedIds = useBlockedUserIds();
  const { data: event, error, retry } = useLiveQuery(buildLiveEventQuery(account, eventId));
  if (event && !blockedIds.has(event.hostId) && (!isHostOnly || event.hostId === account.uid)) {
    return renderEvent(event);
  }

  function renderPlaceholder(): ReactNode {
    if (event !== undefined) {
      return (
        <EmptyView
          scene="signpost"
          title={t('events.unavailableTitle')}
          message={t('events.unavailableMessage')}
        >
          <FindEventsButton />
        </EmptyView>
      );
    }
    if (error || !isOnline) return <ErrorView error={error} onRetry={retry} />;
    return (
      <Skeleton className="gap-3">
        <SkeletonBlock className="h-36 rounded-card" />
        <SkeletonBlock className="h-7 w-3/4 rounded-full" />
        <SkeletonBlock className="h-44 rounded-card" />
        <SkeletonRow />
      </Skeleton>
    );
  }

  return <ScrollPage title={t('events.event')}>{renderPlaceholder()}</ScrollPage>;
}
