import { selectTimelineCards } from './timelineCards';

const queuedPost = { id: 'own', revision: 0, isDiscarded: false };
const publication = { post: queuedPost, confirmedAt: new Date(20) };
const ownPost = { id: 'own', outboxRevision: 0, createdAt: new Date(10) };
const olderPost = { id: 'older', createdAt: new Date(5) };
const newerPost = { id: 'newer', createdAt: new Date(30) };

test.each([
  ['before any response', [olderPost], { posts: [queuedPost] }, ['own'], ['older']],
  ['after the response alone', [olderPost], { publications: [publication] }, ['own'], ['older']],
  ['after the listener alone', [ownPost], { posts: [queuedPost] }, [], ['own']],
  ['after both', [ownPost], { publications: [publication] }, [], ['own']],
  ['after newer posts displaced it', [newerPost], { publications: [publication] }, [], ['newer']],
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
  const cards = selectTimelineCards(posts, { posts: [], publications: [], ...outbox });

  expect(cards.queuedPosts.map(({ id }) => id)).toEqual(queuedIds);
  expect(cards.publishedPosts.map(({ id }) => id)).toEqual(publishedIds);
});
