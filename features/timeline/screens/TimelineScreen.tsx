import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { NotificationBell } from '@/features/notifications/components/NotificationBell';
import { CategoryFilter } from '@/features/posts/feed/CategoryFilter';
import { getTimelineView } from '@/features/posts/feed/timelineView';
import { PointsPill } from '@/features/progress/points/PointsPill';
import { useAccount } from '@/shared/account/account';
import { Wordmark } from '@/shared/components/brand/Wordmark';
import { Page } from '@/shared/components/ui/Page';
import { TimelineList } from '../components/TimelineList';

export function TimelineScreen(): ReactNode {
  const view = getTimelineView(useAccount());
  const { category, resetCount } = useStore(view);
  return (
    <Page>
      <TimelineHeader />
      <CategoryFilter
        key={resetCount}
        selectedCategory={category}
        onSelect={(selection) => view.setState({ category: selection })}
      />
      <TimelineList key={category} category={category} />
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
