import { PARTICIPATIONS } from '@/domain/events/participation';
import type { Block } from '@/domain/safety/block';
import { getCollection } from '../runtime/database';
import { parseRows } from '../runtime/parseOrReport';
import type { ServerServices } from '../runtime/services';
import { hasBlockBetween } from '../safety/assertNotBlocked';
import { endParticipation, readParticipation } from './participations';
import { runEventTransaction } from './runEventTransaction';

/** Removes each party of a block from the other's events. A finished event keeps its record. */
export async function endBlockedParticipations(
  services: ServerServices,
  { blockerId, blockedId, userIds }: Block,
): Promise<void> {
  // A trigger can run after the block is lifted.
  if (!(await hasBlockBetween(services, blockerId, blockedId))) return;
  const { docs } = await getCollection(services, PARTICIPATIONS)
    .where('userId', 'in', userIds)
    .where('hostId', 'in', userIds)
    .where('status', '==', 'going')
    .get();
  const participations = parseRows(docs);

  for (const { eventId, userId, hostId } of participations) {
    if (userId === hostId) continue;
    await runEventTransaction(services, eventId, async (transaction, event) => {
      const participation = await readParticipation(services, transaction, eventId, userId);
      if (participation?.status === 'going' && event?.state !== 'finished') {
        endParticipation(services, transaction, participation);
      }
    });
  }
}
