import type { ComponentProps, ComponentType, ReactNode } from 'react';
import { ActionSheet } from '@/shared/components/ui/ActionSheet';
import { IconButton } from '@/shared/components/ui/IconButton';
import { useOverlay } from '@/shared/components/ui/useOverlay';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useSafetyActions } from '../hooks/useSafetyActions';

interface UserMenuProps {
  userId: string;
  MenuButton?: ComponentType<ComponentProps<typeof IconButton>>;
}

/** The overflow button of another member's profile, with its report and block actions. */
export function UserMenu({ userId, MenuButton = IconButton }: UserMenuProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useOverlay();
  const { actions, overlays } = useSafetyActions({
    targetType: 'user',
    targetId: userId,
    ownerId: userId,
  });

  return (
    <>
      <MenuButton icon="ellipsis-horizontal" label={t('posts.menu')} onPress={sheet.open} />
      <ActionSheet {...sheet.props} actions={actions} />
      {overlays}
    </>
  );
}
