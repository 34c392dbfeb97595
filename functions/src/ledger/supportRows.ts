import type { Payout } from '@/domain/money/payout';
import type { Purchase } from '@/domain/money/purchase';
import type { Tip } from '@/domain/money/tip';
import type { Writer } from '../runtime/database';
import type { ServerServices } from '../runtime/services';
import { addSupportRow } from './ledger';

// The rows of each money event. A row's id derives from its event's, so no event is booked twice.

interface PointOrigin {
  /** The points come from a store's test purchase. */
  isTest: boolean;
}

export function addPurchaseRows(
  services: ServerServices,
  writer: Writer,
  { id, userId, basePoints, bonusPoints }: Purchase,
  { isTest }: PointOrigin,
): void {
  const entry = { userId, refId: id, balance: 'supportBalance', isTest } as const;
  addSupportRow(services, writer, {
    ...entry,
    id: `purchase_${id}`,
    kind: 'purchase',
    amount: basePoints,
  });
  if (bonusPoints === 0) return;
  addSupportRow(services, writer, {
    ...entry,
    id: `bonus_${id}`,
    kind: 'bonus',
    amount: bonusPoints,
  });
}

/** `amount` is negative for a refund, and positive when the store reverses one. */
export function addRefundRow(
  services: ServerServices,
  writer: Writer,
  { id, userId }: Purchase,
  { amount, decidedAt }: { amount: number; decidedAt: Date },
): void {
  addSupportRow(services, writer, {
    id: `refund_${id}_${decidedAt.getTime()}`,
    kind: 'reversal',
    balance: 'supportBalance',
    userId,
    amount,
    refId: id,
  });
}

export function addTipRows(
  services: ServerServices,
  writer: Writer,
  { id, fromId, toId, amount }: Tip,
  { isTest }: PointOrigin,
): void {
  addSupportRow(services, writer, {
    id: `tip-sent_${id}`,
    kind: 'tip_sent',
    balance: 'supportBalance',
    userId: fromId,
    amount: -amount,
    refId: id,
  });
  addSupportRow(services, writer, {
    id: `tip-received_${id}`,
    kind: 'tip_received',
    balance: 'receivedBalance',
    userId: toId,
    amount,
    refId: id,
    isTest,
  });
}

/** A `cashout` row takes the payout's points, and a `reversal` row returns them. */
export function addPayoutRow(
  services: ServerServices,
  writer: Writer,
  { id, userId, points }: Payout,
  kind: 'cashout' | 'reversal',
): void {
  addSupportRow(services, writer, {
    id: `payout-${kind}_${id}`,
    kind,
    balance: 'receivedBalance',
    userId,
    amount: kind === 'cashout' ? -points : points,
    refId: id,
  });
}
