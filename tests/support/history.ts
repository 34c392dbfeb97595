import { calculateActivityPoints } from '@/domain/points/activityPoints';
import { CATEGORIES } from '@/domain/posts/categories';
import { buildNewPost, POSTS } from '@/domain/posts/post';
import { getJstDayStart } from '@/domain/time/calendar';
import { getCollection } from '@/functions/src/runtime/database';
import { createTestPost } from './posts';
import { server, setServerTime } from './server';

/** Publishes a post on `date`, and leaves the server's clock there. */
export function createPostOn(author, date, overrides) {
  setServerTime(`${date}T12:00:00+09:00`);
  return createTestPost(author, overrides);
}

/** Stores one 30-minute post for each of `dates` in one batch, without ledger rows. */
export function writePostsOn(author, dates) {
  const batch = server.firestore.batch();
  dates.forEach((activityDate, index) => {
    const post = buildNewPost({
      id: `${author.id}-${index}`,
      authorId: author.id,
      category: CATEGORIES[index % CATEGORIES.length],
      text: `Activity ${index + 1}`,
      minutes: 30,
      pointsAwarded: calculateActivityPoints(30),
      activityDate,
      composedAt: getJstDayStart(activityDate),
      createdAt: getJstDayStart(activityDate),
    });
    batch.set(getCollection(server, POSTS).doc(post.id), post);
  });
  return batch.commit();
}
