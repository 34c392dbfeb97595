import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Post } from '@/domain/posts/post';
import { useAccount } from '@/shared/account/account';
import { ActionSheet } from '@/shared/components/ui/ActionSheet';
import { IconButton } from '@/shared/components/ui/IconButton';
import { useLinkActions } from '../hooks/useLinkActions';
import { ActivityShareSheet } from './ActivityShareSheet';

/** Shares a visible post's link. Its author chooses between the link and an image. */
export function PostShareButton({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isShareCardOpen, setIsShareCardOpen] = useState(false);
  const isOwn = post.authorId === useAccount().uid;
  const link = useLinkActions(post);

  return (
    <>
      <IconButton
        icon="share-outline"
        label={t('shareCards.share')}
        onPress={isOwn ? () => setIsMenuOpen(true) : link.shareLink}
      />
      <ActionSheet
        isVisible={isMenuOpen}
        actions={[
          {
            icon: 'image',
            label: t('shareCards.activityTitle'),
            onPress: () => setIsShareCardOpen(true),
          },
          ...link.actions,
        ]}
        onClose={() => setIsMenuOpen(false)}
      />
      <ActivityShareSheet
        post={post}
        isVisible={isShareCardOpen}
        onClose={() => setIsShareCardOpen(false)}
      />
      {link.dialog}
    </>
  );
}
