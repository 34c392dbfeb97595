import { ApiError } from '@/domain/api/errors';
import {
  buildEditedPost,
  buildFirstPublication,
  hasSameContent,
  isFirstPublication,
} from '@/domain/posts/editing';
import type { Post } from '@/domain/posts/post';
import type { PostContent } from '@/domain/posts/postInput';
import type { User } from '@/domain/users/user';
import type { Transaction } from 'firebase-admin/firestore';
import { readConfirmedMark } from '../events/postEventFields';
import { attachUploads } from '../media/attachUploads';
import { readAuthorVisibility } from '../moderation/readAuthorVisibility';
import type { ServerServices } from '../runtime/services';
import { assertNoBlockedTerm } from '../safety/assertNoBlockedTerm';
import { assertActivityDate } from './assertActivityDate';
import { readDailySlot } from './readDailySlot';
import { savePost } from './savePost';

interface PostEdit {
  author: User;
  /** The post as read in this transaction. */
  post: Post;
  content: PostContent;
}

/** Replaces a post's content and audience, with the ledger difference. Unchanged content writes nothing. */
export async function applyPostEdit(
  services: ServerServices,
  transaction: Transaction,
  { author, post, content }: PostEdit,
): Promise<Post> {
  if (post.status === 'hidden' || post.status === 'deleted') {
    const code = post.status === 'hidden' ? 'post-hidden' : 'post-unavailable';
    throw new ApiError(code, `status (${post.status}) of postId (${post.id}) is not editable`);
  }
  if (hasSameContent(post, content)) return post;
  assertActivityDate(content.activityDate, post.composedAt);
  const isPublic = content.audience === 'public';
  if (isPublic) await assertNoBlockedTerm(services, content.text, content.place?.label);

  const now = services.getNow();
  const visibility = isPublic && (await readAuthorVisibility(services, transaction, author));
  const dailySlot = isFirstPublication(post, content)
    ? await readDailySlot(services, transaction, { author, composedAt: now })
    : null;
  const confirmedMark = await readConfirmedMark(services, transaction, { ...post, ...content });
  await attachUploads(services, transaction, {
    ownerId: author.id,
    target: { type: 'post', id: post.id },
    urls: content.photoUrls,
    previousUrls: post.photoUrls,
  });

  const editedPost = { ...buildEditedPost(post, content, now), ...visibility, confirmedMark };
  const after = dailySlot
    ? buildFirstPublication(editedPost, now, dailySlot.usedCount)
    : editedPost;
  savePost(services, transaction, { author, before: post, after });
  dailySlot?.consume();
  return after;
}
