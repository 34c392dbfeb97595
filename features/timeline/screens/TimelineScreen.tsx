import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { CategoryFilter } from '@/features/posts/feed/CategoryFilter';
import { getTimelineView } from '@/features/posts/feed/timelineView';
import { useAccount } from '@/shared/account/account';
import { Page } from '@/shared/components/ui/Page';
import { TimelineHeader } from '../components/TimelineHeader';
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
