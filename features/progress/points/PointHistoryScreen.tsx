import { useEffect, type ReactNode } from 'react';
import { getJstDate } from '@/domain/time/calendar';
import { useAccount } from '@/shared/account/account';
import { useCurrentUser } from '@/shared/account/currentUser';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { OfflineBanner } from '@/shared/components/ui/OfflineBanner';
import { Page } from '@/shared/components/ui/Page';
import { PageHeader } from '@/shared/components/ui/PageHeader';
import { RowList } from '@/shared/components/ui/RowList';
import { Tag } from '@/shared/components/ui/Tag';
import { DEFAULT_PAGE_SIZE } from '@/shared/firebase/fetchPage';
import { formatDay } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useLivePages, type PagedItems } from '@/shared/query/pagedItems';
import { useNow } from '@/shared/time/useNow';
import { buildPointEntries, type PointEntry } from './pointEntries';
import { buildPointHistoryQuery } from './pointHistoryRepository';
import { PointHistoryRow } from './PointHistoryRow';
import { PostActivityButton } from './PostActivityButton';

export function PointHistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const { totalPoints } = useCurrentUser();
  const entries = usePointEntries();
  const now = useNow();

  return (
    <Page>
      <PageHeader title={t('pointHistory.title')}>
        <Tag icon="sparkles" tone="points" label={t('ranks.points', { count: totalPoints })} />
      </PageHeader>
      {entries.items && <OfflineBanner className="mx-4 mb-2" />}
      <RowList
        source={entries}
        getKey={(entry) => entry.id}
        getSectionTitle={(entry) => formatDay(getJstDate(entry.createdAt), now)}
        renderRow={(entry) => <PointHistoryRow entry={entry} />}
        emptyView={
          <EmptyView
            scene="litter"
            title={t('pointHistory.emptyTitle')}
            message={t('pointHistory.emptyMessage')}
          >
            <PostActivityButton />
          </EmptyView>
        }
      />
    </Page>
  );
}

function usePointEntries(): PagedItems<PointEntry> {
  const rows = useLivePages(buildPointHistoryQuery(useAccount()));
  const { items = [], error, hasNextPage, loadNextPage } = rows;
  const entries = buildPointEntries(items);
  // A page that merges into earlier entries adds no row, so the list would not report its end again.
  const isLastPageMerged =
    buildPointEntries(items.slice(0, -DEFAULT_PAGE_SIZE)).length === entries.length;
  const needsNextPage = hasNextPage && !error && isLastPageMerged;

  useEffect(() => {
    if (needsNextPage) loadNextPage();
  }, [needsNextPage, loadNextPage, items.length]);

  return { ...rows, items: rows.items && entries };
}
