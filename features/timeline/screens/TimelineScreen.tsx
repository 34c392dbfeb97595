import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { LocalTab } from '@/features/areas/components/LocalTab';
import { AreaEvents } from '@/features/events/list/AreaEvents';
import { EventsTab } from '@/features/events/list/EventsTab';
import { NotificationBell } from '@/features/notifications/components/NotificationBell';
import { CategoryFilter } from '@/features/posts/feed/CategoryFilter';
import { getTimelineView } from '@/features/posts/feed/timelineView';
import { PointsPill } from '@/features/progress/points/PointsPill';
import { useAccount } from '@/shared/account/account';
import { Wordmark } from '@/shared/components/brand/Wordmark';
import { Page } from '@/shared/components/ui/Page';
import { TabPanel } from '@/shared/navigation/TabPanel';
import { TimelineList } from '../components/TimelineList';
import { TimelineTabBar } from '../components/TimelineTabBar';

export function TimelineScreen(): ReactNode {
  const view = getTimelineView(useAccount());
  const { tab, category } = useStore(view);
  return (
    <Page>
      <TimelineHeader />
      <TimelineTabBar selectedTab={tab} onSelect={(selection) => view.setState({ tab: selection })}>
        <CategoryFilter
          selectedCategory={category}
          onSelect={(selection) => view.setState({ category: selection })}
        />
      </TimelineTabBar>
      <View className="flex-1">
        <TabPanel isSelected={tab === 'japan'}>
          <TimelineList key={category} category={category} />
        </TabPanel>
        <TabPanel isSelected={tab === 'local'}>
          <LocalTab category={category} AreaEvents={AreaEvents} />
        </TabPanel>
        <TabPanel isSelected={tab === 'events'}>
          <EventsTab category={category} />
        </TabPanel>
      </View>
    </Page>
  );
}

function TimelineHeader(): ReactNode {
  return (
    <View className="z-10 min-h-14 flex-row items-center justify-between px-4">
      <Wordmark size={30} />
      <View className="flex-row items-center gap-1">
        <PointsPill />
        <NotificationBell />
      </View>
    </View>
  );
}
