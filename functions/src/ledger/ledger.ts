import { WALLETS } from '@/domain/money/wallet';
import { HERO_ROW_KINDS, LEDGER, type HeroRow, type SupportRow } from '@/domain/points/ledger';
import { ALL_TIME_PERIOD, defineScores, getScoreListing } from '@/domain/points/scores';
import { USERS, type User } from '@/domain/users/user';
import { FieldValue } from 'firebase-admin/firestore';
import { getCollection, type Writer } from '../runtime/database';
import type { ServerServices } from '../runtime/services';

// Every balance changes in this module, in the same commit as the row that explains it.

interface HeroEntry extends Pick<HeroRow, 'id' | 'reason' | 'amount' | 'month' | 'refId'> {
  user: User;
}

/** Adds a hero row, and moves the user's total and scores. onUserWritten then updates the rank. */
export function addHeroRow(
  services: ServerServices,
  writer: Writer,
  { user, ...entry }: HeroEntry,
): void {
  const now = services.getNow();
  const increment = FieldValue.increment(entry.amount);
  const scoreListing = getScoreListing(user);

  writer.create(getCollection(services, LEDGER).doc(entry.id), {
    ...entry,
    wallet: 'hero',
    kind: HERO_ROW_KINDS[entry.reason],
    userId: user.id,
    createdAt: now,
  });
  writer.update(getCollection(services, USERS).doc(user.id), {
    totalPoints: increment,
    scoreListing,
  });
  for (const period of [ALL_TIME_PERIOD, entry.month]) {
    writer.set(
      getCollection(services, defineScores(period)).doc(user.id),
      { userId: user.id, points: increment, reachedAt: now, isCounted: false, ...scoreListing },
      { merge: true },
    );
  }
}

interface SupportEntry extends Omit<SupportRow, 'wallet' | 'createdAt'> {
  /** Marks the wallet as holding points from a store's test purchase. */
  isTest?: boolean;
}

/** Adds a support row, and moves one balance of the user's wallet. A deleted user has no wallet. */
export function addSupportRow(
  services: ServerServices,
  writer: Writer,
  { isTest, ...entry }: SupportEntry,
): void {
  const { id, userId, balance, amount } = entry;
  writer.create(getCollection(services, LEDGER).doc(id), {
    ...entry,
    wallet: 'support',
    createdAt: services.getNow(),
  });
  if (userId === null) return;
  writer.set(
    getCollection(services, WALLETS).doc(userId),
    { userId, [balance]: FieldValue.increment(amount), ...(isTest && { hasTestPoints: true }) },
    { merge: true },
  );
}
