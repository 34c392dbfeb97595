import type { ReactNode } from 'react';
import type { ActionRowProps } from '@/shared/components/ui/ActionRow';
import { ActionSheet } from '@/shared/components/ui/ActionSheet';
import type { VisibilityProps } from '@/shared/components/ui/useOverlay';
import { useTranslation } from '@/shared/i18n/useTranslation';
import type { PhotoSource } from '../hooks/usePhotoSources';

interface PhotoSourceSheetProps extends VisibilityProps {
  onSelect: (source: PhotoSource) => void;
  /** Adds an action that removes the current photo. */
  removal?: { label: string; onPress: () => void };
}

export function PhotoSourceSheet(props: PhotoSourceSheetProps): ReactNode {
  const { onSelect, removal, ...sheetProps } = props;
  const { t } = useTranslation();
  const actions: ActionRowProps[] = [
    { icon: 'camera', label: t('photos.takePhoto'), onPress: () => onSelect('camera') },
    { icon: 'images', label: t('photos.chooseFromLibrary'), onPress: () => onSelect('library') },
  ];
  if (removal) actions.push({ ...removal, icon: 'trash', isDestructive: true });

  return <ActionSheet {...sheetProps} actions={actions} />;
}
