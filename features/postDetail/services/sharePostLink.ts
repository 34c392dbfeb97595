import { createURL } from 'expo-linking';
import { Share } from 'react-native';
import type { Post } from '@/domain/posts/post';
import { i18n } from '@/shared/i18n/i18n';

export async function sharePostLink(post: Post): Promise<void> {
  const category = i18n.t(`categories.${post.category}.full`);
  const url = createURL(`post/${post.id}`);
  await Share.share({ message: i18n.t('posts.linkMessage', { category, url }) });
}
