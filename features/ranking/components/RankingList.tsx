import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { OfflineBanner } from '@/shared/components/ui/OfflineBanner';
import { RowList } from '@/shared/components/ui/RowList';
import { useIsOnline } from '@/shared/network/connectivity';
import type { PagedItems } from '@/shared/query/pagedItems';
import type { RankingEntry } from '../services/rankingEntries';
import { RankingRow } from './RankingRow';
import { TopThree, TopThreeSkeleton } from './TopThree';

const MEDAL_COUNT = 3;

interface RankingListProps {
  entries: PagedItems<RankingEntry>;
  /** The ranking's month has ended. */
  isFinal: boolean;
}

export function RankingList({ entries, isFinal }: RankingListProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { items, error } = entries;

  const header = (
    <>
      {!items && !error && isOnline && <TopThreeSkeleton />}
      {items && <OfflineBanner message={t('ranking.offlineMessage')} className="mx-4 mb-3" />}
      {items && <TopThree entries={items} />}
    </>
  );
  const emptyView = (
    <EmptyView
      scene="podium"
      title={t(isFinal ? 'ranking.finalEmptyTitle' : 'ranking.emptyTitle')}
      message={t(isFinal ? 'ranking.finalEmptyMessage' : 'ranking.emptyMessage')}
    />
  );

  return (
    <RowList
      testID="ranking-list"
      source={{ ...entries, items: items?.slice(MEDAL_COUNT) }}
      header={header}
      getKey={(entry) => entry.userId}
      renderRow={(entry) => <RankingRow entry={entry} />}
      emptyView={items?.length === 0 ? emptyView : null}
    />
  );
}
