import { useState, type ReactNode } from 'react';
import type { ReportTarget } from '@/domain/safety/report';
import { useAccount } from '@/shared/account/account';
import type { ActionRowProps } from '@/shared/components/ui/ActionRow';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { BlockDialog } from '../components/BlockDialog';
import { ReportSheet } from '../components/ReportSheet';
import { useOutgoingBlockIds } from './useBlockedUserIds';
import { useSetBlock } from './useSetBlock';

interface SafetyTarget extends ReportTarget {
  /** The author of the post or comment, or the user. */
  ownerId: string;
}

/** A report precedes its block, which removes the reported content and this menu from the screen. */
type OverlayName = 'report' | 'block' | 'report-then-block';

interface SafetyActions {
  /** For an ActionSheet. Empty without a target, and for the user's own content. */
  actions: ActionRowProps[];
  /** The report sheet and the block dialog. Render them beside the ActionSheet, not inside it. */
  overlays: ReactNode;
}

export function useSafetyActions(target: SafetyTarget | null): SafetyActions {
  const { t } = useTranslation();
  const { uid } = useAccount();
  const outgoingBlockIds = useOutgoingBlockIds();
  const { mutate: setBlock } = useSetBlock();
  // A menu may clear its `target` on closing, so the overlays keep their own.
  const [overlayTarget, setOverlayTarget] = useState<SafetyTarget | null>(null);
  const [visibleOverlay, setVisibleOverlay] = useState<OverlayName | null>(null);

  function confirmBlock(userId: string, isReporting: boolean): void {
    if (isReporting) setVisibleOverlay('report-then-block');
    else setBlock({ userId, isBlocked: true });
  }

  function closeReport(userId: string): void {
    setVisibleOverlay(null);
    if (visibleOverlay === 'report-then-block') setBlock({ userId, isBlocked: true });
  }

  function buildActions(menuTarget: SafetyTarget): ActionRowProps[] {
    function openOverlay(overlay: OverlayName): void {
      setOverlayTarget(menuTarget);
      setVisibleOverlay(overlay);
    }

    return [
      {
        icon: 'flag',
        label: t(`safety.report.${menuTarget.targetType}`),
        onPress: () => openOverlay('report'),
      },
      outgoingBlockIds.includes(menuTarget.ownerId)
        ? {
            icon: 'lock-open',
            label: t('safety.unblockAction'),
            onPress: () => setBlock({ userId: menuTarget.ownerId, isBlocked: false }),
          }
        : {
            icon: 'ban',
            label: t('safety.blockAction'),
            isDestructive: true,
            onPress: () => openOverlay('block'),
          },
    ];
  }

  return {
    actions: target && target.ownerId !== uid ? buildActions(target) : [],
    overlays: overlayTarget && (
      <>
        <ReportSheet
          key={overlayTarget.targetId}
          target={overlayTarget}
          isVisible={visibleOverlay === 'report' || visibleOverlay === 'report-then-block'}
          onClose={() => closeReport(overlayTarget.ownerId)}
        />
        <BlockDialog
          userId={overlayTarget.ownerId}
          isVisible={visibleOverlay === 'block'}
          onConfirmed={({ isReporting }) => confirmBlock(overlayTarget.ownerId, isReporting)}
          onClose={() => setVisibleOverlay(null)}
        />
      </>
    ),
  };
}
