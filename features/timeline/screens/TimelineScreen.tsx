import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '@/shared/account/account';
import { Page } from '@/shared/components/ui/Page';
import { CategoryFilter } from '../components/CategoryFilter';
import { TimelineHeader } from '../components/TimelineHeader';
import { TimelineList } from '../components/TimelineList';
import { getTimelineView } from '../services/timelineView';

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
      <TimelineList key={category} category={category} resetCount={resetCount} />
    </Page>
  );
}
