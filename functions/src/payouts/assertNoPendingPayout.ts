import { ApiError } from '@/domain/api/errors';
import { PAYOUTS, PENDING_PAYOUT_STATUSES } from '@/domain/money/payout';
import type { Transaction } from 'firebase-admin/firestore';
import { getCollection } from '../runtime/database';
import type { ServerServices } from '../runtime/services';

export async function assertNoPendingPayout(
  services: ServerServices,
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const pendingPayouts = await transaction.get(
    getCollection(services, PAYOUTS)
      .where('userId', '==', userId)
      .where('status', 'in', PENDING_PAYOUT_STATUSES)
      .limit(1),
  );
  if (!pendingPayouts.empty) {
    throw new ApiError('payout-pending', `userId (${userId}) has a pending payout`);
  }
}
