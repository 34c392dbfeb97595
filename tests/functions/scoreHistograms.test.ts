import { isRanked } from '@/domain/points/ranking';
import { ALL_TIME_PERIOD, defineScores } from '@/domain/points/scores';
import { USERS } from '@/domain/users/user';
import { runMigrations } from '@/functions/src/migrations/runMigrations';
import { deleteScores } from '@/functions/src/ranking/deleteScores';
import { getOwnPosition } from '@/functions/src/ranking/getOwnPosition';
import {
  countChangedScores,
  refreshScoreHistograms,
} from '@/functions/src/ranking/refreshScoreHistograms';
import { SCORE_HISTOGRAMS } from '@/functions/src/ranking/scoreHistogram';
import { syncScoreListing } from '@/functions/src/users/syncScoreListing';
import { loadFormat1Fixture } from '../support/format1';
import { writeTiedUsers } from '../support/ranking';
import { readDocument, readDocuments, server, writeDocument } from '../support/server';
import { createCaller, grantPoints } from '../support/users';

const TARGET_BIN_SIZE = 2;

async function expectExactPositions(prefecture = null) {
  const scores = (await readDocuments(defineScores(ALL_TIME_PERIOD)))
    .filter((score) => isRanked(score, prefecture))
    .sort((first, second) => second.points - first.points || first.reachedAt - second.reachedAt);
  const results = await Promise.all(
    scores.map(({ userId }) =>
      createCaller({ uid: userId }).call(getOwnPosition, { period: ALL_TIME_PERIOD, prefecture }),
    ),
  );
  expect(scores.length).toBeGreaterThan(1);
  expect(results.map(({ position }) => position)).toEqual(scores.map((_, index) => index + 1));
}

function refreshHistograms() {
  return countChangedScores(server, ALL_TIME_PERIOD, TARGET_BIN_SIZE);
}

async function changeUser(userId, fields) {
  await writeDocument(USERS, userId, fields);
  await syncScoreListing(server, userId);
}

describe('with eight tied scores in a histogram,', () => {
  beforeEach(async () => {
    await writeTiedUsers([...'abcdefgh'], { points: 16 });
    await refreshHistograms();
    for (const userId of 'bdh') await changeUser(userId, { prefecture: '13' });
    await refreshHistograms();
  });

  test('the tie is split into bins', async () => {
    const { bins } = await readDocument(SCORE_HISTOGRAMS, 'all_japan');

    expect(bins.map(({ count }) => count)).toEqual([2, 2, 4]);
  });

  describe.each([
    ['a score rises', () => grantPoints(createCaller({ uid: 'h' }), 5)],
    ['a score falls', () => grantPoints(createCaller({ uid: 'b' }), -5)],
    ['a score falls to 0', () => grantPoints(createCaller({ uid: 'b' }), -16)],
    ['a user is suspended', () => changeUser('b', { status: 'suspended' })],
    ['a user changes prefecture', () => changeUser('b', { prefecture: '14' })],
    ['a score is deleted', () => deleteScores(server, 'b')],
  ])('after %s,', (_, applyChange) => {
    test.each([
      ['before', () => {}],
      ['after', refreshHistograms],
    ])('every position is exact %s the next refresh', async (_, refresh) => {
      await applyChange();
      await refresh();

      await expectExactPositions();
      await expectExactPositions('13');
    });
  });
});

test('migrate makes the scores of format 1 count', async () => {
  await loadFormat1Fixture();

  await runMigrations(server);
  await refreshScoreHistograms.run(server);

  await expectExactPositions();
});
