import { router } from 'expo-router';

export function openPost(postId: string): void {
  router.navigate(`/post/${postId}`);
}
