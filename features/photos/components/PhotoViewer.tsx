import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/shared/components/ui/IconButton';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { PhotoCounter } from './PhotoCounter';
import { PhotoPager } from './PhotoPager';
import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoViewerProps {
  photoUrls: string[];
  isHidden?: boolean;
  initialIndex: number;
  onClose: () => void;
}

export function PhotoViewer(props: PhotoViewerProps): ReactNode {
  const { photoUrls, isHidden, initialIndex, onClose } = props;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);

  return (
    // Touches bubble out of a modal. This keeps them from pressing the card under the viewer.
    <Pressable accessible={false} testID="photo-viewer" className="flex-1">
      <PhotoPager
        photoUrls={photoUrls}
        index={index}
        onIndexChange={setIndex}
        ScrollComponent={ScrollView}
        isLocked={isZoomed}
        renderPhoto={(url, label) => (
          <ZoomablePhoto
            url={url}
            isHidden={isHidden}
            label={label}
            isZoomed={isZoomed}
            onZoomChange={setIsZoomed}
            onDismiss={onClose}
          />
        )}
      />
      <View
        className="absolute inset-x-3 flex-row items-center justify-between"
        style={{ top: insets.top + 6 }}
      >
        <IconButton
          icon="close"
          label={t('ui.close')}
          color="on-media"
          onPress={onClose}
          className="bg-black/60"
        />
        <PhotoCounter index={index} count={photoUrls.length} />
      </View>
    </Pressable>
  );
}
