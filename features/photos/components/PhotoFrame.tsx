import { useState, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import { StoredImage, type StoredImageProps } from '@/shared/components/StoredImage';
import { Icon } from '@/shared/components/ui/Icon';
import { Touchable } from '@/shared/components/ui/Touchable';
import { Typography } from '@/shared/components/ui/Typography';
import { useGuardedPress } from '@/shared/components/ui/useGuardedPress';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useIsOnline } from '@/shared/network/connectivity';

const FRAME_CLASSES = 'flex-1 items-center justify-center gap-1 px-6';

interface PhotoFrameProps extends Pick<StoredImageProps, 'url' | 'isHidden'> {
  label: string;
  onPress: () => void;
}

/** One page of a carousel. A failed photo loads again on a press, or when connectivity changes. */
export function PhotoFrame({ label, onPress, ...imageProps }: PhotoFrameProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const onGuardedPress = useGuardedPress(onPress);
  const [failure, setFailure] = useState<{ wasOnline: boolean } | null>(null);

  if (failure?.wasOnline === isOnline) {
    return (
      <Touchable onPress={() => setFailure(null)} className={FRAME_CLASSES}>
        <Icon
          name={isOnline ? 'image-outline' : 'cloud-offline-outline'}
          size={36}
          color="text-muted"
        />
        <Typography variant="caption" className="text-center">
          {isOnline ? t('photos.loadFailed') : t('ui.offlineMessage')}
        </Typography>
        {isOnline && (
          <Typography variant="label" color="primary">
            {t('ui.retry')}
          </Typography>
        )}
      </Touchable>
    );
  }

  return (
    <Pressable role="button" aria-label={label} onPress={onGuardedPress} className={FRAME_CLASSES}>
      <Icon name="image" size={56} color="border" />
      <StoredImage
        {...imageProps}
        variant="card"
        onLoad={() => setFailure(null)}
        onError={() => setFailure({ wasOnline: isOnline })}
      />
    </Pressable>
  );
}
