import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ModerationCase } from '@/domain/moderation/moderationCase';
import { useUserSummary } from '@/features/users/hooks/useUser';
import { Button } from '@/shared/components/ui/Button';
import { RemovalDialog } from '@/shared/components/ui/RemovalDialog';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useIsNarrow } from '@/shared/theme/useIsNarrow';
import { useCaseDecision } from '../hooks/useCaseDecision';

const BUTTONS = [
  { decision: 'dismiss', variant: 'neutral' },
  { decision: 'hide', variant: 'primary' },
  { decision: 'suspend', variant: 'dangerSoft' },
] as const;

export function DecisionButtons({ item }: { item: ModerationCase }): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const { displayName: name } = useUserSummary(item.ownerId);
  const { mutate: decideCase, isPending, variables: sentDecision } = useCaseDecision(item);
  const [visibleDialog, setVisibleDialog] = useState<'hide' | 'suspend' | null>(null);

  return (
    <View>
      <View className="flex-row flex-wrap gap-2">
        {BUTTONS.map(({ decision, variant }) => (
          <Button
            key={decision}
            label={t(`moderation.actions.${decision}`)}
            variant={variant}
            isCompact
            isBusy={isPending && decision === sentDecision}
            isDisabled={isPending && decision !== sentDecision}
            onPress={() =>
              decision === 'dismiss' ? decideCase(decision) : setVisibleDialog(decision)
            }
            className={isNarrow ? 'grow' : 'flex-1'}
          />
        ))}
      </View>
      <RemovalDialog
        isVisible={visibleDialog === 'hide'}
        title={t(`moderation.hideTitles.${item.targetType}`, { name })}
        message={t(`moderation.hideMessages.${item.targetType}`)}
        confirmLabel={t('moderation.confirmHide')}
        onConfirmed={() => decideCase('hide')}
        onClose={() => setVisibleDialog(null)}
      />
      <RemovalDialog
        isVisible={visibleDialog === 'suspend'}
        title={t('moderation.suspendTitle', { name })}
        message={t('moderation.suspendMessage')}
        confirmLabel={t('moderation.confirmSuspend')}
        onConfirmed={() => decideCase('suspend')}
        onClose={() => setVisibleDialog(null)}
      />
    </View>
  );
}
