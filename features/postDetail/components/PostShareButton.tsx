import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Post } from '@/domain/posts/post';
import { useAccount } from '@/shared/account/account';
import { ActionSheet } from '@/shared/components/ui/ActionSheet';
import { IconButton } from '@/shared/components/ui/IconButton';
import { useOverlay } from '@/shared/components/ui/useOverlay';
import { useLinkActions } from '../hooks/useLinkActions';
import { ActivityShareSheet } from './ActivityShareSheet';

/** Shares a visible post's link. Its author chooses between the link and an image. */
export function PostShareButton({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const menu = useOverlay();
  const shareCard = useOverlay();
  const isOwn = post.authorId === useAccount().uid;
  const link = useLinkActions(post);

  return (
    <>
      <IconButton
        icon="share-outline"
        label={t('shareCards.share')}
        onPress={isOwn ? menu.open : link.shareLink}
      />
      <ActionSheet
        {...menu.props}
        actions={[
          {
            icon: 'image',
            label: t('shareCards.activityTitle'),
            onPress: shareCard.open,
          },
          ...link.actions,
        ]}
      />
      <ActivityShareSheet post={post} {...shareCard.props} />
      {link.dialog}
    </>
  );
}
