import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StoredImage } from '@/shared/components/StoredImage';
import { Icon } from '@/shared/components/ui/Icon';
import { Touchable } from '@/shared/components/ui/Touchable';
import { Typography } from '@/shared/components/ui/Typography';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { MAX_TILE_FONT_SCALE } from '@/shared/theme/tokens';

interface PhotoTileProps {
  url: string;
  isHidden?: boolean;
  /** Counts from 1, which is the cover. */
  number: number;
  isCoverLabelVisible: boolean;
  isDisabled: boolean;
  onSelectCover: () => void;
  onRemove: () => void;
}

export function PhotoTile(props: PhotoTileProps): ReactNode {
  const { url, number, isCoverLabelVisible, isDisabled, onSelectCover, onRemove } = props;
  const { t } = useTranslation();

  return (
    <View className="w-1/4 px-1">
      <Touchable
        role="radio"
        aria-checked={number === 1}
        aria-label={t('photos.selectCover', { number })}
        disabled={isDisabled}
        onPress={onSelectCover}
        className="aspect-square justify-end overflow-hidden rounded-input bg-surface-muted"
      >
        <StoredImage url={url} variant="card" isHidden={props.isHidden} />
        {isCoverLabelVisible && (
          <View className="items-center bg-primary py-0.5">
            <Typography
              variant="tiny"
              color="on-primary"
              maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
            >
              {t('photos.cover')}
            </Typography>
          </View>
        )}
      </Touchable>
      {/* The target overhangs the corner, so that a press on the tile's centre cannot remove it. */}
      <Touchable
        aria-label={t('photos.remove', { number })}
        disabled={isDisabled}
        onPress={onRemove}
        className="absolute -right-2.5 -top-3.5 h-11 w-11 justify-end p-1"
      >
        <View className="h-[22px] w-[22px] items-center justify-center rounded-full bg-black/70">
          <Icon name="close" size={15} color="on-media" />
        </View>
      </Touchable>
    </View>
  );
}
