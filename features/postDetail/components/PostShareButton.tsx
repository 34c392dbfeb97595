import { useState, type ReactNode } from 'react';
import type { Post } from '@/domain/posts/post';
import { hasWebPage } from '@/domain/posts/webSharing';
import { buildPostLink } from '@/domain/web/links';
import { useCurrentUser } from '@/shared/account/currentUser';
import type { ActionRowProps } from '@/shared/components/ui/ActionRow';
import { ActionSheet } from '@/shared/components/ui/ActionSheet';
import { IconButton } from '@/shared/components/ui/IconButton';
import { shareText } from '@/shared/components/ui/shareText';
import { showToast } from '@/shared/components/ui/toastStore';
import { useOverlay } from '@/shared/components/ui/useOverlay';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useServices } from '@/shared/services/appServices';
import { ActivityShareSheet } from './ActivityShareSheet';
import { WebSharingDialog } from './WebSharingDialog';

/** Shares a visible post's link. Its author chooses between the link and an image. */
export function PostShareButton({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const menu = useOverlay();
  const shareCard = useOverlay();
  const user = useCurrentUser();
  const { webOrigin } = useServices();
  const [request, setRequest] = useState<'share' | 'stop' | null>(null);
  const isShared = hasWebPage(post, user);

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

  const authorActions: ActionRowProps[] = [
    { icon: 'image', label: t('shareCards.activityTitle'), onPress: shareCard.open },
    {
      icon: 'link',
      label: t('posts.shareLink'),
      onPress: isShared ? shareLink : () => setRequest('share'),
    },
  ];
  if (isShared) {
    authorActions.push({
      icon: 'unlink',
      label: t('privacy.webLink.stop'),
      onPress: () => setRequest('stop'),
    });
  }

  return (
    <>
      <IconButton
        icon="share-outline"
        label={t('shareCards.share')}
        onPress={post.authorId === user.id ? menu.open : shareLink}
      />
      <ActionSheet {...menu.props} actions={authorActions} />
      <ActivityShareSheet post={post} {...shareCard.props} />
      {request && (
        <WebSharingDialog
          postId={post.id}
          isShared={request === 'share'}
          onHidden={finishRequest}
        />
      )}
    </>
  );
}
