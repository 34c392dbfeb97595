import { POSTS } from '@/domain/posts/post';
import { FieldValue } from 'firebase-admin/firestore';
import { getCollection, type Writer } from '../runtime/database';
import type { ServerServices } from '../runtime/services';

/** Reads nothing, because transactions that read one popular post abort each other. */
export function incrementCommentCount(
  services: ServerServices,
  writer: Writer,
  postId: string,
  difference: number,
): void {
  writer.update(getCollection(services, POSTS).doc(postId), {
    commentCount: FieldValue.increment(difference),
  });
}
