import { useState, type ReactNode } from 'react';
import type { Category } from '@/domain/posts/categories';
import { Page } from '@/shared/components/ui/Page';
import { CategoryFilter } from '../components/CategoryFilter';
import { TimelineHeader } from '../components/TimelineHeader';
import { TimelineList } from '../components/TimelineList';

export function TimelineScreen(): ReactNode {
  const [category, setCategory] = useState<Category | null>(null);
  return (
    <Page>
      <TimelineHeader />
      <CategoryFilter selectedCategory={category} onSelect={setCategory} />
      <TimelineList key={category} category={category} />
    </Page>
  );
}
