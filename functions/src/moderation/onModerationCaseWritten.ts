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
    if (!before || !after || getOwnerState(before) === getOwnerState(after)) return;
    await syncHostedEvents(services, after.ownerId);
    await syncAuthorVisibility(services, after.ownerId);
  },
});

/** `suspended` differs from `hidden`, because only a suspension cancels the owner's events. */
function getOwnerState(moderationCase: ModerationCase): 'suspended' | 'hidden' | 'visible' {
  const { decision, targetType } = moderationCase;
  if (decision === 'suspend') return 'suspended';
  const isHidden = targetType === 'user' && getCaseHiddenReason(moderationCase) !== null;
  return isHidden ? 'hidden' : 'visible';
}
