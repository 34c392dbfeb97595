import { BLOCKS } from '@/domain/safety/block';
import { endBlockedParticipations } from '../events/endBlockedParticipations';
import { defineTrigger } from '../runtime/trigger';
import { syncBlockLists } from './blockLists';
import { syncBlockedComments } from './syncBlockedComments';

export const onBlockWritten = defineTrigger({
  name: 'onBlockWritten',
  collection: BLOCKS,
  options: { timeoutSeconds: 540 },
  handle: async (services, { before, after }) => {
    const block = after ?? before;
    if (!block) return;
    const { blockerId, blockedId } = block;
    await syncBlockLists(services, block);
    if (after) await endBlockedParticipations(services, after);
    await syncBlockedComments(services, { authorId: blockedId, postAuthorId: blockerId });
    await syncBlockedComments(services, { authorId: blockerId, postAuthorId: blockedId });
  },
});
