import { FieldValue } from 'firebase-admin/firestore';
import { HERO_ROW_KINDS, LEDGER, type HeroRow } from '@/domain/points/ledger';
import { ALL_TIME_PERIOD, defineScores, getScoreListing } from '@/domain/points/scores';
import { USERS, type User } from '@/domain/users/user';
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

  writer.create(getCollection(services, LEDGER).doc(entry.id), {
    ...entry,
    wallet: 'hero',
    kind: HERO_ROW_KINDS[entry.reason],
    userId: user.id,
    createdAt: now,
  });
  writer.update(getCollection(services, USERS).doc(user.id), { totalPoints: increment });
  for (const period of [ALL_TIME_PERIOD, entry.month]) {
    writer.set(
      getCollection(services, defineScores(period)).doc(user.id),
      { userId: user.id, points: increment, reachedAt: now, ...getScoreListing(user) },
      { merge: true },
    );
  }
}
