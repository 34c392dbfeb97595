import { randomUUID } from 'node:crypto';
import { CELEBRATIONS } from '@/domain/celebrations/celebrations';
import { COMMENTS, type Comment } from '@/domain/comments/comment';
import { buildNewPost } from '@/domain/posts/post';
import { createComment } from '@/functions/src/comments/createComment';
import { saveComments } from '@/functions/src/comments/saveComments';
import { savePost } from '@/functions/src/posts/savePost';
import { requireActiveUser } from '@/functions/src/runtime/access';
import { fetchDocument, getCollection, runTransaction } from '@/functions/src/runtime/database';
import type { ServerServices } from '@/functions/src/runtime/services';
import { selectSeedText } from '../seed/language';
import { buildIdentity, callAsUser } from '../server/callAsUser';
import { createMember } from './createMember';

interface ArrangedThread {
  uid: string;
  postId: string;
  /** Resolves to the comment's id. */
  addComment: (authorId: string, text: string, replyTargetId?: string) => Promise<string>;
  changeStatus: (
    commentId: string,
    change: Pick<Comment, 'status' | 'hiddenReason'>,
  ) => Promise<void>;
}

/** Creates a member with one post, which is dated far back so that it stays off Timeline. */
export async function arrangeThread(server: ServerServices): Promise<ArrangedThread> {
  const identity = buildIdentity(await createMember(server));
  const author = await requireActiveUser(identity, server);
  const createdAt = new Date('2026-04-03T10:00:00+09:00');
  const post = buildNewPost({
    id: randomUUID(),
    authorId: author.id,
    category: 'litter',
    text: selectSeedText({
      en: 'Four bags from the riverbank before the blossom crowds arrive.',
      ja: 'お花見の前に、河川敷でごみを4袋拾いました。',
    }),
    minutes: 90,
    activityDate: '2026-04-03',
    composedAt: createdAt,
    createdAt,
    pointsAwarded: 0,
  });
  await runTransaction(server, (transaction) =>
    Promise.resolve(savePost(server, transaction, { author, after: post })),
  );

  // The badge for this first post would show a banner.
  await getCollection(server, CELEBRATIONS)
    .doc(author.id)
    .set({ shownIds: ['activities-1'] });

  return {
    uid: author.id,
    postId: post.id,
    async addComment(uid, text, replyTargetId) {
      const data = {
        id: randomUUID(),
        postId: post.id,
        text,
        replyTargetId: replyTargetId ?? null,
      };
      await callAsUser(server, uid, createComment, data);
      return data.id;
    },
    changeStatus: (commentId, change) =>
      runTransaction(server, async (transaction) => {
        const comment = await fetchDocument(server, COMMENTS, commentId);
        if (comment) await saveComments(server, transaction, [comment], () => change);
      }),
  };
}
