import { calculatePayoutYen, isPayoutPending } from '@/domain/money/payout';
import { readTransfers } from '../../support/money';
import { findDocument, selectDocuments, sumLedger } from './aggregation';

export const MONEY_INVARIANTS = {
  *'each balance equals its ledger rows'({ users, wallets, ledger }) {
    for (const { id: userId } of users) {
      for (const balance of ['supportBalance', 'receivedBalance']) {
        const points = findDocument(wallets, userId)?.[balance] ?? 0;
        yield [`${userId} ${balance}`, points, sumLedger(ledger, { userId, balance })];
      }
    }
  },

  *'only a refund makes a balance negative'({ wallets, ledger }) {
    for (const { userId, supportBalance, receivedBalance } of wallets) {
      const refundSum = sumLedger(ledger, { userId, balance: 'supportBalance', kind: 'reversal' });
      yield [userId, Math.min(supportBalance - refundSum, receivedBalance, 0), 0];
    }
  },

  *"each redeemed receipt is credited once, less the store's latest refund"(
    database,
    { receipts },
  ) {
    for (const { storeTxId, points, isRedeemed, refunds } of receipts) {
      const [purchase] = selectDocuments(database.purchases, { storeTxId });
      const paidPoints = points - points * (refunds.at(-1)?.fraction ?? 0);
      yield [
        storeTxId,
        sumLedger(database.ledger, { refId: purchase?.id }),
        isRedeemed ? paidPoints : 0,
      ];
    }
  },

  *'each tip moves its amount from the sender to the recipient'({ tips, ledger }) {
    for (const { id, fromId, toId, amount } of tips) {
      const rows = selectDocuments(ledger, { refId: id });
      yield [id, sumLedger(rows, { userId: fromId, balance: 'supportBalance' }), -amount];
      yield [id, sumLedger(rows, { userId: toId, balance: 'receivedBalance' }), amount];
    }
  },

  async *'each payout is transferred once, or has its points returned'({ payouts, ledger }) {
    for (const payout of payouts) {
      const { id, status, points } = payout;
      const yenAmounts = (await readTransfers(id)).map(({ amount }) => amount);
      yield [`${id} pending`, isPayoutPending(payout), false];
      yield [`${id} transfers`, yenAmounts, status === 'paid' ? [calculatePayoutYen(points)] : []];
      yield [`${id} rows`, sumLedger(ledger, { refId: id }), status === 'paid' ? -points : 0];
    }
  },
};
