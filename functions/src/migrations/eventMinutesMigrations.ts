import { confirmationSchema } from '@/domain/events/confirmation';
import { postSchema } from '@/domain/posts/post';
import { isCountedForOwner } from '@/domain/users/ownStatistics';
import { saveEventMinutes } from '../users/statistics';
import type { Migration } from './migration';

/** Copies the minutes of each post about an event to its author's own statistics. */
export const POSTED_MINUTES_MIGRATION: Migration = {
  id: 'posted-minutes',
  collectionId: 'posts',
  migrateBatch(services, transaction, documents) {
    const posts = documents.flatMap((document) => postSchema.safeParse(document.data()).data ?? []);
    for (const post of posts.filter(isCountedForOwner)) {
      const entry = { ...post, userId: post.authorId };
      saveEventMinutes(services, transaction, 'postedMinutesByEvent', entry);
    }
  },
};

/** Copies the minutes of each confirmation to its member's own statistics. */
export const CONFIRMED_MINUTES_MIGRATION: Migration = {
  id: 'confirmed-minutes',
  collectionId: 'confirmations',
  migrateBatch(services, transaction, documents) {
    for (const document of documents) {
      const { data } = confirmationSchema.safeParse(document.data());
      if (data) saveEventMinutes(services, transaction, 'confirmedMinutesByEvent', data);
    }
  },
};
