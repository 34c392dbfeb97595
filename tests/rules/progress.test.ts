import { arrayUnion } from 'firebase/firestore';
import { arrangeDocuments, findAllowedActors } from '../support/rules';

function findCelebrationWriters(fields) {
  return findAllowedActors((database) =>
    database.doc('celebrations/owner').set(fields, { merge: true }),
  );
}

test.each([
  ['celebrations/owner', ['owner']],
  ['histograms/likes', ['owner', 'member', 'moderator']],
])('%s is readable by %j', async (path, expected) => {
  expect(await findAllowedActors((database) => database.doc(path).get())).toEqual(expected);
});

test('no client can write the like histogram', async () => {
  expect(
    await findAllowedActors((database) =>
      database.doc('histograms/likes').set({ userCountByLikeCount: {} }),
    ),
  ).toEqual([]);
});

test('no client can list unlisted scores', async () => {
  expect(
    await findAllowedActors((database) =>
      database.collection('leaderboards/all/scores').where('isListed', '==', false).limit(20).get(),
    ),
  ).toEqual([]);
});

test('only the owner can add a shown celebration', async () => {
  await arrangeDocuments({ 'celebrations/owner': { shownIds: ['activities-1'] } });

  expect(await findCelebrationWriters({ shownIds: arrayUnion('rank-B') })).toEqual(['owner']);
});

test.each([
  ['another field', { shownIds: [], rank: 'S' }],
  ['shownIds that is not a list', { shownIds: 'rank-B' }],
  ['oversized shownIds', { shownIds: ['x'.repeat(20_001)] }],
])('a celebrations document with %s is denied', async (_, fields) => {
  expect(await findCelebrationWriters(fields)).toEqual([]);
});

test('a deleted user cannot create a celebrations document', async () => {
  await arrangeDocuments({ 'users/owner': { status: 'deleted' } });

  expect(await findCelebrationWriters({ shownIds: ['rank-B'] })).toEqual([]);
});
