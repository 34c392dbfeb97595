import { MODERATION_CASES, type ModerationCase } from '@/domain/moderation/moderationCase';
import { getCaseHiddenReason } from '@/domain/moderation/visibility';
import { syncHostedEvents } from '../events/syncHostedEvents';
import { defineTrigger } from '../runtime/trigger';
import { syncAuthorVisibility } from './syncAuthorVisibility';

export const onModerationCaseWritten = defineTrigger({
  name: 'onModerationCaseWritten',
  collection: MODERATION_CASES,
  options: { timeoutSeconds: 540 },
  handle: async (services, { before, after }) => {
    if (before && after && isHidingOwner(before) !== isHidingOwner(after)) {
      await syncHostedEvents(services, after.ownerId);
      await syncAuthorVisibility(services, after.ownerId);
    }
  },
});

function isHidingOwner(moderationCase: ModerationCase): boolean {
  const { decision, targetType } = moderationCase;
  return (
    decision === 'suspend' ||
    (targetType === 'user' && getCaseHiddenReason(moderationCase) !== null)
  );
}
