import type { ReactNode } from 'react';
import type { Post } from '@/domain/posts/post';
import { useRoutineAction } from '@/features/ideas/routines/useRoutineAction';
import { useSafetyActions } from '@/features/safety/hooks/useSafetyActions';
import { useAccount } from '@/shared/account/account';
import type { ActionRowProps } from '@/shared/components/ui/ActionRow';
import { ActionSheet } from '@/shared/components/ui/ActionSheet';
import { IconButton } from '@/shared/components/ui/IconButton';
import { useOverlay } from '@/shared/components/ui/useOverlay';
import { useTranslation } from '@/shared/i18n/useTranslation';

interface PostMenuProps {
  post: Post;
  onDelete: () => void;
}

/** The overflow button of Post Detail, with its menu. */
export function PostMenu({ post, onDelete }: PostMenuProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useOverlay();
  const isOwn = post.authorId === useAccount().uid;
  const routineAction = useRoutineAction(post);
  const safety = useSafetyActions({
    targetType: 'post',
    targetId: post.id,
    ownerId: post.authorId,
  });

  const actions: ActionRowProps[] = [];
  if (isOwn && post.status !== 'hidden') {
    actions.push({ icon: 'create', label: t('posts.edit'), href: `/edit-post/${post.id}` });
    actions.push(routineAction);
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
        onPress={sheet.open}
        className="-mr-2.5"
      />
      <ActionSheet {...sheet.props} actions={actions} />
      {safety.overlays}
    </>
  );
}
