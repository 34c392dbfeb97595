import { Redirect, useIsFocused } from 'expo-router';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ModerationCase } from '@/domain/moderation/moderationCase';
import { getCaseReviewStore } from '@/features/safety/services/caseReview';
import { useAccount } from '@/shared/account/account';
import { useCurrentUser } from '@/shared/account/currentUser';
import { Card } from '@/shared/components/ui/Card';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { OfflineBanner } from '@/shared/components/ui/OfflineBanner';
import { Page } from '@/shared/components/ui/Page';
import { PageHeader } from '@/shared/components/ui/PageHeader';
import { RowList } from '@/shared/components/ui/RowList';
import { SegmentedControl } from '@/shared/components/ui/SegmentedControl';
import { Skeleton, SkeletonBlock } from '@/shared/components/ui/Skeleton';
import { Tag } from '@/shared/components/ui/Tag';
import { joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { CaseCard } from '../components/CaseCard';
import { useModerationQueue } from '../hooks/useModerationQueue';
import { useOpenCountLabel } from '../hooks/useOpenCountLabel';

export function ModerationScreen(): ReactNode {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  if (role !== 'moderator') return <Redirect href="/" />;

  return (
    <Page>
      <PageHeader title={t('moderation.title')}>
        <Tag icon="shield" tone="secondary" label={t('moderation.staff')} />
      </PageHeader>
      <ModerationQueue />
    </Page>
  );
}

function ModerationQueue(): ReactNode {
  const { t } = useTranslation();
  const [status, setStatus] = useState<ModerationCase['status']>('open');
  const queue = useModerationQueue(status);
  const openCountLabel = useOpenCountLabel() ?? null;
  useCaseReview();

  return (
    <>
      <View className="px-4 pb-3">
        <SegmentedControl
          options={[
            { value: 'open', label: joinDetails(t('moderation.open.tab'), openCountLabel) },
            { value: 'resolved', label: t('moderation.resolved.tab') },
          ]}
          selectedValue={status}
          onSelect={setStatus}
        />
      </View>
      {queue.items && <OfflineBanner className="mx-4 mb-3" />}
      <RowList
        key={status}
        source={queue}
        hasSeparateCards
        getKey={(item) => item.id}
        // The key resets a card's pending decision when the list recycles it for another case.
        renderRow={(item) => <CaseCard key={item.id} item={item} />}
        skeleton={<QueueSkeleton />}
        emptyView={
          <EmptyView
            scene="patrol"
            title={t(`moderation.${status}.emptyTitle`)}
            message={t(`moderation.${status}.emptyMessage`)}
          />
        }
      />
    </>
  );
}

function QueueSkeleton(): ReactNode {
  return (
    <Skeleton className="gap-3 px-4">
      <CaseCardSkeleton />
      <CaseCardSkeleton />
    </Skeleton>
  );
}

function CaseCardSkeleton(): ReactNode {
  return (
    <Card className="gap-3 p-3.5">
      <View className="flex-row items-center justify-between">
        <SkeletonBlock className="h-4 w-16 rounded-full" />
        <SkeletonBlock className="h-6 w-24 rounded-full" />
      </View>
      <SkeletonBlock className="h-20 rounded-input" />
      <SkeletonBlock className="h-3 w-3/5 rounded-full" />
      <SkeletonBlock className="h-11 rounded-input" />
    </Card>
  );
}

/** Lifts blocks on the screens above the queue, so that nobody can block a moderator out of a case. */
function useCaseReview(): void {
  const store = getCaseReviewStore(useAccount());
  const isFocused = useIsFocused();
  // A layout effect, so that the opened screen never paints as unavailable.
  useLayoutEffect(() => {
    store.setState({ isReviewing: !isFocused });
    return () => store.setState({ isReviewing: false });
  }, [store, isFocused]);
}
