import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Post } from '@/domain/posts/post';
import { hasWebPage } from '@/domain/posts/webSharing';
import { buildPostLink } from '@/domain/web/links';
import { useCurrentUser } from '@/shared/account/currentUser';
import type { ActionRowProps } from '@/shared/components/ui/ActionRow';
import { shareText } from '@/shared/components/ui/shareText';
import { showToast } from '@/shared/components/ui/toastStore';
import { useServices } from '@/shared/services/appServices';
import { WebSharingDialog } from '../components/WebSharingDialog';

interface LinkActions {
  actions: ActionRowProps[];
  dialog: ReactNode;
  shareLink: () => void;
}

/** Returns the menu actions for the link of `post`, and the dialog that they open. */
export function useLinkActions(post: Post): LinkActions {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { webOrigin } = useServices();
  const [request, setRequest] = useState<'share' | 'stop' | null>(null);
  const isOwn = post.authorId === user.id;
  const isOwnSharedPost = isOwn && hasWebPage(post, user);

  function shareLink(): void {
    const category = t(`categories.${post.category}.full`);
    const url = buildPostLink(webOrigin, post.id);
    shareText(t('posts.linkMessage', { category, url }));
  }

  function finishRequest(isConfirmed: boolean): void {
    setRequest(null);
    if (!isConfirmed) return;
    if (request === 'share') shareLink();
    else showToast(t('privacy.webLink.stopped'));
  }

  const actions: ActionRowProps[] = [];
  if (post.status === 'visible') {
    actions.push({
      icon: 'link',
      label: t('posts.shareLink'),
      onPress: isOwn && !isOwnSharedPost ? () => setRequest('share') : shareLink,
    });
  }
  if (isOwnSharedPost) {
    actions.push({
      icon: 'unlink',
      label: t('privacy.webLink.stop'),
      onPress: () => setRequest('stop'),
    });
  }

  const dialog = request && (
    <WebSharingDialog postId={post.id} isShared={request === 'share'} onHidden={finishRequest} />
  );
  return { actions, dialog, shareLink };
}
