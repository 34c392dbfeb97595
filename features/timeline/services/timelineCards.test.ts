import { selectTimelineCards } from './timelineCards';

const queuedPost = { id: 'own', revision: 0, isDiscarded: false };
const ownPost = { id: 'own', outboxRevision: 0, createdAt: new Date(10) };
const olderPost = { id: 'older', createdAt: new Date(5) };

test.each([
  ['before any response', [olderPost], { posts: [queuedPost] }, ['own'], ['older']],
  ['after the response', [ownPost], {}, [], ['own']],
  ['after the listener alone', [ownPost], { posts: [queuedPost] }, [], ['own']],
  [
    'edited after a lost response',
    [ownPost],
    { posts: [{ ...queuedPost, revision: 1 }] },
    ['own'],
    [],
  ],
  [
    'discarded after a lost response',
    [ownPost],
    { posts: [{ ...queuedPost, isDiscarded: true }] },
    [],
    [],
  ],
])('selectTimelineCards handles a post %s', (_, posts, outbox, queuedIds, publishedIds) => {
  const cards = selectTimelineCards(posts, { posts: [], ...outbox });

  expect(cards.queuedPosts.map(({ id }) => id)).toEqual(queuedIds);
  expect(cards.publishedPosts.map(({ id }) => id)).toEqual(publishedIds);
});
