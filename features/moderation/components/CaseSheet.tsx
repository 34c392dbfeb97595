import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { getCaseHiddenReason } from '@/domain/moderation/visibility';
import type { Report } from '@/domain/safety/report';
import { PhotoCarousel } from '@/features/photos/components/PhotoCarousel';
import { DetailLine } from '@/shared/components/ui/DetailLine';
import { IconTile } from '@/shared/components/ui/IconTile';
import { LinkRow } from '@/shared/components/ui/LinkRow';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { Sheet } from '@/shared/components/ui/Sheet';
import { Typography } from '@/shared/components/ui/Typography';
import type { VisibilityProps } from '@/shared/components/ui/useOverlay';
import { formatAge, formatDuration, joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNow } from '@/shared/time/useNow';
import type { QueueItem } from '../services/moderationRepository';
import { SnapshotPreview } from './SnapshotPreview';

interface CaseSheetProps extends VisibilityProps {
  item: QueueItem;
}

/** Every report of a case, under the version of the content that its reporter saw. */
export function CaseSheet({ item, isVisible, onClose }: CaseSheetProps): ReactNode {
  const { t } = useTranslation();
  const postId = getLinkedPostId(item);

  function openRoute(path: string): void {
    onClose();
    router.navigate(path);
  }

  return (
    <Sheet isVisible={isVisible} title={t('moderation.detailsTitle')} onClose={onClose}>
      {item.reports.map((report, index) => (
        <Fragment key={report.id}>
          {!hasSameSnapshot(report, item.reports[index - 1]) && <SnapshotDetails report={report} />}
          <ReportRow report={report} />
        </Fragment>
      ))}
      <RowGroup>
        {postId !== null && (
          <LinkRow
            icon="newspaper"
            label={t('moderation.openPost')}
            onPress={() => openRoute(`/post/${postId}`)}
          />
        )}
        <LinkRow
          icon="person"
          label={t('moderation.openProfile')}
          onPress={() => openRoute(`/user/${item.ownerId}`)}
        />
      </RowGroup>
    </Sheet>
  );
}

/** Returns the comment's post, or the reported post unless the case hides it. */
function getLinkedPostId(item: QueueItem): string | null {
  const snapshot = item.reports[0]?.snapshot;
  if (snapshot?.type === 'comment') return snapshot.postId;
  const isHidden = getCaseHiddenReason(item) !== null || item.decision === 'suspend';
  return item.targetType === 'post' && !isHidden ? item.targetId : null;
}

function hasSameSnapshot(report: Report, otherReport: Report | undefined): boolean {
  return JSON.stringify(report.snapshot) === JSON.stringify(otherReport?.snapshot);
}

function SnapshotDetails({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const { snapshot } = report;
  return (
    <View className="overflow-hidden rounded-input bg-surface-muted">
      {'photoUrls' in snapshot && <PhotoCarousel photoUrls={snapshot.photoUrls} isHidden />}
      <SnapshotPreview report={report} isExpanded />
      {'photoUrls' in snapshot && (
        <View className="px-3 pb-2.5">
          <DetailLine
            details={[
              t(`categories.${snapshot.category}.full`),
              formatDuration(snapshot.minutes),
              snapshot.placeName,
            ]}
          />
        </View>
      )}
    </View>
  );
}

function ReportRow({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <View className="flex-row gap-3 px-3.5">
      <IconTile icon="flag" tone="danger" />
      <View className="flex-1">
        <Typography variant="label">
          {joinDetails(t(`safety.reasons.${report.reason}`), formatAge(report.createdAt, now))}
        </Typography>
        <Typography variant="caption">{report.note ?? t('moderation.noNote')}</Typography>
      </View>
    </View>
  );
}
