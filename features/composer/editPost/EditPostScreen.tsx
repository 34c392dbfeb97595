import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/shared/components/ui/Page';
import { PageHeader } from '@/shared/components/ui/PageHeader';
import { useUnsentPosts } from '../outbox/useUnsentPosts';
import { PublishedPostEditor } from './PublishedPostEditor';
import { QueuedPostForm } from './QueuedPostForm';

/** Edits the user's own post, whether it is published or waits in the outbox. */
export function EditPostScreen(): ReactNode {
  const { t } = useTranslation();
  const { postId } = useLocalSearchParams<{ postId: string }>();
  const queuedPost = useUnsentPosts().find((post) => post.id === postId);

  return (
    <Page>
      <PageHeader title={t('composer.editTitle')} exit="close" />
      {queuedPost ? <QueuedPostForm post={queuedPost} /> : <PublishedPostEditor postId={postId} />}
    </Page>
  );
}
