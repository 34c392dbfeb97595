import { POSTS } from '@/domain/posts/post';
import { editPost } from '@/functions/src/posts/editPost';
import { setWebSharing } from '@/functions/src/posts/setWebSharing';
import { setPrivacyOption } from '@/functions/src/users/setPrivacyOption';
import { readDocument } from './server';

/** Calls editPost with the stored content and `changes`, and returns the stored result. */
export async function editTestPost(author, { id }, changes) {
  await author.call(editPost, { ...(await readDocument(POSTS, id)), postId: id, ...changes });
  return readDocument(POSTS, id);
}

export function setAudience(author, post, audience) {
  return editTestPost(author, post, { audience });
}

export function setOption(user, option, isEnabled) {
  return user.call(setPrivacyOption, { option, isEnabled });
}

export function setSharing(user, post, isShared) {
  return user.call(setWebSharing, { postId: post.id, isShared });
}
