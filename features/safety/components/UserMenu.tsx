import { useState, type ComponentProps, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '@/shared/components/ui/ActionSheet';
import { IconButton } from '@/shared/components/ui/IconButton';
import { useSafetyActions } from '../hooks/useSafetyActions';

interface UserMenuProps {
  userId: string;
  MenuButton?: ComponentType<ComponentProps<typeof IconButton>>;
}

/** The overflow button of another member's profile, with its report and block actions. */
export function UserMenu({ userId, MenuButton = IconButton }: UserMenuProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { actions, overlays } = useSafetyActions({
    targetType: 'user',
    targetId: userId,
    ownerId: userId,
  });

  return (
    <>
      <MenuButton
        icon="ellipsis-horizontal"
        label={t('safety.userMenu')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet isVisible={isOpen} actions={actions} onClose={() => setIsOpen(false)} />
      {overlays}
    </>
  );
}
