import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ModerationCase } from '@/domain/moderation/moderationCase';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { OfflineBanner } from '@/shared/components/ui/OfflineBanner';
import { RowList } from '@/shared/components/ui/RowList';
import { SegmentedControl } from '@/shared/components/ui/SegmentedControl';
import { joinDetails } from '@/shared/i18n/format';
import { useCaseReview } from '../hooks/useCaseReview';
import { useModerationQueue } from '../hooks/useModerationQueue';
import { useOpenCountLabel } from '../hooks/useOpenCountLabel';
import { CaseCard } from './CaseCard';
import { QueueSkeleton } from './QueueSkeleton';

export function ModerationQueue(): ReactNode {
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
