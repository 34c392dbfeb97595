import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Decision, ModerationCase } from '@/domain/moderation/moderationCase';
import { useUserSummary } from '@/features/users/hooks/useUser';
import { Button } from '@/shared/components/ui/Button';
import { DetailLine } from '@/shared/components/ui/DetailLine';
import { IconTile } from '@/shared/components/ui/IconTile';
import { Typography } from '@/shared/components/ui/Typography';
import { formatAge } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNow } from '@/shared/time/useNow';
import { useCaseDecision } from '../hooks/useCaseDecision';

const DECISION_STYLES = {
  dismiss: { icon: 'checkmark-circle', tone: 'success' },
  hide: { icon: 'eye-off', tone: 'primary' },
  suspend: { icon: 'ban', tone: 'danger' },
} as const;

interface DecisionRecordProps {
  item: ModerationCase;
  decision: Decision;
  moderatorId: string;
}

/** What was decided, by whom and when, with the button that undoes it. */
export function DecisionRecord({ item, decision, moderatorId }: DecisionRecordProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const moderator = useUserSummary(moderatorId);
  const { mutate: decideCase, isPending } = useCaseDecision(item);

  return (
    <View className="flex-row flex-wrap items-center gap-2.5 border-t border-border pt-3">
      <IconTile {...DECISION_STYLES[decision]} size={36} />
      <View className="min-w-[30%] flex-1">
        <Typography variant="label">{t(`moderation.decisions.${decision}`)}</Typography>
        <DetailLine details={[moderator.displayName, formatAge(item.updatedAt, now)]} />
      </View>
      <Button
        label={t('moderation.undo')}
        variant="neutral"
        isCompact
        isBusy={isPending}
        onPress={() => decideCase(null)}
      />
    </View>
  );
}
