import { createURL } from 'expo-linking';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import type { Post } from '@/domain/posts/post';
import { useSafetyActions } from '@/features/safety/hooks/useSafetyActions';
import { useAccount } from '@/shared/account/account';
import type { ActionRowProps } from '@/shared/components/ui/ActionRow';
import { ActionSheet } from '@/shared/components/ui/ActionSheet';
import { IconButton } from '@/shared/components/ui/IconButton';
import { showErrorToast } from '@/shared/components/ui/toastStore';
import { i18n } from '@/shared/i18n/i18n';
import { ActivityShareSheet } from './ActivityShareSheet';

interface PostMenuProps {
  post: Post;
  onDelete: () => void;
}

/** The overflow button of Post Detail, with its menu. */
export function PostMenu({ post, onDelete }: PostMenuProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [isShareCardOpen, setIsShareCardOpen] = useState(false);
  const isOwn = post.authorId === useAccount().uid;
  const isVisible = post.status === 'visible';
  const safety = useSafetyActions({
    targetType: 'post',
    targetId: post.id,
    ownerId: post.authorId,
  });

  const actions: ActionRowProps[] = [];
  if (isVisible) {
    actions.push({
      icon: 'link',
      label: t('posts.shareLink'),
      onPress: () => void sharePostLink(post).catch(showErrorToast),
    });
  }
  if (isOwn && isVisible) {
    actions.push({
      icon: 'image',
      label: t('shareCards.activityTitle'),
      onPress: () => setIsShareCardOpen(true),
    });
    actions.push({
      icon: 'create',
      label: t('posts.edit'),
      onPress: () => router.navigate(`/edit-post/${post.id}`),
    });
  }
  if (isOwn) {
    actions.push({
      icon: 'trash',
      label: t('posts.delete'),
      isDestructive: true,
      onPress: onDelete,
    });
  }
  actions.push(...safety.actions);

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('posts.menu')}
        onPress={() => setIsOpen(true)}
        className="-mr-2.5"
      />
      <ActionSheet isVisible={isOpen} actions={actions} onClose={() => setIsOpen(false)} />
      <ActivityShareSheet
        post={post}
        isVisible={isShareCardOpen}
        onClose={() => setIsShareCardOpen(false)}
      />
      {safety.overlays}
    </>
  );
}

async function sharePostLink(post: Post): Promise<void> {
  const category = i18n.t(`categories.${post.category}.full`);
  const url = createURL(`post/${post.id}`);
  await Share.share({ message: i18n.t('posts.linkMessage', { category, url }) });
}
