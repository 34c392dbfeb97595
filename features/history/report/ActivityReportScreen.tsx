import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { filterCountedPosts, sumActivities } from '@/domain/history/activityTotals';
import { getPeriodAt, PERIOD_KINDS, type Period } from '@/domain/history/period';
import { Banner } from '@/shared/components/ui/Banner';
import { Card } from '@/shared/components/ui/Card';
import { FigureRow } from '@/shared/components/ui/FigureRow';
import { Page } from '@/shared/components/ui/Page';
import { PageHeader } from '@/shared/components/ui/PageHeader';
import { ActivityList } from '../components/ActivityList';
import { EmptyPeriodView } from '../components/EmptyPeriodView';
import { usePeriodPosts } from '../hooks/usePeriodPosts';
import { formatTotals } from '../services/totalsLabels';
import { CategoryChart } from './CategoryChart';
import { ExportBar } from './ExportBar';
import { ReportPeriodFields } from './ReportPeriodFields';

const periodParamsSchema = z.object({
  kind: z.enum(PERIOD_KINDS),
  year: z.coerce.number().int().min(2000).max(2999),
  month: z.coerce.number().int().min(1).max(12),
});

export function ActivityReportScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const [period, setPeriod] = useState<Period>(
    () => periodParamsSchema.safeParse(params).data ?? getPeriodAt(new Date()),
  );
  const source = usePeriodPosts(period);
  const allPosts = source.items ?? [];
  const posts = filterCountedPosts(allPosts);
  const hiddenCount = allPosts.length - posts.length;

  const summary = (
    <>
      <Card>
        <FigureRow figures={formatTotals(sumActivities(posts))} />
      </Card>
      <CategoryChart posts={posts} />
    </>
  );

  return (
    <Page>
      <PageHeader title={t('activityReport.title')} />
      <ReportPeriodFields period={period} onChange={setPeriod} />
      {hiddenCount > 0 && (
        <Banner
          icon="eye-off"
          message={t('activityReport.hiddenCount', { count: hiddenCount })}
          className="mx-4 mb-3"
        />
      )}
      <ActivityList
        period={period}
        source={{ ...source, items: source.items && posts }}
        summary={summary}
        emptyView={<EmptyPeriodView period={period} onChangePeriod={setPeriod} />}
      />
      {posts.length > 0 && <ExportBar period={period} posts={posts} />}
    </Page>
  );
}
