import { LEDGER } from '@/domain/points/ledger';
import { ALL_TIME_PERIOD, defineScores } from '@/domain/points/scores';
import { readDocument, readDocuments } from './server';

export async function readScorePoints(user, period) {
  return (await readDocument(defineScores(period), user.id))?.points ?? 0;
}

/** Asserts that the user's total, all-time score and hero ledger all equal `expected`. */
export async function expectHeroPoints(user, expected) {
  const rows = await readDocuments(LEDGER, { userId: user.id, wallet: 'hero' });
  expect({
    total: (await user.readProfile()).totalPoints,
    score: await readScorePoints(user, ALL_TIME_PERIOD),
    ledger: rows.reduce((sum, row) => sum + row.amount, 0),
  }).toEqual({ total: expected, score: expected, ledger: expected });
}
