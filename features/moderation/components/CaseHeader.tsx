import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getCaseHiddenReason } from '@/domain/moderation/visibility';
import { REPORT_REASONS } from '@/domain/safety/report';
import { useUser } from '@/features/users/hooks/useUser';
import { Tag } from '@/shared/components/ui/Tag';
import { Typography } from '@/shared/components/ui/Typography';
import type { QueueItem } from '../services/moderationRepository';

export function CaseHeader({ item }: { item: QueueItem }): ReactNode {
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
