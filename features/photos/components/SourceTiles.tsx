import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { MAX_PHOTO_COUNT } from '@/domain/media/photos';
import { Button } from '@/shared/components/ui/Button';
import { Icon, type IconName } from '@/shared/components/ui/Icon';
import { Touchable } from '@/shared/components/ui/Touchable';
import { Typography } from '@/shared/components/ui/Typography';
import { useOverlay } from '@/shared/components/ui/useOverlay';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { MAX_TILE_FONT_SCALE } from '@/shared/theme/tokens';
import { useColor } from '@/shared/theme/useTheme';
import type { PhotoSource } from '../hooks/usePhotoSources';
import { PhotoSourceSheet } from './PhotoSourceSheet';

interface SourceTilesProps {
  freeCount: number;
  isBusy: boolean;
  onSelect: (source: PhotoSource) => void;
}

/** Camera and Library: buttons without photos, tiles beside photos, and a menu in the last slot. */
export function SourceTiles({ freeCount, isBusy, onSelect }: SourceTilesProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useOverlay();

  if (freeCount === 0) return null;
  if (freeCount === MAX_PHOTO_COUNT) return <SourceButtons isBusy={isBusy} onSelect={onSelect} />;
  if (isBusy) return <SourceTile label={t('photos.adding')} />;
  if (freeCount > 1) {
    return (
      <>
        <SourceTile icon="camera" label={t('photos.camera')} onPress={() => onSelect('camera')} />
        <SourceTile icon="images" label={t('photos.library')} onPress={() => onSelect('library')} />
      </>
    );
  }

  return (
    <>
      <SourceTile icon="add" label={t('photos.add')} onPress={sheet.open} />
      <PhotoSourceSheet {...sheet.props} onSelect={onSelect} />
    </>
  );
}

function SourceButtons({ isBusy, onSelect }: Omit<SourceTilesProps, 'freeCount'>): ReactNode {
  const { t } = useTranslation();
  const buttonProps = { variant: 'soft', isCompact: true, className: 'mx-1 flex-1' } as const;
  return (
    <>
      {!isBusy && (
        <Button
          {...buttonProps}
          icon="camera"
          label={t('photos.camera')}
          onPress={() => onSelect('camera')}
        />
      )}
      <Button
        {...buttonProps}
        icon="images"
        label={isBusy ? t('photos.adding') : t('photos.library')}
        isBusy={isBusy}
        onPress={() => onSelect('library')}
      />
    </>
  );
}

interface SourceTileProps {
  label: string;
  /** A tile without an icon shows a spinner. */
  icon?: IconName;
  onPress?: () => void;
}

function SourceTile({ label, icon, onPress }: SourceTileProps): ReactNode {
  const color = useColor('primary');
  return (
    <View className="w-1/4 px-1">
      <Touchable
        aria-label={label}
        disabled={!onPress}
        onPress={onPress}
        className="aspect-square items-center justify-center gap-0.5 rounded-input border border-dashed border-petal"
      >
        {icon ? <Icon name={icon} size={22} color={color} /> : <ActivityIndicator color={color} />}
        <Typography
          variant="small"
          color="text-muted"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
        >
          {label}
        </Typography>
      </Touchable>
    </View>
  );
}
