import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getJstDate } from '@/domain/time/calendar';
import { useCurrentUser } from '@/shared/account/currentUser';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { OfflineBanner } from '@/shared/components/ui/OfflineBanner';
import { Page } from '@/shared/components/ui/Page';
import { PageHeader } from '@/shared/components/ui/PageHeader';
import { RowList } from '@/shared/components/ui/RowList';
import { Tag } from '@/shared/components/ui/Tag';
import { formatDay } from '@/shared/i18n/format';
import { useNow } from '@/shared/time/useNow';
import { PointHistoryRow } from './PointHistoryRow';
import { PostActivityButton } from './PostActivityButton';
import { usePointEntries } from './usePointEntries';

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
