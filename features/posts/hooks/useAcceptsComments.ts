import type { Post } from '@/domain/posts/post';
import { useUser } from '@/features/users/hooks/useUser';
import { useAccount } from '@/shared/account/account';

/** Returns `false` if the author of `post` is another member who has turned comments off. */
export function useAcceptsComments({ authorId }: Post): boolean {
  const { uid } = useAccount();
  return useUser(authorId).data?.acceptsComments !== false || authorId === uid;
}
