import {
  DAILY_POST_COUNTS,
  getPostCount,
  incrementPostCount,
} from '@/domain/posts/dailyPostCounts';
import { getJstDate } from '@/domain/time/calendar';
import type { User } from '@/domain/users/user';
import { clamp } from 'date-fns/clamp';
import type { Transaction } from 'firebase-admin/firestore';
import { getCollection } from '../runtime/database';
import { saveChanges } from '../runtime/saveChanges';
import type { ServerServices } from '../runtime/services';

interface DailySlot {
  /** The author's earlier publications that count toward the same day's cap. */
  usedCount: number;
  /** Counts this publication. It writes, so it must follow the transaction's last read. */
  consume: () => void;
}

/** A post counts toward the day of `composedAt`, but no day before the account existed. */
export async function readDailySlot(
  services: ServerServices,
  transaction: Transaction,
  { author, composedAt }: { author: User; composedAt: Date },
): Promise<DailySlot> {
  const date = getJstDate(clamp(composedAt, { start: author.createdAt, end: services.getNow() }));
  const reference = getCollection(services, DAILY_POST_COUNTS).doc(author.id);
  const before = (await transaction.get(reference)).data();
  return {
    usedCount: getPostCount(before, date),
    consume: () =>
      saveChanges(transaction, reference, { before, after: incrementPostCount(before, date) }),
  };
}
