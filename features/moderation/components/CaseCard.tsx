import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getCaseHiddenReason } from '@/domain/moderation/visibility';
import { REPORT_REASONS } from '@/domain/safety/report';
import { useUser } from '@/features/users/hooks/useUser';
import { Tag } from '@/shared/components/ui/Tag';
import { Touchable } from '@/shared/components/ui/Touchable';
import { Typography } from '@/shared/components/ui/Typography';
import { useOverlay } from '@/shared/components/ui/useOverlay';
import { formatAge } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNow } from '@/shared/time/useNow';
import type { QueueItem } from '../services/moderationRepository';
import { CaseSheet } from './CaseSheet';
import { DecisionButtons } from './DecisionButtons';
import { DecisionRecord } from './DecisionRecord';
import { SnapshotPreview } from './SnapshotPreview';

export function CaseCard({ item }: { item: QueueItem }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const sheet = useOverlay();
  const [latestReport] = item.reports;
  const note = item.reports.find((report) => report.note !== null)?.note;

  return (
    <View testID="case-card" className="gap-2.5 p-3.5">
      <CaseHeader item={item} />
      <Touchable
        accessibilityHint={t('moderation.detailsHint')}
        onPress={sheet.open}
        className="gap-2.5"
      >
        {latestReport && <SnapshotPreview report={latestReport} />}
        <View>
          {note ? (
            <Typography variant="caption" color="text" numberOfLines={2}>
              {t('moderation.quotedNote', { note })}
            </Typography>
          ) : null}
          <Typography variant="caption">
            {t('moderation.firstReported', { age: formatAge(item.openedAt, now) })}
          </Typography>
        </View>
      </Touchable>
      {item.decision && item.moderatorId ? (
        <DecisionRecord item={item} decision={item.decision} moderatorId={item.moderatorId} />
      ) : (
        <DecisionButtons item={item} />
      )}
      <CaseSheet item={item} {...sheet.props} />
    </View>
  );
}

function CaseHeader({ item }: { item: QueueItem }): ReactNode {
  const { t } = useTranslation();
  const { data: owner } = useUser(item.ownerId);

  return (
    <View className="flex-row flex-wrap items-center gap-1.5">
      <Typography role="heading" variant="strong" className="grow">
        {t(`moderation.targets.${item.targetType}`)}
      </Typography>
      {REPORT_REASONS.map((reason) => {
        const reportCount = item.reports.filter((report) => report.reason === reason).length;
        const label = `${t(`safety.reasons.${reason}`)} × ${reportCount}`;
        return reportCount > 0 && <Tag key={reason} icon="flag" tone="danger" label={label} />;
      })}
      {getCaseHiddenReason(item) === 'reports' && (
        <Tag icon="eye-off" tone="points" label={t('moderation.autoHidden')} />
      )}
      {owner?.status === 'suspended' && item.decision !== 'suspend' && (
        <Tag icon="ban" tone="secondary" label={t('moderation.ownerSuspended')} />
      )}
    </View>
  );
}
